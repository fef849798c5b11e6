import { createSignedInPhone, type SignedInPhone } from './createSignedInPhone';
import { seedClient, type SeededClient } from '../data/seedClient';
import type { ClientSeed, VisitSeed } from '../data/seedTypes';

import { findVisitDetails } from '@/database/queries/detailQueries';
import type { VisitDetails } from '@/domain/types';

export interface VisitOptions {
  client?: ClientSeed;
  earlierVisits?: VisitSeed[];
  visit?: VisitSeed;
}

export interface PhoneWithVisit extends SignedInPhone {
  seeded: SeededClient;
  stayId: string;
  visitId: string;
  readDetails: () => VisitDetails;
}

/** A five-day stay around today. By default its visit has been in progress for 30 minutes. */
export async function createPhoneWithVisit({
  client,
  earlierVisits = [],
  visit,
}: VisitOptions = {}): Promise<PhoneWithVisit> {
  const phone = await createSignedInPhone();
  const visits: VisitSeed[] = [...earlierVisits, { status: 'in_progress', ...visit }];
  const seeded = await seedClient(phone.scope, {
    ...client,
    stays: [{ dayOffsets: [-2, 2], visits }],
  });
  const { id: visitId, stayId } = seeded.visits.at(-1)!;
  const readDetails = () => findVisitDetails(phone.scope.database, visitId)!;
  return { ...phone, seeded, stayId, visitId, readDetails };
}

import { createPhoneWithStay, type PhoneWithStay } from './createPhoneWithStay';
import type { ClientSeed, VisitSeed } from '../data/seedTypes';

import { findVisitDetails } from '@/database/queries/detailQueries';
import type { VisitDetails } from '@/domain/types';

export interface VisitOptions {
  client?: ClientSeed;
  earlierVisits?: VisitSeed[];
  visit?: VisitSeed;
}

export interface PhoneWithVisit extends PhoneWithStay {
  visitId: string;
  readDetails: () => VisitDetails;
}

/** A five-day stay around today. By default its visit has been in progress for 30 minutes. */
export async function createPhoneWithVisit({
  client,
  earlierVisits = [],
  visit,
}: VisitOptions = {}): Promise<PhoneWithVisit> {
  const visits: VisitSeed[] = [...earlierVisits, { status: 'in_progress', ...visit }];
  const phone = await createPhoneWithStay({ dayOffsets: [-2, 2], visits }, client);
  const visitId = phone.seeded.visits.at(-1)!.id;
  const readDetails = () => findVisitDetails(phone.scope.database, visitId)!;
  return { ...phone, visitId, readDetails };
}

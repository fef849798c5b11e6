import { createSignedInPhone, type SignedInPhone } from './createSignedInPhone';
import { seedClient, type SeededClient } from '../data/seedClient';
import type { ClientSeed, StaySeed } from '../data/seedTypes';

import { listVisitDetails } from '@/database/queries/detailQueries';
import type { VisitDetails } from '@/domain/types';

export interface PhoneWithStay extends SignedInPhone {
  seeded: SeededClient;
  stayId: string;
  /** As they were seeded, oldest first. */
  visits: VisitDetails[];
}

/** A signed-in phone with one client and one stay. By default the stay covers today only. */
export async function createPhoneWithStay(
  stay: StaySeed = {},
  client: ClientSeed = {}
): Promise<PhoneWithStay> {
  const phone = await createSignedInPhone();
  const seeded = await seedClient(phone.scope, { ...client, stays: [stay] });
  const stayId = seeded.stays[0]!.id;
  return { ...phone, seeded, stayId, visits: listVisitDetails(phone.scope.database, stayId) };
}

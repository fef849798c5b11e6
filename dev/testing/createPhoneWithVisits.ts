import { createSignedInPhone, type SignedInPhone } from './createSignedInPhone';
import { seedClient } from '../data/seedClient';
import type { ClientSeed, VisitSeed } from '../data/seedTypes';

import { listVisitDetails } from '@/database/queries/detailQueries';
import type { Stay, VisitDetails } from '@/domain/types';

interface PhoneWithVisits extends SignedInPhone {
  stay: Stay;
  /** Oldest first. */
  visits: VisitDetails[];
}

/** Returns a signed-in phone with one client, whose one stay holds `visits`. */
export async function createPhoneWithVisits(
  visits: VisitSeed[],
  client: ClientSeed = {}
): Promise<PhoneWithVisits> {
  const phone = await createSignedInPhone();
  const {
    stays: [stay],
  } = await seedClient(phone.scope, { ...client, stays: [{ visits }] });
  if (!stay) throw new Error('seedClient returned no stay');
  return { ...phone, stay, visits: listVisitDetails(phone.scope.database, stay.id) };
}

import type { AccountScope } from '../accountScope';

import { revokeAllLinks, revokeLink } from '@/api/generated';
import {
  ALL_STAYS,
  deleteRevocations,
  enqueueAccountRevocation,
  enqueueRevocations,
  hasRevocation,
  listRevocations,
} from '@/database/queries/revocationQueries';

/** Queues the revocation, so it works offline. The journal worker sends it. */
export function revokeJournal({ database }: AccountScope, stayId: string): void {
  database.transaction((transaction) => enqueueRevocations(transaction, [stayId]));
}

export function revokeAllJournals({ database }: AccountScope): void {
  database.transaction(enqueueAccountRevocation);
}

/** Counts the revoked links that may still work. The links of other phones are unknown. */
export function countPendingRevocations({ database }: AccountScope): number {
  const revocations = listRevocations(database).filter((row) => row.mayHaveActiveLink);
  const stayCount = revocations.filter(({ target }) => target !== ALL_STAYS).length;
  return stayCount > 0 ? stayCount : revocations.length;
}

/** Sends the queued revocation that covers `target`, if any. Only a confirmation dequeues it. */
export async function sendRevocation(
  { database, apiClient: client }: AccountScope,
  target: string
): Promise<void> {
  if (hasRevocation(database, ALL_STAYS)) {
    await revokeAllLinks({ client });
    deleteRevocations(database, ALL_STAYS);
  } else if (hasRevocation(database, target)) {
    await revokeLink({ client, path: { stay_id: target } });
    deleteRevocations(database, target);
  }
}

/** Returns the targets that each need a request. */
export function listRevocationTargets({ database }: AccountScope): string[] {
  const targets = listRevocations(database).map((revocation) => revocation.target);
  return targets.includes(ALL_STAYS) ? [ALL_STAYS] : targets;
}

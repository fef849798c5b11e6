import { eq, inArray } from 'drizzle-orm';

import { findJournal, findLink, updateJournal, updateLink } from './journalQueries';

import { journals, revocations } from '@/database/schema/journals';
import type { Database } from '@/platform/databaseDriver';

/** The target that revokes every link of the account, those of other phones included. */
export const ALL_STAYS = '*';

type Revocation = typeof revocations.$inferSelect;

function insertRevocation(database: Database, revocation: Revocation): void {
  database.insert(revocations).values(revocation).onConflictDoNothing().run();
}

/** Call it in a transaction, before deleting the stays. Skips the stays that were never shared. */
export function enqueueRevocations(database: Database, stayIds: string[]): void {
  for (const stayId of stayIds) {
    const journal = findJournal(database, stayId);
    if (!journal) continue;

    const link = findLink(database, stayId);
    const hasActiveLink = link !== null && !link.revoked && !link.expired;
    insertRevocation(database, {
      target: stayId,
      mayHaveActiveLink: hasActiveLink || journal.hasUnconfirmedLink,
    });
    updateJournal(database, stayId, { isShareRequested: false, hasUnconfirmedLink: false });
    if (hasActiveLink) updateLink(database, stayId, { revoked: true });
  }
}

export function enqueueAccountRevocation(database: Database): void {
  const rows = database.select({ stayId: journals.stayId }).from(journals).all();
  const stayIds = rows.map((row) => row.stayId);
  enqueueRevocations(database, stayIds);
  insertRevocation(database, { target: ALL_STAYS, mayHaveActiveLink: true });
}

export function listRevocations(database: Database): Revocation[] {
  return database.select().from(revocations).all();
}

/** Returns whether a queued revocation covers `target`. */
export function hasRevocation(database: Database, target: string): boolean {
  const coversTarget = inArray(revocations.target, [target, ALL_STAYS]);
  return database.select().from(revocations).where(coversTarget).get() !== undefined;
}

/** Deletes the revocations that `target` covers. */
export function deleteRevocations(database: Database, target: string): void {
  const isCovered = target === ALL_STAYS ? undefined : eq(revocations.target, target);
  database.delete(revocations).where(isCovered).run();
}

import { and, asc, desc, eq, gt, inArray, isNull, sql } from 'drizzle-orm';

import { journalLinks, journals } from '@/database/schema/journals';
import { photos, visits } from '@/database/schema/visits';
import type { Journal, JournalLink } from '@/domain/journal';
import type { EpochMs, Photo } from '@/domain/types';
import type { Database } from '@/platform/databaseDriver';

export type PhotoFile = Pick<Photo, 'id' | 'localUri'>;

export function findJournal(database: Database, stayId: string): Journal | null {
  return database.select().from(journals).where(eq(journals.stayId, stayId)).get() ?? null;
}

export function upsertJournal(database: Database, stayId: string, changes: Partial<Journal>): void {
  database
    .insert(journals)
    .values({ ...changes, stayId })
    .onConflictDoUpdate({ target: journals.stayId, set: changes })
    .run();
}

export function updateJournal(database: Database, stayId: string, changes: Partial<Journal>): void {
  database.update(journals).set(changes).where(eq(journals.stayId, stayId)).run();
}

export function findLink(database: Database, stayId: string): JournalLink | null {
  return database.select().from(journalLinks).where(eq(journalLinks.stayId, stayId)).get() ?? null;
}

/** Without `currentTime`, includes the links whose expiry the server has not yet reported. */
export function listActiveLinks(database: Database, currentTime: EpochMs = 0): JournalLink[] {
  const { revoked, expired, expiresAt } = journalLinks;
  return database
    .select()
    .from(journalLinks)
    .where(and(eq(revoked, false), eq(expired, false), gt(expiresAt, currentTime)))
    .all();
}

export function upsertLink(database: Database, link: JournalLink): void {
  database
    .insert(journalLinks)
    .values(link)
    .onConflictDoUpdate({ target: journalLinks.stayId, set: link })
    .run();
}

export function updateLink(
  database: Database,
  stayId: string,
  changes: Partial<JournalLink>
): void {
  database.update(journalLinks).set(changes).where(eq(journalLinks.stayId, stayId)).run();
}

/** Returns the photos in the order in which the owner sees them: newest visit first. */
export function listPhotosWithoutRemoteKey(database: Database, stayId: string): PhotoFile[] {
  return database
    .select({ id: photos.id, localUri: photos.localUri })
    .from(visits)
    .innerJoin(photos, eq(photos.visitId, visits.id))
    .where(and(eq(visits.stayId, stayId), isNull(photos.remoteKey)))
    .orderBy(desc(visits.startedAt), asc(photos.sortIndex))
    .all();
}

/** A photo's key on the server is its id. */
export function setRemoteKeys(database: Database, photoIds: string[]): void {
  database
    .update(photos)
    .set({ remoteKey: sql`${photos.id}` })
    .where(and(inArray(photos.id, photoIds), isNull(photos.remoteKey)))
    .run();
}

export function clearRemoteKeys(database: Database, photoIds: string[]): void {
  database.update(photos).set({ remoteKey: null }).where(inArray(photos.id, photoIds)).run();
}

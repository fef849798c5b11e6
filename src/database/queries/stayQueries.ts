import { desc, eq, sql } from 'drizzle-orm';

import { stays } from '@/database/schema/stays';
import { photos, visits } from '@/database/schema/visits';
import type { RelativePath, Stay } from '@/domain/types';
import type { Database } from '@/platform/databaseDriver';

export interface CountedStay {
  stay: Stay;
  visitCount: number;
}

export function findStay(database: Database, stayId: string): Stay | null {
  return database.select().from(stays).where(eq(stays.id, stayId)).get() ?? null;
}

/** Returns the newest stay first. */
export function listClientStays(database: Database, clientId: string): CountedStay[] {
  return database
    .select({ stay: stays, visitCount: sql<number>`count(${visits.stayId})` })
    .from(stays)
    .leftJoin(visits, eq(visits.stayId, stays.id))
    .where(eq(stays.clientId, clientId))
    .groupBy(stays.id)
    .orderBy(desc(stays.startDate))
    .all();
}

export function upsertStay(database: Database, stay: Stay): void {
  const { id, ...columns } = stay;
  database
    .insert(stays)
    .values({ id, ...columns })
    .onConflictDoUpdate({ target: stays.id, set: columns })
    .run();
}

export function updateStayRow(database: Database, stayId: string, changes: Partial<Stay>): void {
  database.update(stays).set(changes).where(eq(stays.id, stayId)).run();
}

export function deleteStayRow(database: Database, stayId: string): void {
  database.delete(stays).where(eq(stays.id, stayId)).run();
}

export function listStayFilePaths(database: Database, stayId: string): RelativePath[] {
  return database
    .select({ localUri: photos.localUri, thumbnailUri: photos.thumbnailUri })
    .from(photos)
    .innerJoin(visits, eq(visits.id, photos.visitId))
    .where(eq(visits.stayId, stayId))
    .all()
    .flatMap((photo) => [photo.localUri, photo.thumbnailUri]);
}

import {
  and,
  count,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  ne,
  or,
  sql,
} from 'drizzle-orm';

import { stays } from '@/database/schema/stays';
import { visits } from '@/database/schema/visits';
import { MINUTE_MS } from '@/domain/time';
import type { EpochMs, Visit } from '@/domain/types';
import type { Database } from '@/platform/databaseDriver';

export function findVisit(database: Database, visitId: string): Visit | null {
  return database.select().from(visits).where(eq(visits.id, visitId)).get() ?? null;
}

export function getVisit(database: Database, visitId: string): Visit {
  const visit = findVisit(database, visitId);
  if (!visit) throw new Error(`No visit has visitId=${visitId}`);
  return visit;
}

export function findVisitInProgress(database: Database, stayId: string): Visit | null {
  // The status is a literal, so that SQLite can match the partial index when it prepares the query.
  const condition = and(eq(visits.stayId, stayId), sql`${visits.status} = 'in_progress'`);
  return database.select().from(visits).where(condition).get() ?? null;
}

export function countVisits(database: Database, stayId: string): number {
  const row = database
    .select({ visitCount: count() })
    .from(visits)
    .where(eq(visits.stayId, stayId))
    .get();
  return row?.visitCount ?? 0;
}

/** Returns the client's latest visits in any stay, newest first. */
export function listRecentVisits(
  database: Database,
  clientId: string,
  maxCount: number
): Pick<Visit, 'id' | 'stayId' | 'tasks'>[] {
  const stayIds = database.select({ id: stays.id }).from(stays).where(eq(stays.clientId, clientId));
  return database
    .select({ id: visits.id, stayId: visits.stayId, tasks: visits.tasks })
    .from(visits)
    .where(inArray(visits.stayId, stayIds))
    .orderBy(desc(visits.startedAt))
    .limit(maxCount)
    .all();
}

/** Returns the visits that have a fix but no label, newest first. */
export function listVisitsWithoutPlaceLabel(database: Database, maxCount: number): Visit[] {
  return database
    .select()
    .from(visits)
    .where(and(isNotNull(visits.lat), isNull(visits.placeLabel)))
    .orderBy(desc(visits.startedAt))
    .limit(maxCount)
    .all();
}

/** Ignores `visitId` itself, and a visit that ends during the minute of `startedAt`. */
export function findOverlappingVisit(
  database: Database,
  {
    stayId,
    visitId,
    startedAt,
    endedAt,
  }: { stayId: string; visitId?: string; startedAt: EpochMs; endedAt: EpochMs }
): Visit | null {
  const condition = and(
    eq(visits.stayId, stayId),
    visitId === undefined ? undefined : ne(visits.id, visitId),
    lt(visits.startedAt, endedAt),
    or(isNull(visits.endedAt), gte(visits.endedAt, startedAt + MINUTE_MS))
  );
  return database.select().from(visits).where(condition).get() ?? null;
}

export function insertVisit(database: Database, visit: Visit): void {
  database.insert(visits).values(visit).run();
}

export function updateVisit(database: Database, visitId: string, changes: Partial<Visit>): void {
  database.update(visits).set(changes).where(eq(visits.id, visitId)).run();
}

export function deleteVisitRow(database: Database, visitId: string): void {
  database.delete(visits).where(eq(visits.id, visitId)).run();
}

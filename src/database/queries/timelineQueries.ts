import { asc, desc, eq } from 'drizzle-orm';

import { visits } from '@/database/schema/visits';
import type { Visit } from '@/domain/types';
import type { Database } from '@/platform/databaseDriver';

/** Returns one page of the stay's visits, newest first. */
export function listLatestVisits(
  database: Database,
  stayId: string,
  { limit, offset = 0 }: { limit: number; offset?: number }
): Visit[] {
  return database
    .select()
    .from(visits)
    .where(eq(visits.stayId, stayId))
    .orderBy(desc(visits.startedAt))
    .limit(limit)
    .offset(offset)
    .all();
}

export function findEarliestVisit(database: Database, stayId: string): Visit | null {
  return (
    database
      .select()
      .from(visits)
      .where(eq(visits.stayId, stayId))
      .orderBy(asc(visits.startedAt))
      .limit(1)
      .get() ?? null
  );
}

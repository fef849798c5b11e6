import { and, asc, desc, eq, gte, inArray, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';

import { clients, pets } from '@/database/schema/clients';
import { stays } from '@/database/schema/stays';
import { visits } from '@/database/schema/visits';
import type { AgendaStay } from '@/domain/agenda';
import { listPetsAt } from '@/domain/stayPets';
import { getStayEndInstant } from '@/domain/stayStatus';
import type { EpochMs, LocalDate, Visit } from '@/domain/types';
import type { Database } from '@/platform/databaseDriver';

interface StayFilter {
  minScheduledEndAt: EpochMs;
  /** Does not apply to a stay that has a visit, which makes it active before its start date. */
  maxStartDate: LocalDate;
  /** Returned whatever their dates. */
  includedStayIds: string[];
}

const LAST_VISIT_STARTED_AT = sql<EpochMs | null>`(
  SELECT max(${visits.startedAt}) FROM ${visits} WHERE ${visits.stayId} = ${stays.id}
)`;

export function listVisitsInProgress(database: Database): Visit[] {
  // SQLite matches a partial index against a literal, not against a bound parameter.
  return database
    .select()
    .from(visits)
    .where(sql`${visits.status} = 'in_progress'`)
    .all();
}

/** Returns the oldest visit first. */
export function listVisitsStartedSince(database: Database, minStartedAt: EpochMs): Visit[] {
  return database
    .select()
    .from(visits)
    .where(gte(visits.startedAt, minStartedAt))
    .orderBy(asc(visits.startedAt))
    .all();
}

/** Returns the most recently finished visit first. */
export function listVisitsWithUnsentCard(database: Database, minEndedAt: EpochMs): Visit[] {
  return database
    .select()
    .from(visits)
    .where(and(isNull(visits.cardSentAt), gte(visits.endedAt, minEndedAt)))
    .orderBy(desc(visits.endedAt))
    .all();
}

export function listAgendaStays(database: Database, filter: StayFilter): AgendaStay[] {
  const isInDateRange = and(
    gte(stays.scheduledEndAt, filter.minScheduledEndAt),
    or(lte(stays.startDate, filter.maxStartDate), isNotNull(LAST_VISIT_STARTED_AT))
  );
  const rows = database
    .select({ stay: stays, client: clients, lastVisitStartedAt: LAST_VISIT_STARTED_AT })
    .from(stays)
    .innerJoin(clients, eq(clients.id, stays.clientId))
    .where(or(isInDateRange, ...filter.includedStayIds.map((stayId) => eq(stays.id, stayId))))
    .all();

  const petIds = rows.flatMap(({ stay }) => stay.petIds);
  const petRows = database
    .select()
    .from(pets)
    .where(inArray(pets.id, petIds))
    .orderBy(asc(pets.sortIndex))
    .all();
  return rows.map((row) => {
    const stayPets = petRows.filter((pet) => row.stay.petIds.includes(pet.id));
    return { ...row, pets: listPetsAt(stayPets, getStayEndInstant(row.stay)) };
  });
}

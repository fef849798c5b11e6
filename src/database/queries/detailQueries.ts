import { asc, eq, inArray } from 'drizzle-orm';

import { clients, pets } from '@/database/schema/clients';
import { stays } from '@/database/schema/stays';
import { medicationRecords, photos, visits } from '@/database/schema/visits';
import type { StayDetails, Visit, VisitDetails } from '@/domain/types';
import type { Database } from '@/platform/databaseDriver';

export function findStayDetails(database: Database, stayId: string): StayDetails | null {
  const row = database
    .select({ stay: stays, client: clients })
    .from(stays)
    .innerJoin(clients, eq(clients.id, stays.clientId))
    .where(eq(stays.id, stayId))
    .get();
  if (!row) return null;

  const stayPets = database
    .select()
    .from(pets)
    .where(inArray(pets.id, row.stay.petIds))
    .orderBy(asc(pets.sortIndex))
    .all();
  return { ...row, pets: stayPets };
}

/** Adds photos and medication records to `visitRows`, in two queries, and keeps their order. */
export function loadVisitDetails(database: Database, visitRows: Visit[]): VisitDetails[] {
  const detailsByVisitId = new Map<string, VisitDetails>(
    visitRows.map((visit) => [visit.id, { visit, photos: [], medicationRecords: [] }])
  );
  const visitIds = [...detailsByVisitId.keys()];

  const photoRows = database
    .select()
    .from(photos)
    .where(inArray(photos.visitId, visitIds))
    .orderBy(asc(photos.sortIndex))
    .all();
  for (const photo of photoRows) detailsByVisitId.get(photo.visitId)?.photos.push(photo);

  const recordRows = database
    .select()
    .from(medicationRecords)
    .where(inArray(medicationRecords.visitId, visitIds))
    .orderBy(asc(medicationRecords.recordedAt))
    .all();
  for (const record of recordRows) {
    detailsByVisitId.get(record.visitId)?.medicationRecords.push(record);
  }

  return [...detailsByVisitId.values()];
}

export function findVisitDetails(database: Database, visitId: string): VisitDetails | null {
  const visitRows = database.select().from(visits).where(eq(visits.id, visitId)).all();
  return loadVisitDetails(database, visitRows)[0] ?? null;
}

/** Returns every visit of the stay, oldest first. */
export function listVisitDetails(database: Database, stayId: string): VisitDetails[] {
  const visitRows = database
    .select()
    .from(visits)
    .where(eq(visits.stayId, stayId))
    .orderBy(asc(visits.startedAt))
    .all();
  return loadVisitDetails(database, visitRows);
}

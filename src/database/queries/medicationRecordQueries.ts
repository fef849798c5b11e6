import { and, desc, eq, inArray, isNotNull, isNull, lte, ne, or, sql } from 'drizzle-orm';

import { findStay } from './stayQueries';

import { medications, pets } from '@/database/schema/clients';
import { notDueMedications } from '@/database/schema/visitLog';
import { medicationRecords, visits } from '@/database/schema/visits';
import type { ZonedTime } from '@/domain/time';
import type { EpochMs, Medication, MedicationRecord, Pet, Visit } from '@/domain/types';
import type { Database } from '@/platform/databaseDriver';

interface VisitMedicationRow {
  medication: Medication;
  pet: Pet;
  record: MedicationRecord | null;
  isNotDue: boolean;
}

/** Returns the current medications of the stay's pets, and any other that the visit recorded. */
export function listVisitMedications(
  database: Database,
  { id: visitId, stayId }: Visit
): VisitMedicationRow[] {
  const stay = findStay(database, stayId);
  if (!stay) return [];

  const isCurrent = and(
    inArray(pets.id, stay.petIds),
    isNull(pets.archivedAt),
    isNull(medications.archivedAt)
  );
  return database
    .select({
      medication: medications,
      pet: pets,
      record: medicationRecords,
      isNotDue: isNotNull(notDueMedications.visitId).mapWith(Boolean),
    })
    .from(pets)
    .innerJoin(medications, eq(medications.petId, pets.id))
    .leftJoin(
      medicationRecords,
      and(
        eq(medicationRecords.visitId, visitId),
        eq(medicationRecords.medicationId, medications.id)
      )
    )
    .leftJoin(
      notDueMedications,
      and(
        eq(notDueMedications.visitId, visitId),
        eq(notDueMedications.medicationId, medications.id)
      )
    )
    .where(
      and(eq(pets.clientId, stay.clientId), or(isCurrent, isNotNull(medicationRecords.visitId)))
    )
    .orderBy(pets.sortIndex, medications.sortIndex)
    .all();
}

/** Returns when the medication was last given in another visit, up to the end of `visit`. */
export function findLastGivenTime(
  database: Database,
  medicationId: string,
  visit: Visit
): ZonedTime | null {
  const row = database
    .select({
      instant: medicationRecords.recordedAt,
      utcOffsetMinutes: visits.startUtcOffsetMinutes,
    })
    .from(medicationRecords)
    .innerJoin(visits, eq(visits.id, medicationRecords.visitId))
    .where(
      and(
        eq(medicationRecords.medicationId, medicationId),
        eq(medicationRecords.outcome, 'given'),
        ne(medicationRecords.visitId, visit.id),
        visit.endedAt === null ? undefined : lte(medicationRecords.recordedAt, visit.endedAt)
      )
    )
    .orderBy(desc(medicationRecords.recordedAt))
    .limit(1)
    .get();
  return row ?? null;
}

export function insertMedicationRecord(database: Database, record: MedicationRecord): void {
  database.insert(medicationRecords).values(record).run();
}

export function insertNotDueMedication(
  database: Database,
  visitId: string,
  medicationId: string
): void {
  database.insert(notDueMedications).values({ visitId, medicationId }).run();
}

export function deleteMedicationAnswer(
  database: Database,
  visitId: string,
  medicationId: string
): void {
  for (const table of [medicationRecords, notDueMedications]) {
    database
      .delete(table)
      .where(and(eq(table.visitId, visitId), eq(table.medicationId, medicationId)))
      .run();
  }
}

/** Moves the records of `visit` inside its new times. A record at its previous end stays at the end. */
export function clampMedicationRecordTimes(
  database: Database,
  visit: Visit,
  startedAt: EpochMs,
  endedAt: EpochMs
): void {
  const recordedAt = sql`CASE WHEN ${medicationRecords.recordedAt} = ${visit.endedAt} THEN ${endedAt}
    ELSE max(${startedAt}, min(${medicationRecords.recordedAt}, ${endedAt})) END`;
  database
    .update(medicationRecords)
    .set({ recordedAt })
    .where(eq(medicationRecords.visitId, visit.id))
    .run();
}

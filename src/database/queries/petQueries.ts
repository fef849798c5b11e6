import { and, asc, eq, inArray, isNull, notExists, notInArray } from 'drizzle-orm';

import { medications, pets } from '@/database/schema/clients';
import { stays } from '@/database/schema/stays';
import { medicationRecords } from '@/database/schema/visits';
import type { EpochMs, Medication, Pet } from '@/domain/types';
import type { Database } from '@/platform/databaseDriver';

/** Includes the archived pets. */
export function listClientPets(database: Database, clientId: string): Pet[] {
  return database
    .select()
    .from(pets)
    .where(eq(pets.clientId, clientId))
    .orderBy(asc(pets.sortIndex))
    .all();
}

export function listUnarchivedPets(database: Database): Pet[] {
  return database
    .select()
    .from(pets)
    .where(isNull(pets.archivedAt))
    .orderBy(asc(pets.sortIndex))
    .all();
}

export function listUnarchivedMedications(database: Database, petId: string): Medication[] {
  return database
    .select()
    .from(medications)
    .where(and(eq(medications.petId, petId), isNull(medications.archivedAt)))
    .orderBy(asc(medications.sortIndex))
    .all();
}

/** True when a stay or a medication record refers to the pet. */
export function hasPetHistory(database: Database, pet: Pet): boolean {
  const stayRows = database
    .select({ petIds: stays.petIds })
    .from(stays)
    .where(eq(stays.clientId, pet.clientId))
    .all();
  if (stayRows.some(({ petIds }) => petIds.includes(pet.id))) return true;

  const medicationIds = database
    .select({ id: medications.id })
    .from(medications)
    .where(eq(medications.petId, pet.id));
  const record = database
    .select()
    .from(medicationRecords)
    .where(inArray(medicationRecords.medicationId, medicationIds))
    .limit(1)
    .get();
  return record !== undefined;
}

export function upsertPet(database: Database, pet: Pet): void {
  const { id, ...columns } = pet;
  database
    .insert(pets)
    .values({ id, ...columns })
    .onConflictDoUpdate({ target: pets.id, set: columns })
    .run();
}

export function deletePetRow(database: Database, petId: string): void {
  database.delete(pets).where(eq(pets.id, petId)).run();
}

export function upsertMedication(database: Database, medication: Medication): void {
  const { id, ...columns } = medication;
  database
    .insert(medications)
    .values({ id, ...columns })
    .onConflictDoUpdate({ target: medications.id, set: columns })
    .run();
}

/** Deletes the pet's medications other than `keptIds`, and archives those that have a record. */
export function removeOtherMedications(
  database: Database,
  petId: string,
  keptIds: string[],
  archivedAt: EpochMs
): void {
  const isRemoved = and(
    eq(medications.petId, petId),
    isNull(medications.archivedAt),
    notInArray(medications.id, keptIds)
  );
  const records = database
    .select()
    .from(medicationRecords)
    .where(eq(medicationRecords.medicationId, medications.id));
  database
    .delete(medications)
    .where(and(isRemoved, notExists(records)))
    .run();
  database.update(medications).set({ archivedAt }).where(isRemoved).run();
}

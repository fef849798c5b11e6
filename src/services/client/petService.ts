import { deleteOrphanFileRows, insertOrphanFiles } from '@/database/queries/orphanFileQueries';
import {
  deletePetRow,
  hasPetHistory,
  listClientPets,
  removeOtherMedications,
  upsertMedication,
  upsertPet,
} from '@/database/queries/petQueries';
import { listClientStays, updateStayRow } from '@/database/queries/stayQueries';
import type { PetValues } from '@/domain/clientForm';
import type { EpochMs, Pet, RelativePath } from '@/domain/types';
import type { Database } from '@/platform/databaseDriver';
import { getClientDirectory, type AccountScope } from '@/services/accountScope';

/** The file is an orphan until its pet is saved, so the next launch removes an abandoned one. */
export async function storePetPhoto(
  scope: AccountScope,
  { clientId, temporaryUri }: { clientId: string; temporaryUri: string }
): Promise<RelativePath> {
  const path = `${getClientDirectory(scope.sitterId, clientId)}/${scope.cryptography.createUuid()}.jpg`;
  insertOrphanFiles(scope.database, [path]);
  await scope.fileStorage.storeFile(temporaryUri, path);
  return path;
}

function removePet(database: Database, pet: Pet, currentTime: EpochMs): void {
  if (!hasPetHistory(database, pet)) return deletePetRow(database, pet.id);

  upsertPet(database, { ...pet, archivedAt: currentTime });
  // A stay with visits keeps the pet for its reports, and no stay is left without a pet.
  for (const { stay, visitCount } of listClientStays(database, pet.clientId)) {
    const petIds = stay.petIds.filter((petId) => petId !== pet.id);
    if (visitCount === 0 && petIds.length > 0) updateStayRow(database, stay.id, { petIds });
  }
}

function listPetPhotoPaths(pets: Pet[]): RelativePath[] {
  return pets.flatMap((pet) => pet.photoUri ?? []);
}

/** Makes `petValues` the client's current pets. Returns the photo files that became orphans. */
export function replacePets(
  transaction: Database,
  clientId: string,
  petValues: PetValues[],
  currentTime: EpochMs
): RelativePath[] {
  const previousPets = listClientPets(transaction, clientId);

  for (const [sortIndex, { petId, notes, medications, ...columns }] of petValues.entries()) {
    upsertPet(transaction, {
      ...columns,
      id: petId,
      clientId,
      notes: notes || null,
      sortIndex,
      archivedAt: null,
    });
    for (const [index, { medicationId, name, dose }] of medications.entries()) {
      upsertMedication(transaction, {
        id: medicationId,
        petId,
        name,
        dose,
        sortIndex: index,
        archivedAt: null,
      });
    }
    const medicationIds = medications.map(({ medicationId }) => medicationId);
    removeOtherMedications(transaction, petId, medicationIds, currentTime);
  }
  for (const pet of previousPets) {
    const isKept = petValues.some(({ petId }) => petId === pet.id);
    if (!isKept && pet.archivedAt === null) removePet(transaction, pet, currentTime);
  }

  const usedPaths = listPetPhotoPaths(listClientPets(transaction, clientId));
  const orphanPaths = listPetPhotoPaths(previousPets).filter((path) => !usedPaths.includes(path));
  deleteOrphanFileRows(transaction, usedPaths);
  insertOrphanFiles(transaction, orphanPaths);
  return orphanPaths;
}

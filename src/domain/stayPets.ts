import type { EpochMs, Pet } from './types';

/** Omits the pets archived before `instant`, unless no pet would remain to name the stay. */
export function listPetsAt(pets: Pet[], instant: EpochMs): Pet[] {
  const currentPets = pets.filter(({ archivedAt }) => archivedAt === null || archivedAt >= instant);
  return currentPets.length > 0 ? currentPets : pets;
}

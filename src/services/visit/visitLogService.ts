import { listMedicationEntries, type MedicationEntry } from './medicationService';

import { findStayDetails } from '@/database/queries/detailQueries';
import { insertOrphanFiles } from '@/database/queries/orphanFileQueries';
import { listPhotos } from '@/database/queries/photoQueries';
import {
  deleteVisitRow,
  findVisit,
  listRecentVisits,
  updateVisit,
} from '@/database/queries/visitQueries';
import { listPetsAt } from '@/domain/stayPets';
import { buildTaskChoices, type TaskChoices } from '@/domain/taskChoices';
import type { Photo, StayDetails, Visit } from '@/domain/types';
import type { AccountScope } from '@/services/accountScope';
import { deleteOrphanFiles } from '@/services/photo/orphanFileService';
import { listPhotoPaths } from '@/services/photo/photoService';

/** A custom task is remembered for as long as one of this many visits has it. */
const RECENT_VISIT_COUNT = 60;

export interface VisitLog extends StayDetails {
  visit: Visit;
  photos: Photo[];
  medicationEntries: MedicationEntry[];
  taskChoices: TaskChoices;
}

export function readVisitLog({ database }: AccountScope, visitId: string): VisitLog | null {
  const visit = findVisit(database, visitId);
  const stayDetails = visit && findStayDetails(database, visit.stayId);
  if (!visit || !stayDetails) return null;

  const pets = listPetsAt(stayDetails.pets, visit.startedAt);
  const medicationEntries = listMedicationEntries(database, visit);
  const otherVisits = listRecentVisits(database, stayDetails.client.id, RECENT_VISIT_COUNT).filter(
    ({ id }) => id !== visitId
  );
  const lastVisit = otherVisits.find(({ stayId }) => stayId === visit.stayId) ?? otherVisits[0];
  const taskChoices = buildTaskChoices({
    species: pets.map((pet) => pet.species),
    selectedTasks: visit.tasks,
    lastVisitTasks: lastVisit?.tasks ?? [],
    recentTasks: otherVisits.flatMap(({ tasks }) => tasks),
    isMedicationTaskDerived: isMedicationTaskDerived(visit, medicationEntries),
  });
  return {
    ...stayDetails,
    pets,
    visit,
    photos: listPhotos(database, visitId),
    medicationEntries,
    taskChoices,
  };
}

export function setNeedsAttention(
  { database }: AccountScope,
  { visitId, needsAttention }: { visitId: string; needsAttention: boolean }
): void {
  updateVisit(database, visitId, { needsAttention });
}

export async function deleteVisit(scope: AccountScope, visitId: string): Promise<void> {
  const paths = listPhotos(scope.database, visitId).flatMap(listPhotoPaths);
  scope.database.transaction((transaction) => {
    deleteVisitRow(transaction, visitId);
    insertOrphanFiles(transaction, paths);
  });
  await deleteOrphanFiles(scope, paths);
}

/** A task that was selected before the pet had saved medications can still be deselected. */
function isMedicationTaskDerived(visit: Visit, entries: MedicationEntry[]): boolean {
  if (!visit.tasks.includes('medication_given')) return entries.length > 0;
  return entries.some(({ answer }) => answer === 'given');
}

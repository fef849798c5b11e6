import { MAX_MEDICATION_RECORDS_PER_VISIT } from '@/config/limits';
import {
  deleteMedicationAnswer,
  findLastGivenTime,
  insertMedicationRecord,
  insertNotDueMedication,
  listVisitMedications,
} from '@/database/queries/medicationRecordQueries';
import { getVisit, updateVisit } from '@/database/queries/visitQueries';
import type { ZonedTime } from '@/domain/time';
import type { MedicationOutcome, MedicationRecord, Pet, Visit } from '@/domain/types';
import { clampToVisit } from '@/domain/visitTimes';
import type { Database } from '@/platform/databaseDriver';
import type { AccountScope } from '@/services/accountScope';

/** `not_due` creates no record, so no report shows it. */
export type MedicationAnswer = MedicationOutcome | 'not_due';

export interface MedicationEntry extends Pick<
  MedicationRecord,
  'medicationId' | 'petName' | 'medicationName' | 'dose'
> {
  pet: Pet;
  answer: MedicationAnswer | null;
  lastGivenTime: ZonedTime | null;
}

export interface AnswerInput {
  visitId: string;
  medicationId: string;
  answer: MedicationAnswer;
}

/** An entry with a record has the recorded names and dose, not the current ones. */
export function listMedicationEntries(database: Database, visit: Visit): MedicationEntry[] {
  return listVisitMedications(database, visit).map(({ medication, pet, record, isNotDue }) => ({
    medicationId: medication.id,
    pet,
    petName: record?.petName ?? pet.name,
    medicationName: record?.medicationName ?? medication.name,
    dose: record?.dose ?? medication.dose,
    answer: isNotDue ? 'not_due' : (record?.outcome ?? null),
    lastGivenTime: findLastGivenTime(database, medication.id, visit),
  }));
}

export function answerMedication(
  { database, clock }: AccountScope,
  { visitId, medicationId, answer }: AnswerInput
): { status: 'saved' | 'record_limit_reached' } {
  const visit = getVisit(database, visitId);
  const entries = listMedicationEntries(database, visit);
  const entry = entries.find((candidate) => candidate.medicationId === medicationId);
  if (!entry) throw new Error(`visitId=${visitId} has no medicationId=${medicationId}`);
  if (entry.answer === answer) return { status: 'saved' };

  const answers = entries.map((candidate) => (candidate === entry ? answer : candidate.answer));
  const recordCount = answers.filter((value) => value === 'given' || value === 'not_given').length;
  if (recordCount > MAX_MEDICATION_RECORDS_PER_VISIT) return { status: 'record_limit_reached' };

  const { petName, medicationName, dose } = entry;
  const recordedAt = clampToVisit(clock.getCurrentTime(), visit);
  const otherTasks = visit.tasks.filter((task) => task !== 'medication_given');
  const tasks = answers.includes('given') ? [...otherTasks, 'medication_given'] : otherTasks;

  database.transaction((transaction) => {
    deleteMedicationAnswer(transaction, visitId, medicationId);
    if (answer === 'not_due') {
      insertNotDueMedication(transaction, visitId, medicationId);
    } else {
      const record = { visitId, medicationId, petName, medicationName, dose, recordedAt };
      insertMedicationRecord(transaction, { ...record, outcome: answer });
    }
    updateVisit(transaction, visitId, { tasks });
  });
  return { status: 'saved' };
}

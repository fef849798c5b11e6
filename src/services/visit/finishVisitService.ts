import { listMedicationEntries } from './medicationService';

import { clampMedicationRecordTimes } from '@/database/queries/medicationRecordQueries';
import { findNoteDraft } from '@/database/queries/noteDraftQueries';
import { getVisit, updateVisit } from '@/database/queries/visitQueries';
import { getUtcOffsetMinutes } from '@/domain/time';
import type { Visit } from '@/domain/types';
import { clampToVisit } from '@/domain/visitTimes';
import type { Database } from '@/platform/databaseDriver';
import type { AccountScope } from '@/services/accountScope';

export type FinishRefusal =
  { status: 'note_too_long' } | { status: 'medication_unanswered'; medicationIds: string[] };

/** Records the end time. A visit that is already finished is only checked, and keeps its times. */
export function finishVisit(
  { database, clock }: AccountScope,
  visitId: string
): FinishRefusal | { status: 'finished' } {
  const visit = getVisit(database, visitId);
  const refusal = findFinishRefusal(database, visit);
  if (refusal) return refusal;
  if (visit.status === 'finished') return { status: 'finished' };

  const endedAt = clampToVisit(clock.getCurrentTime(), visit);
  const endUtcOffsetMinutes = getUtcOffsetMinutes(endedAt);
  database.transaction((transaction) => {
    updateVisit(transaction, visitId, { status: 'finished', endedAt, endUtcOffsetMinutes });
    clampMedicationRecordTimes(transaction, visitId, visit.startedAt, endedAt);
  });
  return { status: 'finished' };
}

export function findFinishRefusal(database: Database, visit: Visit): FinishRefusal | null {
  if (findNoteDraft(database, visit.id) !== null) return { status: 'note_too_long' };

  // Finish has already asked about this visit; a medication that was saved since does not apply.
  if (visit.status === 'finished' && visit.startTimeSource === 'captured') return null;

  const medicationIds = listMedicationEntries(database, visit)
    .filter(({ answer }) => answer === null)
    .map(({ medicationId }) => medicationId);
  return medicationIds.length > 0 ? { status: 'medication_unanswered', medicationIds } : null;
}

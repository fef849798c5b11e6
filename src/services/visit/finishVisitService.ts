import { listMedicationEntries } from './medicationService';

import { clampMedicationRecordTimes } from '@/database/queries/medicationRecordQueries';
import { findNoteDraft } from '@/database/queries/noteDraftQueries';
import { findStay, updateStayRow } from '@/database/queries/stayQueries';
import { getVisit, updateVisit } from '@/database/queries/visitQueries';
import { toDeviceTime, toWallClockTime } from '@/domain/time';
import type { TimeSource, Visit } from '@/domain/types';
import { buildFinishedFields, type VisitPeriod } from '@/domain/visitPeriod';
import { clampToVisit, getVisitStart } from '@/domain/visitTimes';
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

  const end = toDeviceTime(clampToVisit(clock.getCurrentTime(), visit));
  storeVisitPeriod(database, visit, { start: getVisitStart(visit), end }, 'captured');
  return { status: 'finished' };
}

/** Marks `visit` finished with the times of `period`. */
export function storeVisitPeriod(
  database: Database,
  visit: Visit,
  period: VisitPeriod,
  timeSource: TimeSource
): void {
  const stay = findStay(database, visit.stayId);
  const { date } = toWallClockTime(period.start);
  database.transaction((transaction) => {
    updateVisit(transaction, visit.id, buildFinishedFields(period, timeSource));
    clampMedicationRecordTimes(transaction, visit, period.start.instant, period.end.instant);
    // Not at the start, so that discarding an accidental visit leaves a planned stay unchanged.
    if (stay && date < stay.startDate) updateStayRow(transaction, stay.id, { startDate: date });
  });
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

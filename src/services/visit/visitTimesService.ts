import { findFinishRefusal, storeVisitPeriod, type FinishRefusal } from './finishVisitService';

import { MAX_VISITS_PER_STAY } from '@/config/limits';
import { findStayDetails } from '@/database/queries/detailQueries';
import {
  countVisits,
  findOverlappingVisit,
  findVisit,
  insertVisit,
} from '@/database/queries/visitQueries';
import type { StayDetails, Visit } from '@/domain/types';
import {
  buildFinishedFields,
  findPeriodError,
  resolvePeriod,
  type EnteredPeriod,
  type PeriodError,
  type VisitPeriod,
} from '@/domain/visitPeriod';
import { createVisit } from '@/domain/visitStart';
import type { AccountScope } from '@/services/accountScope';

/** Without `visitId`, the target is a past visit to add to the stay. */
export interface VisitTimesTarget {
  stayId: string;
  visitId?: string;
}

export interface VisitTimesContext extends StayDetails {
  visit: Visit | null;
}

type SaveTimesResult =
  | { status: 'saved'; visitId: string }
  | { status: 'invalid'; error: PeriodError }
  | { status: 'visit_limit_reached' }
  | FinishRefusal;

export function readVisitTimesContext(
  { database }: AccountScope,
  { stayId, visitId }: VisitTimesTarget
): VisitTimesContext | null {
  const stayDetails = findStayDetails(database, stayId);
  if (!stayDetails) return null;
  if (visitId === undefined) return { ...stayDetails, visit: null };

  const visit = findVisit(database, visitId);
  return visit && { ...stayDetails, visit };
}

/** Adds a past visit, corrects a finished one, or finishes the one in progress at the given end. */
export function saveVisitTimes(
  scope: AccountScope,
  { enteredPeriod, ...target }: VisitTimesTarget & { enteredPeriod: EnteredPeriod }
): SaveTimesResult {
  const context = readVisitTimesContext(scope, target);
  if (!context) throw new Error(`No row for stayId=${target.stayId}, visitId=${target.visitId}`);

  const { stay, visit } = context;
  const period = resolvePeriod(enteredPeriod, visit);
  const startedAt = period.start.instant;
  const endedAt = period.end.instant;
  // Unchanged times keep their source, so the owner sees no "entered by the sitter".
  if (visit?.startedAt === startedAt && visit.endedAt === endedAt)
    return { status: 'saved', visitId: visit.id };

  const error = findPeriodError(period, stay, visit, scope.clock.getCurrentTime());
  if (error) return { status: 'invalid', error };

  const otherVisit = findOverlappingVisit(scope.database, { ...target, startedAt, endedAt });
  if (otherVisit) {
    const isStartEditable = visit?.startTimeSource !== 'captured';
    const boundary = isStartEditable && otherVisit.startedAt <= startedAt ? 'start' : 'end';
    return { status: 'invalid', error: { boundary, field: 'time', code: 'overlap' } };
  }

  return visit ? correctVisit(scope, visit, period) : addPastVisit(scope, stay.id, period);
}

function addPastVisit(
  { database, cryptography }: AccountScope,
  stayId: string,
  period: VisitPeriod
): SaveTimesResult {
  if (countVisits(database, stayId) >= MAX_VISITS_PER_STAY)
    return { status: 'visit_limit_reached' };

  const visit = createVisit(cryptography.createUuid(), stayId, period.start);
  insertVisit(database, {
    ...visit,
    ...buildFinishedFields(period, 'manual'),
    startTimeSource: 'manual',
  });
  return { status: 'saved', visitId: visit.id };
}

function correctVisit(
  { database }: AccountScope,
  visit: Visit,
  period: VisitPeriod
): SaveTimesResult {
  const refusal = visit.status === 'in_progress' ? findFinishRefusal(database, visit) : null;
  if (refusal) return refusal;

  storeVisitPeriod(database, visit, period, 'manual');
  return { status: 'saved', visitId: visit.id };
}

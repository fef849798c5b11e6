import { HOUR_MS, toWallClockTime, type ZonedTime } from './time';
import type { EpochMs, LocalDate, Visit } from './types';

const OVERDUE_VISIT_DURATION_MS = 4 * HOUR_MS;

type VisitStart = Pick<Visit, 'startedAt' | 'startUtcOffsetMinutes'>;
type VisitEnd = Pick<Visit, 'endedAt' | 'endUtcOffsetMinutes'>;

export function getVisitStart(visit: VisitStart): ZonedTime {
  return { instant: visit.startedAt, utcOffsetMinutes: visit.startUtcOffsetMinutes };
}

/** Returns null while the visit is in progress. */
export function getVisitEnd(visit: VisitEnd): ZonedTime | null {
  if (visit.endedAt === null || visit.endUtcOffsetMinutes === null) return null;
  return { instant: visit.endedAt, utcOffsetMinutes: visit.endUtcOffsetMinutes };
}

/** Returns the date on which the visit started, where it happened. */
export function getVisitDate(visit: VisitStart): LocalDate {
  return toWallClockTime(getVisitStart(visit)).date;
}

/** Returns whether the visit has lasted so long that the sitter probably forgot to finish it. */
export function isVisitOverdue(
  visit: Pick<Visit, 'status' | 'startedAt'>,
  currentTime: EpochMs
): boolean {
  return (
    visit.status === 'in_progress' && currentTime - visit.startedAt >= OVERDUE_VISIT_DURATION_MS
  );
}

/** Returns the instant of the visit nearest to `instant`, which a changed clock can put outside it. */
export function clampToVisit(instant: EpochMs, visit: Visit): EpochMs {
  return Math.max(visit.startedAt, Math.min(instant, visit.endedAt ?? Infinity));
}

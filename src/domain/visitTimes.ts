import { toWallClockTime, type ZonedTime } from './time';
import type { LocalDate, Visit } from './types';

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

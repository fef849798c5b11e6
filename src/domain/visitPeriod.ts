import { getLastStayDate, getStayEndInstant } from './stayStatus';
import {
  addLocalDays,
  getUtcOffsetMinutes,
  MINUTE_MS,
  toDeviceTime,
  toInstant,
  toLocalDate,
  toWallClockTime,
  type WallClockTime,
  type ZonedTime,
} from './time';
import type { EpochMs, Stay, TimeSource, Visit } from './types';
import { getVisitEnd, getVisitStart } from './visitTimes';

const DEFAULT_DURATION_MS = 30 * MINUTE_MS;

/** The times of a visit as the sitter enters them. */
export interface EnteredPeriod {
  start: WallClockTime;
  end: WallClockTime;
}

export interface VisitPeriod {
  start: ZonedTime;
  end: ZonedTime;
}

export interface PeriodError {
  boundary: keyof EnteredPeriod;
  field: 'date' | 'time';
  code: 'in_future' | 'end_before_start' | 'outside_stay' | 'overlap';
}

/** Returns the times of `visit`, with a likely value for each one that is not known. */
export function suggestPeriod(
  stay: Stay,
  visit: Visit | null,
  currentTime: EpochMs
): EnteredPeriod {
  if (!visit) {
    const hasStayEnded = currentTime >= getStayEndInstant(stay);
    const lastNoon = toInstant({ date: getLastStayDate(stay), hours: 12, minutes: 0 });
    const endedAt = hasStayEnded ? Math.min(lastNoon, currentTime) : currentTime;
    return {
      start: toWallClockTime(toDeviceTime(endedAt - DEFAULT_DURATION_MS)),
      end: toWallClockTime(toDeviceTime(endedAt)),
    };
  }

  const start = getVisitStart(visit);
  const durationMs = Math.max(0, Math.min(DEFAULT_DURATION_MS, currentTime - start.instant));
  const end = getVisitEnd(visit) ?? { ...start, instant: start.instant + durationMs };
  return { start: toWallClockTime(start), end: toWallClockTime(end) };
}

/** Moves the end with the start, so that the duration is unchanged. */
export function movePeriod(entered: EnteredPeriod, start: WallClockTime): EnteredPeriod {
  const durationMs = toInstant(entered.end) - toInstant(entered.start);
  return { start, end: toWallClockTime(toDeviceTime(toInstant(start) + durationMs)) };
}

/** Converts entered clock times to instants. A captured start is kept, whatever was entered. */
export function resolvePeriod(entered: EnteredPeriod, visit: Visit | null): VisitPeriod {
  if (!visit) {
    return {
      start: toDeviceTime(toInstant(entered.start)),
      end: toDeviceTime(toInstant(entered.end)),
    };
  }

  const storedStart = getVisitStart(visit);
  const start =
    visit.startTimeSource === 'captured' ? storedStart : resolveTime(entered.start, storedStart);
  const end = resolveTime(entered.end, getVisitEnd(visit) ?? storedStart);
  // An entered time has no seconds, so within the minute of the start it would precede the start.
  const precedesStartBySeconds = end.instant < start.instant && isSameMinute(entered.end, start);
  return { start, end: precedesStartBySeconds ? start : end };
}

export function buildFinishedFields(
  { start, end }: VisitPeriod,
  timeSource: TimeSource
): Partial<Visit> {
  return {
    status: 'finished',
    timeSource,
    startedAt: start.instant,
    startUtcOffsetMinutes: start.utcOffsetMinutes,
    endedAt: end.instant,
    endUtcOffsetMinutes: end.utcOffsetMinutes,
  };
}

export function findPeriodError(
  { start, end }: VisitPeriod,
  stay: Stay,
  visit: Visit | null,
  currentTime: EpochMs
): PeriodError | null {
  const lastDate = getLastStayDate(stay);

  if (visit?.startTimeSource !== 'captured') {
    if (start.instant > currentTime) return createFutureError('start', start, currentTime);
    const { date } = toWallClockTime(start);
    if (date < stay.startDate || date > lastDate)
      return { boundary: 'start', field: 'date', code: 'outside_stay' };
  }

  if (end.instant < start.instant) {
    const isEarlierDate = toWallClockTime(end).date < toWallClockTime(start).date;
    return { boundary: 'end', field: isEarlierDate ? 'date' : 'time', code: 'end_before_start' };
  }
  if (end.instant > currentTime) return createFutureError('end', end, currentTime);
  // A visit on the last day can run past midnight.
  if (toWallClockTime(end).date > addLocalDays(lastDate, 1))
    return { boundary: 'end', field: 'date', code: 'outside_stay' };
  return null;
}

function createFutureError(
  boundary: PeriodError['boundary'],
  time: ZonedTime,
  currentTime: EpochMs
): PeriodError {
  const isFutureDate = toLocalDate(time.instant) > toLocalDate(currentTime);
  return { boundary, field: isFutureDate ? 'date' : 'time', code: 'in_future' };
}

function isSameMinute(entered: WallClockTime, time: ZonedTime): boolean {
  const { date, hours, minutes } = toWallClockTime(time);
  return entered.date === date && entered.hours === hours && entered.minutes === minutes;
}

/** Reads `entered` in the zone of `storedTime`, which the phone may have left since. */
function resolveTime(entered: WallClockTime, storedTime: ZonedTime): ZonedTime {
  if (isSameMinute(entered, storedTime)) return storedTime;

  const { instant, utcOffsetMinutes } = storedTime;
  if (getUtcOffsetMinutes(instant) === utcOffsetMinutes) return toDeviceTime(toInstant(entered));

  const utcMinutes = entered.hours * 60 + entered.minutes - utcOffsetMinutes;
  return {
    instant: Date.parse(`${entered.date}T00:00Z`) + utcMinutes * MINUTE_MS,
    utcOffsetMinutes,
  };
}

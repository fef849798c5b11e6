import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { EpochMs, LocalDate } from './types';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** An instant with the UTC offset that applied where it was recorded. */
export interface ZonedTime {
  instant: EpochMs;
  utcOffsetMinutes: number;
}

export interface WallClockTime {
  date: LocalDate;
  hours: number;
  minutes: number;
}

/** Returns the phone's offset at `instant`, in minutes east of UTC. */
export function getUtcOffsetMinutes(instant: EpochMs): number {
  return 0 - new Date(instant).getTimezoneOffset();
}

/** Returns `instant` in the phone's zone. */
export function toDeviceTime(instant: EpochMs): ZonedTime {
  return { instant, utcOffsetMinutes: getUtcOffsetMinutes(instant) };
}

export function toWallClockTime({ instant, utcOffsetMinutes }: ZonedTime): WallClockTime {
  const shiftedDate = new Date(instant + utcOffsetMinutes * MINUTE_MS);
  return {
    date: shiftedDate.toISOString().slice(0, 10),
    hours: shiftedDate.getUTCHours(),
    minutes: shiftedDate.getUTCMinutes(),
  };
}

/** Returns the calendar date of `instant` in the phone's zone. */
export function toLocalDate(instant: EpochMs | Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns noon in the phone's zone: unlike midnight, it exists on every day. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(`${date}T12:00`);
}

/** Returns the instant at which the phone's zone shows the given date and time. */
export function toInstant({ date, hours, minutes }: WallClockTime): EpochMs {
  return parseLocalDate(date).setHours(hours, minutes);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Returns 0 for equal dates, and a negative count when `endDate` is the earlier one. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

/** Subtracts whole clock minutes, so that the duration agrees with the two displayed times. */
export function getDurationMinutes(startedAt: EpochMs, endedAt: EpochMs): number {
  return Math.max(0, Math.floor(endedAt / MINUTE_MS) - Math.floor(startedAt / MINUTE_MS));
}

export function getLaterDate(firstDate: LocalDate, secondDate: LocalDate): LocalDate {
  return firstDate > secondDate ? firstDate : secondDate;
}

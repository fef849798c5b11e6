import { addLocalDays, countDaysBetween, parseLocalDate } from './time';
import type { LocalDate, Stay } from './types';

type StaySchedule = Pick<Stay, 'startDate' | 'endDate' | 'visitsPerDay' | 'visitWeekdays'>;

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Counts both the start date and the end date. */
export function countStayDays({ startDate, endDate }: StaySchedule): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function countVisitsDueOn(schedule: StaySchedule, date: LocalDate): number {
  const isWithinStay = date >= schedule.startDate && date <= schedule.endDate;
  const isVisitWeekday = schedule.visitWeekdays.includes(parseLocalDate(date).getDay());
  return isWithinStay && isVisitWeekday ? schedule.visitsPerDay : 0;
}

export function countScheduledVisits(schedule: StaySchedule): number {
  let visitCount = 0;
  for (let date = schedule.startDate; date <= schedule.endDate; date = addLocalDays(date, 1)) {
    visitCount += countVisitsDueOn(schedule, date);
  }
  return visitCount;
}

/** Returns the first date after `previousDate` on which a visit is due, if there is one. */
export function findNextVisitDate(
  schedule: StaySchedule,
  previousDate: LocalDate
): LocalDate | null {
  for (
    let date = addLocalDays(previousDate, 1);
    date <= schedule.endDate;
    date = addLocalDays(date, 1)
  ) {
    if (countVisitsDueOn(schedule, date) > 0) return date;
  }
  return null;
}

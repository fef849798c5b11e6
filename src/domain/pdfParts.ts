import { getLastStayDate } from './stayStatus';
import { sumValues } from './sumValues';
import type { LocalDate, Stay, VisitDetails } from './types';
import { getVisitDate } from './visitTimes';

import { MAX_PHOTOS_PER_PDF } from '@/config/limits';

export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export interface PdfPart extends DateRange {
  visits: VisitDetails[];
}

export function countPhotos(visits: VisitDetails[]): number {
  return sumValues(visits.map(({ photos }) => photos.length));
}

function getDateRange(dates: LocalDate[]): DateRange {
  return {
    startDate: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    endDate: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

function listVisitDates(visits: VisitDetails[]): LocalDate[] {
  return visits.map(({ visit }) => getVisitDate(visit));
}

/** Returns the stay's dates, up to the day on which it was ended, and covering every visit. */
export function getStayDateRange(stay: Stay, visits: VisitDetails[]): DateRange {
  return getDateRange([stay.startDate, getLastStayDate(stay), ...listVisitDates(visits)]);
}

/** Returns the visits by day. A day that alone exceeds the photo limit is returned by visit. */
function listIndivisibleGroups(visits: VisitDetails[]): VisitDetails[][] {
  const visitsByDate = new Map<LocalDate, VisitDetails[]>();
  for (const details of visits) {
    const date = getVisitDate(details.visit);
    visitsByDate.set(date, [...(visitsByDate.get(date) ?? []), details]);
  }
  return [...visitsByDate.values()].flatMap((dayVisits) =>
    countPhotos(dayVisits) > MAX_PHOTOS_PER_PDF
      ? dayVisits.map((details) => [details])
      : [dayVisits]
  );
}

/** Splits `visits`, oldest first, into date ranges of at most `MAX_PHOTOS_PER_PDF` photos. */
export function splitIntoPdfParts(stay: Stay, visits: VisitDetails[]): PdfPart[] {
  const visitsByPart: VisitDetails[][] = [];
  for (const group of listIndivisibleGroups(visits)) {
    const lastPart = visitsByPart.at(-1);
    if (lastPart && countPhotos(lastPart) + countPhotos(group) <= MAX_PHOTOS_PER_PDF) {
      lastPart.push(...group);
    } else {
      visitsByPart.push(group);
    }
  }
  if (visitsByPart.length === 1) return [{ ...getStayDateRange(stay, visits), visits }];
  return visitsByPart.map((partVisits) => ({
    ...getDateRange(listVisitDates(partVisits)),
    visits: partVisits,
  }));
}

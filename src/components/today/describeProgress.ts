import type { AgendaSectionName, StayProgress } from '@/domain/agenda';
import { findNextVisitDate } from '@/domain/staySchedule';
import { preventLineBreaks } from '@/domain/text';
import { addLocalDays } from '@/domain/time';
import type { LocalDate } from '@/domain/types';
import { getVisitStart } from '@/domain/visitTimes';
import { formatClockTime, formatDate, formatDateRange, type FormatLocale } from '@/i18n/formatters';
import { getTranslator } from '@/i18n/i18n';

/** Returns the second line of a row on Today, such as "1 of 2 · last 7:40 AM". */
export function describeProgress(
  sectionName: AgendaSectionName,
  { stay, client, finishedVisits, expectedVisitCount }: StayProgress,
  today: LocalDate,
  locale: FormatLocale
): string {
  const t = getTranslator(locale.language);
  const lastVisit = finishedVisits.at(-1);
  const lastTime = lastVisit ? formatClockTime(getVisitStart(lastVisit), locale) : '';
  const formatFutureDate = (date: LocalDate): string =>
    date === addLocalDays(today, 1)
      ? t('today.tomorrow')
      : formatDate(date, 'short', locale.language);
  const appendToOwner = (detail: string): string =>
    `${client.ownerName} · ${preventLineBreaks(detail)}`;

  switch (sectionName) {
    case 'upNext': {
      const counts = t('today.progress', {
        finished: finishedVisits.length,
        expected: expectedVisitCount,
      });
      return lastVisit
        ? `${counts} · ${preventLineBreaks(t('today.lastVisit', { time: lastTime }))}`
        : appendToOwner(counts);
    }
    case 'done':
      return appendToOwner(lastTime);
    case 'notDue': {
      const nextDate = findNextVisitDate(stay, today);
      if (!nextDate) return client.ownerName;
      return `${client.ownerName} · ${t('today.nextVisit', { date: preventLineBreaks(formatFutureDate(nextDate)) })}`;
    }
    case 'justEnded':
      return appendToOwner(formatDateRange(stay.startDate, stay.endDate, locale.language));
    case 'startingSoon':
      return appendToOwner(formatFutureDate(stay.startDate));
  }
}

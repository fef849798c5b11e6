import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';

import { getTranslator } from './i18n';
import type { StringTable } from './locales/en';

import { parseLocalDate, toWallClockTime, type ZonedTime } from '@/domain/time';
import type { Language, LocalDate, StayDetails } from '@/domain/types';

export interface FormatLocale {
  language: Language;
  /** The phone's setting. It applies to English; French and Spanish always use 24 hours. */
  uses24HourClock: boolean;
}

type DateStyle = keyof StringTable['formats']['datePatterns'];

const DATE_LOCALES = { en: enUS, fr, es };
const MAX_NAMED_PET_COUNT = 2;

/** Spanish "y" becomes "e" before this sound: "Luna e Iris", but "Luna y Hielo". */
const LEADING_I_SOUND = /^h?[ií](?![aeoáéó])/i;

export function formatDate(date: LocalDate, style: DateStyle, language: Language): string {
  const pattern = getTranslator(language)(`formats.datePatterns.${style}`);
  return format(parseLocalDate(date), pattern, { locale: DATE_LOCALES[language] });
}

/** Returns "Jan 10 – 17". Years appear only when they differ. */
export function formatDateRange(
  startDate: LocalDate,
  endDate: LocalDate,
  language: Language
): string {
  if (startDate === endDate) return formatDate(startDate, 'monthDay', language);

  const start = parseLocalDate(startDate);
  const end = parseLocalDate(endDate);
  const isSameYear = start.getFullYear() === end.getFullYear();
  if (isSameYear && start.getMonth() === end.getMonth()) {
    const t = getTranslator(language);
    return t('formats.sameMonthRange', {
      month: formatDate(startDate, 'month', language),
      startDay: start.getDate() === 1 ? t('formats.firstDayOfMonth') : start.getDate(),
      endDay: end.getDate(),
    });
  }
  const style = isSameYear ? 'monthDay' : 'withYear';
  return `${formatDate(startDate, style, language)} – ${formatDate(endDate, style, language)}`;
}

/** Returns "Jan 10, 2027 – Jan 17, 2027". */
export function formatFullDateRange(
  startDate: LocalDate,
  endDate: LocalDate,
  language: Language
): string {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return dates.map((date) => formatDate(date, 'withYear', language)).join(' – ');
}

function getClockParts(time: ZonedTime, locale: FormatLocale): { digits: string; suffix: string } {
  const { hours, minutes } = toWallClockTime(time);
  if (locale.language !== 'en' || locale.uses24HourClock) {
    return { digits: `${padNumber(hours)}:${padNumber(minutes)}`, suffix: '' };
  }
  return {
    digits: `${hours % 12 || 12}:${padNumber(minutes)}`,
    suffix: hours < 12 ? ' AM' : ' PM',
  };
}

export function formatClockTime(time: ZonedTime, locale: FormatLocale): string {
  const { digits, suffix } = getClockParts(time, locale);
  return digits + suffix;
}

/** Returns "Jan 12, 7:02 AM". */
export function formatDateTime(time: ZonedTime, locale: FormatLocale): string {
  const date = formatDate(toWallClockTime(time).date, 'monthDay', locale.language);
  return `${date}, ${formatClockTime(time, locale)}`;
}

/** Returns "7:02 – 7:34 AM", with both dates when the range crosses midnight. */
export function formatTimeRange(start: ZonedTime, end: ZonedTime, locale: FormatLocale): string {
  if (toWallClockTime(start).date !== toWallClockTime(end).date) {
    return `${formatDateTime(start, locale)} – ${formatDateTime(end, locale)}`;
  }
  const startParts = getClockParts(start, locale);
  const endParts = getClockParts(end, locale);
  const startSuffix = startParts.suffix === endParts.suffix ? '' : startParts.suffix;
  return `${startParts.digits}${startSuffix} – ${endParts.digits}${endParts.suffix}`;
}

export function formatDuration(totalMinutes: number, language: Language): string {
  const t = getTranslator(language);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('formats.minutes', { minutes });
  if (minutes === 0) return t('formats.hours', { hours });
  return t('formats.hoursAndMinutes', { hours, minutes, paddedMinutes: padNumber(minutes) });
}

/** Returns "Miso, Pixel & Nougat". */
export function formatNameList(names: string[], language: Language): string {
  const last = names.at(-1) ?? '';
  if (names.length <= 1) return last;

  const key = LEADING_I_SOUND.test(last) ? 'formats.namePairBeforeISound' : 'formats.namePair';
  return getTranslator(language)(key, { first: names.slice(0, -1).join(', '), last });
}

export function formatPetNames(pets: { name: string }[], language: Language): string {
  return formatNameList(
    pets.map((pet) => pet.name),
    language
  );
}

/** Returns the pets' names, or the owner's name when there are too many pets for a banner. */
export function formatStayName(
  { client, pets }: Pick<StayDetails, 'client' | 'pets'>,
  language: Language
): string {
  return pets.length > MAX_NAMED_PET_COUNT ? client.ownerName : formatPetNames(pets, language);
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

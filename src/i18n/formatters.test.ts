import {
  formatClockTime,
  formatDate,
  formatDateRange,
  formatDuration,
  formatFullDateRange,
  formatNameList,
  formatTimeRange,
} from './formatters';

const ENGLISH = { language: 'en', uses24HourClock: false };
const createTime = (utcTime, utcOffsetMinutes = 0) => ({
  instant: Date.parse(`${utcTime}Z`),
  utcOffsetMinutes,
});

it.each([
  ['long', 'en', 'Tuesday, January 12'],
  ['long', 'fr', 'mardi 12 janvier'],
  ['long', 'es', 'martes, 12 de enero'],
  ['short', 'en', 'Tue, Jan 12'],
  ['short', 'fr', 'mar. 12 janv.'],
  ['short', 'es', 'mar, 12 ene'],
])('formats a %s date in %s', (style, language, expected) => {
  expect(formatDate('2027-01-12', style, language)).toBe(expected);
});

it.each([
  ['2027-01-10', '2027-01-10', 'en', 'Jan 10'],
  ['2027-01-10', '2027-01-17', 'en', 'Jan 10 – 17'],
  ['2027-01-10', '2027-01-17', 'fr', '10 – 17 janv.'],
  ['2027-02-01', '2027-02-07', 'fr', '1er – 7 févr.'],
  ['2027-01-30', '2027-02-01', 'fr', '30 janv. – 1er févr.'],
  ['2027-01-30', '2027-02-02', 'es', '30 ene – 2 feb'],
  ['2026-01-10', '2027-01-09', 'en', 'Jan 10, 2026 – Jan 9, 2027'],
])('formats the dates from %s to %s in %s', (startDate, endDate, language, expected) => {
  expect(formatDateRange(startDate, endDate, language)).toBe(expected);
});

it.each([
  ['2027-01-10', 'Jan 10, 2027'],
  ['2027-01-17', 'Jan 10, 2027 – Jan 17, 2027'],
])('includes the year in a full range that ends on %s', (endDate, expected) => {
  expect(formatFullDateRange('2027-01-10', endDate, 'en')).toBe(expected);
});

it.each([
  ['00:05', 'en', false, '12:05 AM'],
  ['12:00', 'en', false, '12:00 PM'],
  ['19:02', 'en', true, '19:02'],
  ['07:02', 'fr', false, '07:02'],
  ['19:02', 'es', false, '19:02'],
])('formats %s in %s with uses24HourClock=%s', (time, language, uses24HourClock, expected) => {
  expect(formatClockTime(createTime(`2027-01-12T${time}`), { language, uses24HourClock })).toBe(
    expected
  );
});

it('formats a time in its recorded offset instead of the zone of the phone', () => {
  expect(formatClockTime(createTime('2027-01-12T07:00', 330), ENGLISH)).toBe('12:30 PM');
});

it.each([
  ['2027-01-12T07:02', '2027-01-12T07:34', '7:02 – 7:34 AM'],
  ['2027-01-12T11:50', '2027-01-12T12:20', '11:50 AM – 12:20 PM'],
  ['2027-01-12T23:50', '2027-01-13T00:20', 'Jan 12, 11:50 PM – Jan 13, 12:20 AM'],
])('formats the times from %s to %s', (start, end, expected) => {
  expect(formatTimeRange(createTime(start), createTime(end), ENGLISH)).toBe(expected);
});

it.each([
  [0, 'en', '0 min'],
  [120, 'es', '2 h'],
  [68, 'en', '1 h 8 min'],
  [68, 'fr', '1 h 08'],
])('formats %i minutes in %s', (minutes, language, expected) => {
  expect(formatDuration(minutes, language)).toBe(expected);
});

it.each([
  [['Miso'], 'en', 'Miso'],
  [['Miso', 'Pixel', 'O’Malley'], 'en', 'Miso, Pixel & O’Malley'],
  [['Miso', 'Iris'], 'fr', 'Miso et Iris'],
  [['Luna', 'Iris'], 'es', 'Luna e Iris'],
  [['Luna', 'Hielo'], 'es', 'Luna y Hielo'],
  [['$& $t(common.save)', '<b>'], 'en', '$& $t(common.save) & <b>'],
])('joins %j in %s', (names, language, expected) => {
  expect(formatNameList(names, language)).toBe(expected);
});

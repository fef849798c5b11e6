import * as fc from 'fast-check';

import {
  addLocalDays,
  countDaysBetween,
  getDurationMinutes,
  getUtcOffsetMinutes,
  toInstant,
  toLocalDate,
  toWallClockTime,
} from './time';

// Jest runs in America/Toronto, where daylight saving time starts on 2027-03-14.

it.each([
  ['2027-01-12T12:00Z', -300],
  ['2027-07-12T12:00Z', -240],
])('returns the UTC offset that applies at %s', (instant, expected) => {
  expect(getUtcOffsetMinutes(Date.parse(instant))).toBe(expected);
});

it('returns the local date of an evening that is the next day in UTC', () => {
  expect(toLocalDate(Date.parse('2027-01-13T03:00Z'))).toBe('2027-01-12');
});

it('reads the clock time from the stored offset, not from the zone of the phone', () => {
  const time = { instant: Date.parse('2027-01-12T20:00Z'), utcOffsetMinutes: 330 };

  expect(toWallClockTime(time)).toEqual({ date: '2027-01-13', hours: 1, minutes: 30 });
});

it('converts a clock time that precedes a daylight saving change on the same day', () => {
  expect(toInstant({ date: '2027-03-14', hours: 0, minutes: 0 })).toBe(
    Date.parse('2027-03-14T05:00Z')
  );
});

it.each([
  ['2027-03-13', 2, '2027-03-15'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('moves %s by %i days to %s', (date, dayCount, expected) => {
  expect(addLocalDays(date, dayCount)).toBe(expected);
});

it('counts as many days as were added', () => {
  const property = fc.property(fc.integer({ min: -800, max: 800 }), (dayCount) => {
    expect(countDaysBetween('2027-01-12', addLocalDays('2027-01-12', dayCount))).toBe(dayCount);
  });

  fc.assert(property, { seed: 1 });
});

it('returns the duration that the two displayed minutes imply', () => {
  expect(
    getDurationMinutes(Date.parse('2027-01-12T07:02:59Z'), Date.parse('2027-01-12T07:34:01Z'))
  ).toBe(32);
});

it('returns no negative duration after the clock was set back', () => {
  expect(getDurationMinutes(600_000, 0)).toBe(0);
});

import { buildStay } from '@dev/testing/buildStay';

import { countScheduledVisits, countVisitsDueOn, findNextVisitDate } from './staySchedule';

const MONDAY_AND_FRIDAY_STAY = buildStay({ visitsPerDay: 2, visitWeekdays: [1, 5] });

it.each([
  ['a visit day', '2027-01-11', 2],
  ['another weekday', '2027-01-12', 0],
  ['a Friday before the stay', '2027-01-08', 0],
  ['a Monday after the stay', '2027-01-18', 0],
])('counts the visits due on %s', (_description, date, expected) => {
  expect(countVisitsDueOn(MONDAY_AND_FRIDAY_STAY, date)).toBe(expected);
});

it('counts the visits of the whole stay', () => {
  expect(countScheduledVisits(MONDAY_AND_FRIDAY_STAY)).toBe(4);
});

it.each([
  ['2027-01-11', '2027-01-15'],
  ['2027-01-15', null],
])('after %s the next visit date is %s', (date, expected) => {
  expect(findNextVisitDate(MONDAY_AND_FRIDAY_STAY, date)).toBe(expected);
});

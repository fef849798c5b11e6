import { buildStay } from '@dev/testing/buildStay';

import { getStayEndInstant, getStayStatus } from './stayStatus';

it.each([
  ['2027-01-09T23:59', 'planned'],
  ['2027-01-10T00:00', 'active'],
  ['2027-01-17T23:58', 'active'],
  ['2027-01-17T23:59', 'ended'],
])('at %s a stay from January 10 to 17 is %s', (localTime, expected) => {
  expect(getStayStatus(buildStay(), false, Date.parse(localTime))).toBe(expected);
});

it('activates a planned stay at its first visit', () => {
  expect(getStayStatus(buildStay(), true, Date.parse('2027-01-08T09:00'))).toBe('active');
});

it('keeps a stay ended after the clock is set back', () => {
  const stay = buildStay({ endedAt: Date.parse('2027-01-12T10:00') });

  expect(getStayStatus(stay, true, Date.parse('2027-01-12T09:00'))).toBe('ended');
});

it.each([
  [null, Date.parse('2027-01-17T23:59')],
  [1000, 1000],
])('returns the end instant for endedAt=%s', (endedAt, expected) => {
  expect(getStayEndInstant(buildStay({ endedAt }))).toBe(expected);
});

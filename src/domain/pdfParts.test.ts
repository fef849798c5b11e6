import { array, assert, integer, property } from 'fast-check';

import { countPhotos, splitIntoPdfParts } from './pdfParts';
import { getScheduledEndAt } from './stayStatus';
import { HOUR_MS } from './time';

const STAY = {
  startDate: '2027-01-01',
  endDate: '2027-03-31',
  scheduledEndAt: getScheduledEndAt('2027-03-31'),
  endedAt: null,
};

function createVisits(photoCounts, visitsPerDay) {
  return photoCounts.map((photoCount, index) => ({
    visit: {
      startedAt: Date.UTC(2027, 0, 1) + Math.floor((index * 24 * HOUR_MS) / visitsPerDay),
      startUtcOffsetMinutes: 0,
    },
    photos: Array(photoCount).fill({}),
  }));
}

function checkParts(checkResult) {
  const photoCountLists = array(integer({ min: 0, max: 6 }), { maxLength: 250, size: 'max' });
  assert(
    property(photoCountLists, integer({ min: 1, max: 120 }), (photoCounts, visitsPerDay) => {
      const visits = createVisits(photoCounts, visitsPerDay);
      checkResult(splitIntoPdfParts(STAY, visits), visits);
    }),
    { seed: 1, numRuns: 40 }
  );
}

it('has no part without a visit', () => {
  expect(splitIntoPdfParts(STAY, [])).toEqual([]);
});

it('keeps 260 photos in one part with the dates of the stay', () => {
  expect(splitIntoPdfParts(STAY, createVisits(Array(52).fill(5), 2))).toMatchObject([
    { startDate: '2027-01-01', endDate: '2027-03-31' },
  ]);
});

it('splits more photos between two days', () => {
  expect(splitIntoPdfParts(STAY, createVisits(Array(46).fill(6), 2))).toMatchObject([
    { startDate: '2027-01-01', endDate: '2027-01-21' },
    { startDate: '2027-01-22', endDate: '2027-01-23' },
  ]);
});

it('ends on the day on which the stay was ended early', () => {
  const stay = { ...STAY, endedAt: new Date(2027, 0, 5, 22).getTime() };

  expect(splitIntoPdfParts(stay, createVisits([1], 1))[0].endDate).toBe('2027-01-05');
});

it('puts every visit in exactly one part, in order', () => {
  checkParts((parts, visits) => expect(parts.flatMap((part) => part.visits)).toEqual(visits));
});

it('never exceeds 260 photos in a part', () => {
  checkParts((parts) => expect(parts.filter((part) => countPhotos(part.visits) > 260)).toEqual([]));
});

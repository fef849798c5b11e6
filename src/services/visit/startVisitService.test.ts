import type { StaySeed } from '@dev/data/seedTypes';
import { createPhoneWithStay } from '@dev/testing/createPhoneWithStay';
import { TEST_START_TIME } from '@dev/testing/createTestPhone';

import { finishVisit } from './finishVisitService';
import { startVisit } from './startVisitService';
import { deleteVisit } from './visitLogService';

import { MAX_VISITS_PER_STAY } from '@/config/limits';
import { findStay } from '@/database/queries/stayQueries';
import { findVisitInProgress } from '@/database/queries/visitQueries';

it('saves the visit at once, with the time and the UTC offset', async () => {
  const { scope, stayId } = await createPhoneWithStay();

  startVisit(scope, stayId);

  expect(findVisitInProgress(scope.database, stayId)).toMatchObject({
    startedAt: TEST_START_TIME,
    startUtcOffsetMinutes: -300,
    locationStatus: 'unavailable',
  });
});

it('continues the same visit on a second call', async () => {
  const { scope, stayId } = await createPhoneWithStay();
  const firstResult = startVisit(scope, stayId);

  expect(startVisit(scope, stayId)).toEqual({ ...firstResult, status: 'continued' });
});

it('continues a visit in progress after its stay has ended', async () => {
  const { scope, stayId } = await createPhoneWithStay({
    dayOffsets: [-1, -1],
    visits: [{ status: 'in_progress', start: [-1, 23, 30] }],
  });

  expect(startVisit(scope, stayId).status).toBe('continued');
});

it.each([
  [2, '2027-01-12'],
  [-2, '2027-01-10'],
])(
  'gives a stay at dayOffset=%i startDate=%s once the visit is finished',
  async (dayOffset, expected) => {
    const { scope, stayId } = await createPhoneWithStay({ dayOffsets: [dayOffset, 5] });
    const { visitId } = startVisit(scope, stayId);

    finishVisit(scope, visitId);

    expect(findStay(scope.database, stayId)?.startDate).toBe(expected);
  }
);

it('keeps the start date of a planned stay whose early visit is discarded', async () => {
  const { scope, stayId } = await createPhoneWithStay({ dayOffsets: [2, 5] });
  const { visitId } = startVisit(scope, stayId);

  await deleteVisit(scope, visitId);

  expect(findStay(scope.database, stayId)?.startDate).toBe('2027-01-14');
});

it.each<[string, string, StaySeed]>([
  ['past its end date', 'stay_ended', { dayOffsets: [-3, -1] }],
  ['ended early', 'stay_ended', { dayOffsets: [-3, 3], endedAt: TEST_START_TIME }],
  ['that would exceed 366 days', 'stay_too_long', { dayOffsets: [1, 366] }],
  ['at the visit limit', 'visit_limit_reached', { visits: Array(MAX_VISITS_PER_STAY).fill({}) }],
])('refuses a stay %s', async (_, reason, staySeed) => {
  const { scope, stayId } = await createPhoneWithStay(staySeed);

  expect(startVisit(scope, stayId)).toEqual({ status: 'refused', reason });
});

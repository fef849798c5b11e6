import type { VisitSeed } from '@dev/data/seedTypes';
import { createPhoneWithStay } from '@dev/testing/createPhoneWithStay';
import { listQueryPlanSteps } from '@dev/testing/listQueryPlanSteps';

import { readStayOverview, readTimelinePage } from './stayDetailService';

async function createScope(visits: VisitSeed[]) {
  const { scope } = await createPhoneWithStay({ id: 'stay', dayOffsets: [-30, 0], visits });
  return scope;
}

const NEWEST_FIRST_VISITS = Array.from({ length: 25 }, (_, index): VisitSeed => ({
  id: `visit-${index}`,
  start: [-index, 8, 0],
}));

it('pages through every visit once, newest first', async () => {
  const scope = await createScope(NEWEST_FIRST_VISITS);

  const firstPage = readTimelinePage(scope, 'stay', 0);
  const secondPage = readTimelinePage(scope, 'stay', firstPage.nextOffset!);

  const visitIds = [...firstPage.visits, ...secondPage.visits].map(({ visit }) => visit.id);
  expect(visitIds).toEqual(NEWEST_FIRST_VISITS.map(({ id }) => id));
});

it('has no offset after the last page', async () => {
  expect(
    readTimelinePage(await createScope(NEWEST_FIRST_VISITS), 'stay', 20).nextOffset
  ).toBeNull();
});

it.each<[boolean, VisitSeed[]]>([
  [false, [{ status: 'in_progress' }]],
  [true, [{ start: [-1, 8, 0] }, { status: 'in_progress' }]],
])('reports hasFinishedVisit=%s for %j', async (expected, visits) => {
  expect(readStayOverview(await createScope(visits), 'stay')?.hasFinishedVisit).toBe(expected);
});

it('scans no table', async () => {
  const scope = await createScope([{ photos: ['miso-1'] }]);

  const steps = await listQueryPlanSteps(() => [
    readStayOverview(scope, 'stay'),
    readTimelinePage(scope, 'stay', 0),
  ]);

  expect(steps).toContain('SEARCH visits USING INDEX visits_stay_id_started_at (stay_id=?)');
  expect(steps.filter((step) => step.startsWith('SCAN'))).toEqual([]);
});

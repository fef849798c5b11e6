import { seedClient } from '@dev/data/seedClient';
import type { StaySeed, VisitSeed } from '@dev/data/seedTypes';
import { createSignedInPhone } from '@dev/testing/createSignedInPhone';
import { TEST_START_TIME } from '@dev/testing/createTestPhone';
import { listQueryPlanSteps } from '@dev/testing/listQueryPlanSteps';

import { readTodayRecords } from './todayService';

import { buildAgenda } from '@/domain/agenda';
import { HOUR_MS } from '@/domain/time';

async function readAgenda(...stays: StaySeed[]) {
  const { scope } = await createSignedInPhone();
  await seedClient(scope, { stays });
  return buildAgenda(readTodayRecords(scope), TEST_START_TIME);
}

describe('sections', () => {
  it.each<[string, string, StaySeed]>([
    ['a stay with a visit due', 'upNext', {}],
    ['a stay with one of two visits finished', 'upNext', { visitsPerDay: 2, visits: [{}] }],
    [
      'a stay last visited late yesterday',
      'upNext',
      { dayOffsets: [-1, 1], visits: [{ start: [-1, 23, 50] }] },
    ],
    ['a stay with every visit finished', 'done', { visits: [{}] }],
    ['a stay with visits on other weekdays', 'notDue', { dayOffsets: [0, 5], visitWeekdays: [5] }],
    ['a distant stay that a visit activated', 'done', { dayOffsets: [20, 25], visits: [{}] }],
    ['a stay that starts in 7 days', 'startingSoon', { dayOffsets: [7, 9] }],
    [
      'a stay that ended yesterday',
      'justEnded',
      { dayOffsets: [-2, -1], visits: [{ start: [-1, 9, 0] }] },
    ],
    [
      'a stay that the sitter ended',
      'justEnded',
      { dayOffsets: [0, 9], endedAt: TEST_START_TIME, visits: [{}] },
    ],
  ])('lists %s under %s', async (_description, expected, stay) => {
    const { sections } = await readAgenda(stay);

    expect(sections.map(({ name }) => name)).toEqual([expected]);
  });

  it.each<[string, StaySeed]>([
    ['starts in 8 days', { dayOffsets: [8, 9] }],
    ['ended without a visit', { dayOffsets: [-2, -1] }],
    [
      'was ended 72 hours ago',
      {
        dayOffsets: [-9, 9],
        endedAt: TEST_START_TIME - 72 * HOUR_MS,
        visits: [{ start: [-8, 9, 0] }],
      },
    ],
    ['has a visit in progress', { visits: [{ status: 'in_progress' }] }],
  ])('omits a stay that %s', async (_description, stay) => {
    expect((await readAgenda(stay)).sections).toEqual([]);
  });
});

describe('order of the stays with a visit due', () => {
  const createStay = (
    id: string,
    visitsPerDay: number,
    ...starts: VisitSeed['start'][]
  ): StaySeed => ({
    id,
    visitsPerDay,
    dayOffsets: [-5, 1],
    visits: starts.map((start) => ({ start })),
  });
  const noonWalk = createStay('noon', 1, [-4, 12, 0]);

  it.each<[string, StaySeed, string[]]>([
    [
      'a morning visit precedes a noon walk',
      createStay('cat', 2, [-1, 7, 0], [-1, 18, 0]),
      ['cat', 'noon'],
    ],
    [
      'an evening visit follows a noon walk',
      createStay('cat', 2, [-1, 18, 0], [0, 7, 0]),
      ['noon', 'cat'],
    ],
    ['the first visit of a stay comes first', createStay('cat', 2), ['cat', 'noon']],
    [
      'the second visit of a first day comes last',
      createStay('cat', 2, [0, 7, 0]),
      ['noon', 'cat'],
    ],
  ])('%s', async (_name, stay, expectedIds) => {
    const { sections } = await readAgenda(noonWalk, stay);

    expect(sections[0]?.stays.map((progress) => progress.stay.id)).toEqual(expectedIds);
  });
});

it('keeps a visit in progress whose stay ended long ago', async () => {
  const agenda = await readAgenda({
    dayOffsets: [-31, -30],
    visits: [{ status: 'in_progress', start: [-30, 9, 0] }],
  });

  expect(agenda.visitsInProgress).toHaveLength(1);
});

it('lists only the unsent cards of recently finished visits', async () => {
  const { unsentCards } = await readAgenda({
    dayOffsets: [-5, 0],
    visits: [
      { id: 'old', start: [-5, 9, 0] },
      { id: 'sent', start: [-2, 9, 0], isCardSent: true },
      { id: 'unsent', start: [-1, 9, 0] },
      { id: 'current', status: 'in_progress' },
    ],
  });

  expect(unsentCards.map(({ visit }) => visit.id)).toEqual(['unsent']);
});

it('does not count an extra visit of one stay toward the visits of another', async () => {
  const agenda = await readAgenda({ visits: [{ start: [0, 7, 0] }, { start: [0, 8, 0] }] }, {});

  expect(agenda).toMatchObject({ finishedVisitCount: 2, expectedVisitCount: 3 });
});

it.each<[string, StaySeed]>([
  ['without visits', {}],
  [
    'with an unsent card and a visit in progress',
    { visits: [{ start: [0, 7, 0] }, { status: 'in_progress' }] },
  ],
])('scans only the index of visits in progress, %s', async (_description, stay) => {
  const { scope } = await createSignedInPhone();
  await seedClient(scope, { stays: [stay, stay] });

  const steps = await listQueryPlanSteps(() => readTodayRecords(scope));

  expect(steps.filter((step) => step.startsWith('SCAN'))).toEqual([
    'SCAN visits USING INDEX visits_one_in_progress_per_stay',
  ]);
});

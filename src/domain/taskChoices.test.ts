import { buildTaskChoices, parseTaskLabel } from './taskChoices';
import { TASK_CODES } from './tasks';
import type { Species } from './types';

function buildChoices(overrides: Partial<Parameters<typeof buildTaskChoices>[0]>) {
  return buildTaskChoices({
    species: ['cat'],
    selectedTasks: [],
    lastVisitTasks: [],
    recentTasks: [],
    isMedicationTaskDerived: false,
    ...overrides,
  });
}

describe.each<[Species[], string[]]>([
  [['cat'], ['fed', 'water', 'litter']],
  [
    ['dog', 'dog'],
    ['walk', 'urination', 'defecation'],
  ],
  [
    ['dog', 'cat'],
    ['fed', 'water', 'litter', 'play', 'walk', 'urination'],
  ],
])('for species=%j', (species, firstTasks) => {
  it('shows the usual tasks first', () => {
    expect(buildChoices({ species }).visibleTasks.slice(0, firstTasks.length)).toEqual(firstTasks);
  });

  it('offers every task code once', () => {
    const { visibleTasks, hiddenTasks } = buildChoices({ species });

    expect([...visibleTasks, ...hiddenTasks].sort()).toEqual([...TASK_CODES].sort());
  });
});

it('never repeats medication, urination or defecation', () => {
  const { repeatableTasks } = buildChoices({ lastVisitTasks: [...TASK_CODES, 'custom:Mail'] });

  expect(repeatableTasks).toEqual(['fed', 'water', 'walk', 'litter', 'play', 'custom:Mail']);
});

it('shows a selected task that is usually hidden', () => {
  expect(buildChoices({ selectedTasks: ['urination'] }).visibleTasks).toContain('urination');
});

it('offers no medication_given task when the answers derive it', () => {
  const { visibleTasks, hiddenTasks } = buildChoices({ isMedicationTaskDerived: true });

  expect([...visibleTasks, ...hiddenTasks]).not.toContain('medication_given');
});

it.each([
  ['  Mail \u200E in ', { status: 'valid', task: 'custom:Mail in' }],
  [' LITIERE', { status: 'valid', task: 'litter' }],
  [' \n', { status: 'blank' }],
  ['x'.repeat(31), { status: 'too_long' }],
])('parses the task label %j', (text, expected) => {
  expect(parseTaskLabel(text, ['litter'], () => 'Litière')).toEqual(expected);
});

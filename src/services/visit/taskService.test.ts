import { createPhoneWithVisit } from '@dev/testing/createPhoneWithVisit';

import { selectTasks, toggleTask } from './taskService';

it.each([
  ['water', ['fed', 'water']],
  ['fed', []],
])('toggles task=%s', async (task, expected) => {
  const { scope, visitId, readDetails } = await createPhoneWithVisit({ visit: { tasks: ['fed'] } });

  toggleTask(scope, { visitId, task });

  expect(readDetails().visit.tasks).toEqual(expected);
});

it('adds to the selected tasks without a duplicate', async () => {
  const { scope, visitId, readDetails } = await createPhoneWithVisit({
    visit: { tasks: ['urination', 'fed'] },
  });

  selectTasks(scope, { visitId, tasks: ['fed', 'walk'] });

  expect(readDetails().visit.tasks).toEqual(['urination', 'fed', 'walk']);
});

it('refuses a fifth custom task', async () => {
  const tasks = ['custom:A', 'custom:B', 'custom:C', 'custom:D'];
  const { scope, visitId } = await createPhoneWithVisit({ visit: { tasks } });

  expect(toggleTask(scope, { visitId, task: 'custom:E' }).status).toBe('custom_task_limit_reached');
});

import { seedClient } from '@dev/data/seedClient';
import { createPhoneWithVisit } from '@dev/testing/createPhoneWithVisit';
import { createSignedInPhone } from '@dev/testing/createSignedInPhone';

import { deleteVisit, readVisitLog } from './visitLogService';

it('repeats the tasks of the previous stay on a first visit', async () => {
  const { scope } = await createSignedInPhone();
  const { visits } = await seedClient(scope, {
    stays: [
      { dayOffsets: [-9, -9], visits: [{ start: [-9, 8, 0], tasks: ['walk'] }] },
      { visits: [{ status: 'in_progress' }] },
    ],
  });

  expect(readVisitLog(scope, visits[1]!.id)?.taskChoices.repeatableTasks).toEqual(['walk']);
});

it('remembers a custom task of an earlier visit', async () => {
  const { scope, visitId } = await createPhoneWithVisit({
    earlierVisits: [{ start: [-2, 8, 0], tasks: ['custom:Mail'] }, { start: [-1, 8, 0] }],
  });

  expect(readVisitLog(scope, visitId)?.taskChoices.hiddenTasks).toContain('custom:Mail');
});

it('offers no task of another client', async () => {
  const { scope, visitId } = await createPhoneWithVisit();
  await seedClient(scope, { stays: [{ visits: [{ tasks: ['custom:Mail'] }] }] });

  expect(Object.values(readVisitLog(scope, visitId)!.taskChoices).flat()).not.toContain(
    'custom:Mail'
  );
});

it('shows a medication_given task that was selected before medications were saved', async () => {
  const { scope, visitId } = await createPhoneWithVisit({
    client: { pets: [{ medications: [{}] }] },
    visit: { tasks: ['medication_given'] },
  });

  expect(readVisitLog(scope, visitId)?.taskChoices.visibleTasks).toContain('medication_given');
});

it('deletes a visit with its photo files', async () => {
  const { scope, visitId, fileStorage } = await createPhoneWithVisit({
    visit: { photos: ['miso-1', 'miso-2'] },
  });

  await deleteVisit(scope, visitId);

  expect(readVisitLog(scope, visitId)).toBeNull();
  expect(fileStorage.listAllFiles()).toEqual([]);
});

it('omits a pet that was archived before the visit', async () => {
  const { scope, visitId } = await createPhoneWithVisit({
    client: { pets: [{ name: 'Miso' }, { name: 'Pixel', archivedAt: 1 }] },
  });

  expect(readVisitLog(scope, visitId)?.pets).toMatchObject([{ name: 'Miso' }]);
});

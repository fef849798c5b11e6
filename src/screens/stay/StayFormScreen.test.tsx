import { seedClient } from '@dev/data/seedClient';
import type { ClientSeed } from '@dev/data/seedTypes';
import { createSignedInPhone } from '@dev/testing/createSignedInPhone';
import { launchApp } from '@dev/testing/launchApp';
import { pickDateTime } from '@dev/testing/pickDateTime';
import { pressButton } from '@dev/testing/pressButton';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { listClientStays } from '@/database/queries/stayQueries';

/** Edits the first stay of `seed`, or creates one. */
async function openForm(seed: ClientSeed = {}) {
  const phone = await createSignedInPhone();
  const { stays } = await seedClient(phone.scope, { id: 'client', ...seed });
  await launchApp(phone, {
    name: 'StayForm',
    params: { clientId: 'client', stayId: stays[0]?.id },
  });
  return phone;
}

async function toggleCheckbox(name: string) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

it('saves the chosen pets, dates and schedule', async () => {
  const { scope } = await openForm({ pets: [{ id: 'miso' }, { name: 'Pixel' }] });

  await pickDateTime(/^End date/, '2027-01-20T12:00');
  await toggleCheckbox('Pixel');
  await toggleCheckbox('Sunday');
  await pressButton('Increase: Visits per day');
  await pressButton('Save stay');

  await screen.findByRole('button', { name: 'Start visit' });
  expect(listClientStays(scope.database, 'client')[0]?.stay).toMatchObject({
    startDate: '2027-01-12',
    endDate: '2027-01-20',
    petIds: ['miso'],
    visitsPerDay: 2,
    visitWeekdays: [1, 2, 3, 4, 5, 6],
  });
});

it('moves the end date along with a later start date', async () => {
  await openForm();

  await pickDateTime(/^Start date/, '2027-02-01T12:00');

  expect(
    await screen.findByRole('button', { name: 'End date, Mon · Feb 1, 2027' })
  ).toBeOnTheScreen();
});

it('clears the error of the end date when the start date resolves it', async () => {
  await openForm();
  await pickDateTime(/^End date/, '2027-01-10T12:00');
  await screen.findByText('The end date can’t be before the start date.');

  await pickDateTime(/^Start date/, '2027-01-09T12:00');

  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
});

it('refuses a start date after the first visit', async () => {
  await openForm({ stays: [{ dayOffsets: [-2, 5], visits: [{ start: [-2, 9, 0] }, {}] }] });

  await pickDateTime(/^Start date/, '2027-01-11T12:00');
  await pressButton('Save stay');

  expect(await screen.findByText(/There is a visit on Jan 10/)).toBeOnTheScreen();
});

it('asks for a pet when all pets are archived', async () => {
  await openForm({ pets: [{ archivedAt: 1 }] });

  expect(await screen.findByText('Add a pet first')).toBeOnTheScreen();
});

it('asks before leaving with changes', async () => {
  await openForm();
  await pressButton('Increase: Visits per day');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

import { seedClient } from '@dev/data/seedClient';
import type { ClientSeed } from '@dev/data/seedTypes';
import { createSignedInPhone } from '@dev/testing/createSignedInPhone';
import { launchApp } from '@dev/testing/launchApp';
import { pressButton } from '@dev/testing/pressButton';
import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time';

async function openToday(...seeds: ClientSeed[]) {
  const phone = await createSignedInPhone();
  for (const seed of seeds) await seedClient(phone.scope, seed);
  await launchApp(phone);
  return phone;
}

it('shows the progress of a stay with the time of its last visit', async () => {
  await openToday({ stays: [{ visitsPerDay: 2, visits: [{ start: [0, 7, 40] }] }] });

  expect(await screen.findByText('1 of 2 · last 7:40 AM')).toBeOnTheScreen();
});

it('shows the next visit of a stay with none due today', async () => {
  await openToday({ stays: [{ dayOffsets: [0, 5], visitWeekdays: [3] }] });

  expect(await screen.findByText('Marie Roy · next visit tomorrow')).toBeOnTheScreen();
});

it('starts a new day at midnight', async () => {
  const { clock } = await openToday({ stays: [{ dayOffsets: [0, 5], visits: [{}] }] });
  await screen.findByText('Tuesday, January 12 · 1 of 1 visit done');

  clock.advanceTime(15 * HOUR_MS);

  expect(await screen.findByText('Wednesday, January 13 · 0 of 1 visit done')).toBeOnTheScreen();
});

it('warns once a visit has been in progress for four hours', async () => {
  const { clock } = await openToday({ stays: [{ visits: [{ status: 'in_progress' }] }] });
  await screen.findByText('In progress · 30 min');
  expect(screen.queryByText('Forgot to finish?')).toBeNull();

  clock.advanceTime(3.5 * HOUR_MS);

  expect(await screen.findByText('Forgot to finish?')).toBeOnTheScreen();
});

it('leads from the warning to the end time of the visit', async () => {
  await openToday({ stays: [{ visits: [{ status: 'in_progress', start: [0, 1, 0] }] }] });

  await pressButton('Set end time');

  expect(await screen.findByRole('button', { name: /^End time/ })).toBeOnTheScreen();
});

it('shows the unsent cards beyond the first two on request', async () => {
  await openToday({
    stays: [{ visits: [{ start: [0, 6, 0] }, { start: [0, 7, 0] }, { start: [0, 8, 0] }] }],
  });

  await pressButton('Show 1 more unsent card');

  expect(screen.getAllByText('Miso’s card isn’t sent yet')).toHaveLength(3);
});

it('offers the PDF of a stay that has just ended', async () => {
  await openToday({ stays: [{ dayOffsets: [-1, -1], visits: [{ start: [-1, 9, 0] }] }] });

  expect(await screen.findByRole('button', { name: 'Export PDF: Miso' })).toBeOnTheScreen();
});

it('leads from an empty day to a new stay for the only client', async () => {
  await openToday({});

  await pressButton('New stay');

  expect(await screen.findByRole('checkbox', { name: 'Miso' })).toBeChecked();
});

it('leads from an empty day to the list of several clients', async () => {
  await openToday({}, { ownerName: 'Tom Baker' });

  await pressButton('Choose a client');

  expect(await screen.findByText('Tom Baker')).toBeOnTheScreen();
});

it('omits an archived pet from the next visit', async () => {
  await openToday({ pets: [{ name: 'Miso' }, { name: 'Pixel', archivedAt: 1 }], stays: [{}] });

  expect(await screen.findByRole('button', { name: /^Start visit/ })).toHaveAccessibleName(
    'Start visit: Miso'
  );
});

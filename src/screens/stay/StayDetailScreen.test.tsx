import type { StaySeed, VisitSeed } from '@dev/data/seedTypes';
import { createPhoneWithStay } from '@dev/testing/createPhoneWithStay';
import { launchApp } from '@dev/testing/launchApp';
import { pressButton } from '@dev/testing/pressButton';
import { screen } from '@testing-library/react-native';

import { listClientStays } from '@/database/queries/stayQueries';

async function openStay(stay: StaySeed = {}) {
  const phone = await createPhoneWithStay(stay, { id: 'client', pets: [{ medications: [{}] }] });
  await launchApp(phone, { name: 'StayDetail', params: { stayId: phone.stayId } });
  return phone;
}

async function selectMenuItem(name: string) {
  await pressButton('More actions');
  await pressButton(name);
}

it('disables the PDF export and says why until a visit is finished', async () => {
  await openStay({ visits: [{ status: 'in_progress' }] });

  expect(await screen.findByRole('button', { name: 'Export PDF' })).toBeDisabled();
  expect(screen.getByText('Finish a visit to export the PDF.')).toBeOnTheScreen();
});

it.each<[string, VisitSeed]>([
  ['Card sent', { isCardSent: true }],
  ['Card not sent', {}],
  ['Needs attention', { needsAttention: true }],
  ['Medication not given', { medicationOutcome: 'not_given' }],
  ['Entered by the sitter', { timeSource: 'manual' }],
])('marks a visit with "%s"', async (expected, visit) => {
  await openStay({ visits: [visit] });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it.each([
  ['in_progress', 'Finish visit'],
  ['finished', 'Edit visit'],
] as const)('opens a visit that is %s on the screen with "%s"', async (status, name) => {
  await openStay({ visits: [{ status }] });

  await pressButton(/^Open visit/);

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('offers to extend an ended stay instead of starting a visit', async () => {
  await openStay({ dayOffsets: [-2, -1] });

  expect(await screen.findByRole('button', { name: 'Extend stay' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start visit' })).toBeNull();
});

it('offers to continue the visit in progress of an ended stay', async () => {
  await openStay({ dayOffsets: [-2, -1], visits: [{ status: 'in_progress', start: [-1, 23, 0] }] });

  expect(await screen.findByRole('button', { name: 'Continue visit' })).toBeOnTheScreen();
});

it('shows the new stay after a repeat', async () => {
  await openStay({ dayOffsets: [-2, 5] });

  await selectMenuItem('Repeat stay');
  await pressButton('Save stay');

  expect(await screen.findByText('Marie Roy · Jan 18 – 25')).toBeOnTheScreen();
});

it.each(['End stay', 'Delete stay'])('changes nothing when "%s" is cancelled', async (name) => {
  const { scope } = await openStay();

  await selectMenuItem(name);
  await pressButton('Cancel');

  expect(listClientStays(scope.database, 'client')).toMatchObject([{ stay: { endedAt: null } }]);
});

it('returns to Today after the stay is deleted', async () => {
  await openStay();

  await selectMenuItem('Delete stay');
  await pressButton('Delete');

  expect(await screen.findByText('Nothing planned this week')).toBeOnTheScreen();
});

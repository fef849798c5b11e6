import { seedClient } from '@dev/data/seedClient';
import type { ClientSeed } from '@dev/data/seedTypes';
import { createSignedInPhone, type SignedInPhone } from '@dev/testing/createSignedInPhone';
import { enterText } from '@dev/testing/enterText';
import { launchApp } from '@dev/testing/launchApp';
import { pressButton } from '@dev/testing/pressButton';
import { screen } from '@testing-library/react-native';

import { readClientProfile } from '@/services/client/clientService';

/** Edits the client of `seed`, or creates one. */
async function openForm(seed?: ClientSeed) {
  const phone = await createSignedInPhone();
  if (seed) await seedClient(phone.scope, { id: 'client', ...seed });
  await launchApp(phone, { name: 'ClientForm', params: { clientId: seed && 'client' } });
  return phone;
}

async function saveAndReadPets({ scope }: SignedInPhone) {
  await pressButton('Save client');
  await screen.findByRole('heading', { name: 'Today' });
  return readClientProfile(scope, 'client')?.pets;
}

it('shows a message at each blank required field', async () => {
  await openForm();

  await pressButton('Save client');

  const alerts = await screen.findAllByRole('alert');
  expect(alerts.map((alert) => alert.props.children)).toEqual([
    'Enter the owner’s name.',
    'Enter the number that receives the cards.',
    'Enter the pet’s name.',
  ]);
});

it('keeps the typed text when the save fails', async () => {
  const { device } = await openForm({});
  await enterText('Owner name', 'Marie Tremblay');
  device.setOutcomes({ storage: 'full' });

  await pressButton('Save client');

  await screen.findByText(/^Couldn’t save/);
  expect(screen.getByLabelText('Owner name')).toHaveDisplayValue('Marie Tremblay');
});

it('saves a new medication', async () => {
  const phone = await openForm({});

  await pressButton('Add a medication');
  await enterText('Medication', 'Insulin');
  await enterText('Dose', '2 units');

  expect(await saveAndReadPets(phone)).toMatchObject([
    { medications: [{ name: 'Insulin', dose: '2 units' }] },
  ]);
});

it('saves a pet photo', async () => {
  const phone = await openForm({});

  await pressButton('Pet photo');
  await pressButton('Choose from library');

  expect(await saveAndReadPets(phone)).toMatchObject([
    { photoUri: expect.stringMatching(/clients\/client\/.+\.jpg$/) },
  ]);
});

it('keeps each medication with its pet when an earlier pet is removed', async () => {
  const phone = await openForm({
    pets: [
      { medications: [{ name: 'Insulin' }, { name: 'Drops' }] },
      { name: 'Pixel', medications: [{ name: 'Gabapentin' }] },
    ],
  });

  await pressButton('Remove pet 1');

  expect(await saveAndReadPets(phone)).toMatchObject([
    { name: 'Pixel', medications: [{ name: 'Gabapentin' }] },
  ]);
});

it('restores an archived pet with its medications', async () => {
  const phone = await openForm({ pets: [{ archivedAt: 1, medications: [{}] }] });

  await pressButton('Restore Miso');

  expect(await saveAndReadPets(phone)).toMatchObject([
    { archivedAt: null, medications: [{ name: 'Insulin' }] },
  ]);
});

it('asks before removing a pet that was typed but not saved', async () => {
  await openForm();
  await enterText('Pet name', 'Miso');
  await pressButton('Add a pet');

  await pressButton('Remove pet 1');

  expect(await screen.findByText('Remove this pet?')).toBeOnTheScreen();
});

it.each([
  ['Add a pet', 'A client can have up to 12 pets.', { pets: Array(12).fill({}) }],
  [
    'Add a medication',
    'A pet can have up to 8 medications.',
    { pets: [{ medications: Array(8).fill({}) }] },
  ],
])('replaces "%s" with "%s" at the limit', async (name, message, seed) => {
  await openForm(seed);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name })).toBeNull();
});

it('keeps the client when its deletion is cancelled', async () => {
  const { scope } = await openForm({});

  await pressButton('Delete client');
  await pressButton('Cancel');

  expect(readClientProfile(scope, 'client')).not.toBeNull();
});

describe('leaving', () => {
  it('asks nothing without changes', async () => {
    await openForm({});
    await screen.findByLabelText('Owner name');

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('keeps the changes after "Keep editing"', async () => {
    await openForm();
    await enterText('Owner name', 'Marie');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Owner name')).toHaveDisplayValue('Marie');
  });

  it('goes back after "Discard"', async () => {
    await openForm();
    await enterText('Owner name', 'Marie');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Add your first client' })).toBeOnTheScreen();
  });
});

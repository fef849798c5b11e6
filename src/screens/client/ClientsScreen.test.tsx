import { seedClient } from '@dev/data/seedClient';
import type { ClientSeed } from '@dev/data/seedTypes';
import { createSignedInPhone } from '@dev/testing/createSignedInPhone';
import { launchApp } from '@dev/testing/launchApp';
import { pressButton } from '@dev/testing/pressButton';
import { screen, userEvent } from '@testing-library/react-native';

async function openClients(...seeds: ClientSeed[]) {
  const phone = await createSignedInPhone({ plan: 'free' });
  for (const seed of seeds) await seedClient(phone.scope, seed);
  await launchApp(phone, { name: 'Tabs', params: { screen: 'Clients' } });
}

async function listRowLabels() {
  const rows = await screen.findAllByRole('button', { name: /, Miso/ });
  return rows.map((row) => row.props.accessibilityLabel);
}

it('sorts owners ignoring case and accents', async () => {
  await openClients({ ownerName: 'Zoe' }, { ownerName: 'Émile' }, { ownerName: 'anna' });

  expect(await listRowLabels()).toEqual(['anna, Miso', 'Émile, Miso', 'Zoe, Miso']);
});

it('shows the badge only for an active stay', async () => {
  await openClients(
    { ownerName: 'Anna', stays: [{}] },
    { ownerName: 'Ben', stays: [{ dayOffsets: [1, 2] }, { endedAt: 1 }] }
  );

  expect(await listRowLabels()).toEqual(['Anna, Miso, Active stay', 'Ben, Miso']);
});

it('says when a search has no match', async () => {
  await openClients({});

  await userEvent.paste(await screen.findByRole('searchbox'), 'Rex');

  expect(await screen.findByText('No match')).toBeOnTheScreen();
});

it('opens the paywall instead of the form at the client limit', async () => {
  await openClients({});

  await pressButton('Add client');

  expect(await screen.findByText('Visitail Pro')).toBeOnTheScreen();
});

import { seedClient } from '@dev/data/seedClient';
import type { ClientSeed } from '@dev/data/seedTypes';
import { createSignedInPhone } from '@dev/testing/createSignedInPhone';
import { enterText } from '@dev/testing/enterText';
import { launchApp } from '@dev/testing/launchApp';
import { pressButton } from '@dev/testing/pressButton';
import { screen } from '@testing-library/react-native';

async function openClient(seed: ClientSeed = {}) {
  const phone = await createSignedInPhone();
  const { client } = await seedClient(phone.scope, seed);
  await launchApp(phone, { name: 'ClientDetail', params: { clientId: client.id } });
  return phone;
}

it.each([
  ['Call', 'sms', 'tel:+15145550134'],
  ['Message', 'sms', 'sms:+15145550134'],
  ['Message', 'whatsapp', 'https://wa.me/15145550134'],
] as const)('"%s" with channel %s opens %s', async (name, channel, url) => {
  const { device } = await openClient({ channel });

  await pressButton(name);

  expect(device.listEvents('url_opened')).toMatchObject([{ url }]);
});

it('shows the number when no app can call it', async () => {
  const { dependencies } = await openClient();
  jest.spyOn(dependencies.urlOpener, 'openUrl').mockRejectedValue(new Error('No handler for tel:'));

  await pressButton('Call');

  expect(
    await screen.findByText('No app on this phone could open +1 514 555 0134.')
  ).toBeOnTheScreen();
});

it('lists stays newest first, with the year of an older one', async () => {
  await openClient({
    stays: [{ dayOffsets: [-40, -38], visits: [{ start: [-40, 9, 0] }] }, { dayOffsets: [1, 3] }],
  });

  const rows = await screen.findAllByRole('button', { name: /^Open stay/ });

  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Open stay, Jan 13 – 15, Planned · 0 visits',
    'Open stay, Dec 3 – 5 · 2026, Ended · 1 visit',
  ]);
});

it('opens the form with the saved values on a second edit', async () => {
  await openClient();
  await pressButton('Edit client');
  await enterText('Owner name', 'Marie Tremblay');
  await pressButton('Save client');

  await pressButton('Edit client');

  expect(await screen.findByLabelText('Owner name')).toHaveDisplayValue('Marie Tremblay');
});

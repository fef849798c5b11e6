import { seedClient } from '@dev/data/seedClient';
import { createSignedInPhone, type SignedInPhone } from '@dev/testing/createSignedInPhone';
import { launchApp } from '@dev/testing/launchApp';
import { pressButton } from '@dev/testing/pressButton';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time';

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  await seedClient(phone.scope, { stays: [{}] });
  await launchApp(phone);
});

it('opens one log with one location read on a double tap', async () => {
  const button = await screen.findByRole('button', { name: /^Start visit/ });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('Rue Fabre, Montréal');
  expect(screen.getAllByText('Tasks', { includeHiddenElements: true })).toHaveLength(1);
  expect(phone.device.listEvents('location_read')).toHaveLength(1);
});

it('does not resume "Finding location…" after a restart', async () => {
  const requestPermission = jest
    .spyOn(phone.scope.locationProvider, 'requestPermission')
    .mockReturnValue(new Promise(() => {}));
  await pressButton(/^Start visit/);
  await screen.findByText('Finding location…');

  await launchApp(phone);
  await pressButton(/^Continue visit/);

  expect(await screen.findByText('Location unavailable')).toBeOnTheScreen();
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it('explains that the stay has ended meanwhile', async () => {
  const button = await screen.findByRole('button', { name: /^Start visit/ });
  phone.clock.advanceTime(24 * HOUR_MS);

  fireEvent.press(button);

  expect(await screen.findByText(/This stay has ended/)).toBeOnTheScreen();
});

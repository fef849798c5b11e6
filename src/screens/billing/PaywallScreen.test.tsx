import { seedClient } from '@dev/data/seedClient';
import { createErrorResponse } from '@dev/fakes/api/fakeServer';
import { createSignedInPhone, type SignedInPhone } from '@dev/testing/createSignedInPhone';
import { enterText } from '@dev/testing/enterText';
import { launchApp } from '@dev/testing/launchApp';
import { pressButton } from '@dev/testing/pressButton';
import { act, screen, userEvent } from '@testing-library/react-native';

import type { PaywallReason } from '@/navigation/routes';
import { purchaseProduct } from '@/services/billing/purchaseService';

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await createSignedInPhone({ plan: 'free' });
});

function openPaywall(reason: PaywallReason = 'settings') {
  return launchApp(phone, { name: 'Paywall', params: { reason } });
}

function findSuccessTitle() {
  return screen.findByRole('heading', { name: 'Welcome to Pro' });
}

it.each([
  ['client_limit', /Free covers one client/],
  ['journal', /one private link shows owners/],
] as const)('states the reason %s', async (reason, expectedText) => {
  await openPaywall(reason);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows the store’s prices on a retry after it was unavailable', async () => {
  phone.device.setOutcomes({ purchase: 'offline' });
  await openPaywall();
  await screen.findByText('The store isn’t available');

  phone.device.setOutcomes({ purchase: 'success' });
  await pressButton('Try again');

  expect(await screen.findByRole('radio', { name: /Yearly, \$39\.99/ })).toBeChecked();
});

it('buys the selected product', async () => {
  await openPaywall();

  await userEvent.press(await screen.findByRole('radio', { name: /Lifetime/ }));
  await pressButton('Continue with Lifetime');

  await findSuccessTitle();
  expect(phone.server.account.plan).toBe('pro_lifetime');
});

it('starts one purchase on a double tap', async () => {
  const purchase = jest
    .spyOn(phone.dependencies.billing, 'purchase')
    .mockReturnValue(new Promise(() => {}));
  await openPaywall();

  await pressButton('Continue with Yearly');
  await pressButton('Continue with Yearly');

  expect(purchase).toHaveBeenCalledTimes(1);
});

it('says that a cancelled purchase cost nothing', async () => {
  phone.device.setOutcomes({ purchase: 'cancelled' });
  await openPaywall();

  await pressButton('Continue with Yearly');

  expect(await screen.findByText('You haven’t been charged.')).toBeOnTheScreen();
});

it('completes a pending purchase when the store approves it', async () => {
  phone.device.setOutcomes({ purchase: 'pending' });
  await openPaywall();
  await pressButton('Continue with Yearly');
  await screen.findByText('Waiting for approval');

  await act(async () => phone.device.setOutcomes({ purchase: 'success' }));

  expect(await findSuccessTitle()).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await openPaywall();

  await pressButton('Restore purchases');

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

it('offers a yearly subscriber only the lifetime plan', async () => {
  await purchaseProduct(phone.scope, 'visitail.pro.yearly');

  await openPaywall();

  expect(await screen.findByRole('radio')).toHaveAccessibleName(/^Lifetime/);
});

it('returns to the filled client form that reached the limit', async () => {
  await seedClient(phone.scope, {});
  await launchApp(phone, { name: 'ClientForm', params: {} });
  await enterText('Owner name', 'Luis García');
  await enterText('Phone', '514 555 0134');
  await enterText('Pet name', 'Bruno');
  await pressButton('Save client');

  await pressButton('Continue with Yearly');
  await pressButton('Add your next client');

  expect(await screen.findByLabelText('Owner name')).toHaveDisplayValue('Luis García');
});

describe('while verification is delayed', () => {
  let verificationRoute: jest.SpyInstance;

  beforeEach(async () => {
    verificationRoute = jest
      .spyOn(phone.server.routes, 'POST /entitlements/verify')
      .mockReturnValue(createErrorResponse(503, 'store_unavailable'));
    await openPaywall();
    await pressButton('Continue with Yearly');
    await screen.findByText('Confirming your purchase');
  });

  it('offers no second purchase, even after a restart', async () => {
    await openPaywall();

    await screen.findByRole('radio', { name: /Yearly/ });
    expect(screen.queryByRole('button', { name: 'Continue with Yearly' })).not.toBeOnTheScreen();
  });

  it('completes on "Check again"', async () => {
    verificationRoute.mockRestore();

    await pressButton('Check again');

    expect(await findSuccessTitle()).toBeOnTheScreen();
  });
});

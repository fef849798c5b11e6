import type { Phone } from './support/Phone';
import { expect, test } from './support/fixtures';

const CLIENTS = [{ ownerName: 'Marie Roy' }];

async function pressAddClient(phone: Phone) {
  await phone.openTab('Clients');
  await phone.pressButton('Add client');
}

async function openPaywall(phone: Phone) {
  await phone.openTab('Settings');
  await phone.pressButton('Upgrade to Pro');
}

test('acceptance 2: "+" on the free plan with one client opens the paywall and creates no client', async ({
  phone,
}) => {
  await phone.signIn({ plan: 'free', clients: CLIENTS });

  await pressAddClient(phone);

  await expect(phone.getText('Free covers one client')).toBeVisible();
  await phone.pressButton('Back');
  await expect(phone.getText(/^1 client/)).toBeVisible();
});

test('a purchase continues to the client form that was blocked', async ({ phone, page }) => {
  await phone.signIn({ plan: 'free', clients: CLIENTS });
  await pressAddClient(phone);

  await phone.pressButton('Continue with Yearly');
  await phone.pressButton('Add your next client');

  await expect(page.getByRole('heading', { name: 'New client' })).toBeVisible();
  expect((await phone.saveServerAccount()).account.plan).toBe('pro_yearly');
});

test('a purchase whose verification was interrupted completes at the next launch', async ({
  phone,
  page,
}) => {
  await phone.signIn({ plan: 'free' });
  await openPaywall(phone);
  await page.route('**/entitlements/verify', (route) => route.abort());
  await phone.pressButton('Continue with Yearly');
  await expect(phone.getButton('Check again')).toBeVisible();
  await page.unrouteAll();

  await phone.launchApp();

  await phone.waitForEvent('transaction_finished');
  await phone.openTab('Settings');
  await expect(phone.getText(/^Renews on/)).toBeVisible();
});

test('a purchase is restored to a new account after the first one is deleted', async ({
  phone,
  page,
}) => {
  await phone.signIn({ plan: 'free' });
  await openPaywall(phone);
  await page.getByRole('radio', { name: 'Lifetime' }).click();
  await phone.pressButton('Continue with Lifetime');
  await phone.pressButton('Done');
  await phone.pressButton('Delete account');
  await phone.pressButton('Delete my account');
  await phone.pressButton('Delete everything');
  await expect(phone.getText('Your account has been deleted.')).toBeVisible();
  // With the store reachable, sign-in would restore the purchase before the button is pressed.
  await phone.setOutcomes({ purchase: 'offline' });
  const session = await phone.saveServerAccount({ businessName: 'Second account' });
  await page.evaluate((newSession) => window.automation.startSession(newSession, []), session);
  await openPaywall(phone);

  await phone.setOutcomes({ purchase: 'success' });
  await phone.pressButton('Restore purchases');
  await phone.pressButton('Done');

  await expect(phone.getText('Pro Lifetime')).toBeVisible();
});

test.describe('after Pro expires', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.signIn({
      plan: 'pro_yearly',
      clients: [...CLIENTS, { ownerName: 'Luis García', stays: [{ dayOffsets: [-1, 1] }] }],
    });
    await phone.openTab('Settings');
    await phone.saveServerAccount({ plan: 'pro_yearly', planExpiresAt: '2025-03-01T12:00:00Z' });
    await phone.launchApp();
    await phone.openTab('Settings');
    await expect(phone.getText('Ended on Mar 1, 2025')).toBeVisible();
  });

  test('adding a client opens the paywall', async ({ phone }) => {
    await pressAddClient(phone);

    await expect(phone.getButton('Continue with Yearly')).toBeVisible();
  });

  test('a visit to a second client still starts', async ({ phone }) => {
    await phone.openTab('Today');

    await phone.pressButton(/^Start visit/);

    await expect(phone.getButton('Finish visit')).toBeVisible();
  });
});

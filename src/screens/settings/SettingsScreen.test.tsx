import { createSignedInPhone, type SignedInPhone } from '@dev/testing/createSignedInPhone';
import { launchApp } from '@dev/testing/launchApp';
import { pressButton } from '@dev/testing/pressButton';
import { screen, userEvent } from '@testing-library/react-native';

import { getTheme } from '@/config/theme';
import { HOUR_MS } from '@/domain/time';
import { purchaseProduct } from '@/services/billing/purchaseService';
import { revokeAllJournals } from '@/services/journal/revocationService';

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await createSignedInPhone({ plan: 'free' });
});

function openSettings() {
  return launchApp(phone, { name: 'Tabs', params: { screen: 'Settings' } });
}

async function selectPreference(rowName: RegExp, optionName: string) {
  await pressButton(rowName);
  await userEvent.press(await screen.findByRole('radio', { name: optionName }));
}

it('keeps the chosen language after a restart', async () => {
  await openSettings();
  await selectPreference(/^App language/, 'Français');

  await openSettings();

  expect(await screen.findByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
});

it('applies the dark appearance', async () => {
  await openSettings();

  await selectPreference(/^Appearance/, 'Dark');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: getTheme('dark', 'pink').colors.text,
  });
});

it('opens the privacy page in the interface language', async () => {
  phone.dependencies.deviceLocale.getLanguageCodes = () => ['de', 'es'];
  await openSettings();

  await pressButton('Política de privacidad');

  expect(phone.device.listEvents('url_opened')).toMatchObject([
    { url: 'http://api.test/privacy?lang=es' },
  ]);
});

describe('with the yearly plan', () => {
  beforeEach(() => purchaseProduct(phone.scope, 'visitail.pro.yearly'));

  it('shows the end date of a cancelled subscription', async () => {
    phone.server.account.entitlement!.willRenew = false;
    // Otherwise the launch sends the receipt again, and the fake server resets `willRenew`.
    phone.device.setOutcomes({ purchase: 'offline' });

    await openSettings();

    expect(await screen.findByText('Ends on Jan 12, 2028')).toBeOnTheScreen();
  });

  it('keeps Pro offline until the plan expires', async () => {
    phone.device.setOutcomes({ network: 'offline' });
    await openSettings();
    await screen.findByText('Renews on Jan 12, 2028');

    phone.clock.advanceTime(365 * 24 * HOUR_MS);

    expect(await screen.findByText('Pro has expired')).toBeOnTheScreen();
  });

  it('opens the store’s subscription settings', async () => {
    await openSettings();

    await pressButton('Manage subscription');

    expect(phone.device.listEvents('subscription_settings_opened')).toHaveLength(1);
  });
});

describe('sign-out', () => {
  it('returns to sign-in after a confirmation', async () => {
    await openSettings();
    await pressButton('Sign out');
    await screen.findByText(/Your clients and visits stay on this phone/);

    await pressButton('Sign out');

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });

  it('warns about revocations that have not reached the server', async () => {
    phone.device.setOutcomes({ network: 'offline' });
    revokeAllJournals(phone.scope);
    await openSettings();

    await pressButton('Sign out');

    expect(await screen.findByText(/that you revoked still work/)).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  beforeEach(async () => {
    await launchApp(phone, { name: 'DeleteAccount' });
    await pressButton('Delete my account');
  });

  it('does nothing when the confirmation is cancelled', async () => {
    await pressButton('Cancel');

    expect(phone.accountServer.isDeleted).toBe(false);
  });

  it('explains that nothing was erased while offline', async () => {
    phone.device.setOutcomes({ network: 'offline' });

    await pressButton('Delete everything');

    expect(await screen.findByText('Nothing was erased from this phone')).toBeOnTheScreen();
  });
});

import { TEST_START_TIME } from '@dev/testing/createTestPhone';
import { createUnsharedPhone } from '@dev/testing/journalSetup';
import { launchApp } from '@dev/testing/launchApp';
import { pressButton } from '@dev/testing/pressButton';
import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time';
import { deleteClient } from '@/services/client/clientDeletionService';
import { shareJournal } from '@/services/journal/shareService';

async function createPhoneWithLink(...options: Parameters<typeof createUnsharedPhone>) {
  const phone = await createUnsharedPhone(...options);
  await shareJournal(phone.scope, phone.stayId);
  return phone;
}

it('shows the progress of a journal that is not up to date', async () => {
  const phone = await createPhoneWithLink();
  phone.device.setOutcomes({ network: 'offline' });

  await launchApp(phone);

  expect(await screen.findByRole('progressbar', { name: '0 of 2 photos uploaded' })).toBeVisible();
});

it('shows "Link still active" for a client deleted offline', async () => {
  const phone = await createPhoneWithLink();
  phone.device.setOutcomes({ network: 'offline' });
  await deleteClient(phone.scope, phone.client.id);

  await launchApp(phone);

  expect(await screen.findByText('Link still active')).toBeVisible();
});

it('leads to the stay whose upload has failed', async () => {
  await launchApp(await createPhoneWithLink({ visit: { hasMissingPhoto: true } }));

  await pressButton('Review');

  expect(await screen.findByText(/^1 photo is missing or damaged/)).toBeVisible();
});

it.each([
  { remainingHours: 24, willRenew: false, warningCount: 1 },
  { remainingHours: 24, willRenew: true, warningCount: 0 },
  { remainingHours: 96, willRenew: false, warningCount: 0 },
])(
  'shows $warningCount plan warning with $remainingHours h of Pro and willRenew=$willRenew',
  async ({ remainingHours, willRenew, warningCount }) => {
    const validUntil = new Date(TEST_START_TIME + remainingHours * HOUR_MS).toISOString();
    const entitlement = {
      productId: 'visitail.pro.yearly',
      purchaseRef: 'purchase-1',
      verifiedAt: new Date(TEST_START_TIME).toISOString(),
      validUntil,
      willRenew,
    } as const;
    const account = { plan: 'pro_yearly', planExpiresAt: validUntil, entitlement } as const;

    await launchApp(await createPhoneWithLink({ account }));
    await screen.findByRole('heading', { name: 'Today' });

    expect(screen.queryAllByText(/will stop updating before the stay ends/)).toHaveLength(
      warningCount
    );
  }
);

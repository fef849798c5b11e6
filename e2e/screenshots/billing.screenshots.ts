import { expect, test } from '../support/screenshotFixtures';
import { stubApiError } from '../support/stubApiError';

test('paywall', async ({ phone, page, t, saveScreenshot }) => {
  await phone.signIn({ plan: 'free' });
  await phone.openTab(t('settings.title'));
  await saveScreenshot('settings-free');

  await phone.setOutcomes({ purchase: 'offline' });
  await phone.pressButton(t('billing.plan.upgrade'));
  await saveScreenshot('billing-store-unavailable');

  await phone.setOutcomes({ purchase: 'cancelled', network: 'slow' });
  await phone.pressButton(t('common.retry'));
  await saveScreenshot('billing-loading');

  await phone.setOutcomes({ network: 'online' });
  await expect(phone.getButton(t('billing.products.yearly.purchase'))).toBeVisible();
  await saveScreenshot('billing-paywall');

  await page.getByRole('radio', { name: t('billing.products.yearly.name') }).click();
  await phone.pressButton(t('billing.products.yearly.purchase'));
  await saveScreenshot('billing-cancelled');

  await phone.pressButton(t('billing.restorePurchases'));
  await saveScreenshot('billing-nothing-to-restore');

  await phone.setOutcomes({ purchase: 'pending' });
  await phone.pressButton(t('billing.products.yearly.purchase'));
  await saveScreenshot('billing-pending');

  await phone.setOutcomes({ purchase: 'success' });
  await expect(phone.getText(t('billing.success.title'))).toBeVisible();
  await saveScreenshot('billing-success');
});

test('upgrade to lifetime', async ({ phone, t, saveScreenshot }) => {
  await phone.signIn({ plan: 'pro_yearly' });
  await phone.openTab(t('settings.title'));
  await phone.pressButton(t('billing.plan.switchToLifetime'));
  await saveScreenshot('billing-upgrade');

  await phone.pressButton(t('billing.products.lifetime.purchase'));
  await expect(phone.getText(t('billing.success.title'))).toBeVisible();
  await saveScreenshot('billing-upgrade-success');

  await phone.pressButton(t('billing.success.actions.settings'));
  await saveScreenshot('settings-lifetime');
});

test('expired plan and delayed verification', async ({ phone, t, saveScreenshot }) => {
  await phone.signIn({ plan: 'pro_yearly', planExpiresAt: '2026-09-28T12:00:00Z' });
  await phone.openTab(t('settings.title'));
  await saveScreenshot('settings-expired');

  await stubApiError(phone, '/entitlements/verify', 503, { code: 'store_unavailable' });
  await phone.pressButton(t('billing.plan.renew'));
  await phone.pressButton(t('billing.products.yearly.purchase'));
  await expect(phone.getButton(t('billing.checkAgain'))).toBeVisible();
  await saveScreenshot('billing-verification-delayed');

  await phone.pressButton(t('common.back'));
  await saveScreenshot('settings-verification-delayed');
});

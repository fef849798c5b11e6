import { API_URL } from '../support/addresses';
import { DEMO_LOGO_PATH } from '../support/demoFiles';
import { LONGEST_BUSINESS_NAME } from '../support/reportSeeds';
import { expect, test } from '../support/screenshotFixtures';
import { stubApiError } from '../support/stubApiError';

test('sign-in', async ({ phone, page, t, usesLongestContent, saveScreenshot }) => {
  await page.route(`${API_URL}/auth/code`, (route) => route.fulfill({ status: 204 }));
  await phone.launchApp();
  const emailField = page.getByLabel(t('account.signIn.email'));
  await expect(emailField).toBeVisible();
  await saveScreenshot('account-sign-in');

  await emailField.fill('marie@example');
  await phone.pressButton(t('account.signIn.sendCode'));
  await saveScreenshot('account-sign-in-invalid');

  await emailField.fill(
    usesLongestContent ? 'marie.charlotte.delafontaine@compagnons.example.com' : 'marie@example.com'
  );
  await phone.setOutcomes({ network: 'offline' });
  await phone.pressButton(t('account.signIn.sendCode'));
  await saveScreenshot('account-sign-in-offline');

  await phone.setOutcomes({ network: 'online' });
  await phone.pressButton(t('common.retry'));
  const codeField = page.getByLabel(t('account.code.label'));
  await codeField.fill('482');
  await saveScreenshot('account-code');

  await stubApiError(phone, '/auth/verify', 400, { code: 'invalid_code' });
  await codeField.fill('482913');
  await expect(phone.getText(t('account.code.invalid_code'))).toBeVisible();
  await saveScreenshot('account-code-wrong');

  await stubApiError(phone, '/auth/verify', 429, {
    code: 'too_many_attempts',
    retryAfterSeconds: 900,
  });
  await codeField.fill('482914');
  await expect(phone.getButton(t('common.retry'))).toBeVisible();
  await saveScreenshot('account-code-blocked');
});

test('expired session', async ({ phone, t, saveScreenshot }) => {
  await phone.signIn();
  await phone.openTab(t('settings.title'));
  await stubApiError(phone, '/auth/refresh', 401, { code: 'invalid_token' });
  await phone.launchApp();
  await expect(phone.getText(t('account.signIn.expired'))).toBeVisible();
  await saveScreenshot('account-sign-in-expired');
});

test('startup error', async ({ phone, page, t, saveScreenshot }) => {
  await page.addInitScript(() => {
    localStorage.setItem('session.sitterId', 'sitter-without-database');
    localStorage.setItem('session.token', 'token');
  });
  await phone.launchApp();
  await expect(phone.getText(t('account.startupError.title'))).toBeVisible();
  await saveScreenshot('account-startup-error');
});

test('onboarding and business profile', async ({
  phone,
  page,
  t,
  usesLongestContent,
  saveScreenshot,
}) => {
  await phone.signIn({ businessName: null, plan: 'free' });
  const nameField = page.getByLabel(t('account.profile.businessName'), { exact: true });
  await expect(nameField).toBeVisible();
  await saveScreenshot('account-onboarding');

  await phone.pressButton(t('common.continue'));
  await saveScreenshot('account-onboarding-invalid');

  await nameField.fill(usesLongestContent ? LONGEST_BUSINESS_NAME : 'Happy Tails Pet Care');
  await phone.pressButton(t('account.profile.addLogo'));
  await phone.pickFiles(t('photos.chooseFromLibrary'), [DEMO_LOGO_PATH]);
  await expect(phone.getButton(t('account.profile.changeLogo'))).toBeEnabled();
  await phone.pressButton(t('common.continue'));
  await phone.openTab(t('settings.title'));
  await phone.pressButton(new RegExp(`^${t('account.profile.title')},`));
  await page.getByRole('radio', { name: t('account.profile.accentColors.green') }).click();
  await saveScreenshot('account-profile');

  await page.mouse.wheel(0, 2000);
  await saveScreenshot('account-profile-sample');

  await phone.pressButton(t('account.profile.changeLogo'));
  await saveScreenshot('account-profile-logo');
});

test('settings and deletion', async ({ phone, page, t, usesLongestContent, saveScreenshot }) => {
  await phone.signIn({
    plan: 'pro_yearly',
    ...(usesLongestContent && { businessName: LONGEST_BUSINESS_NAME }),
  });
  await phone.openTab(t('settings.title'));
  await saveScreenshot('settings-yearly');

  await phone.pressButton(new RegExp(`^${t('settings.language')}`));
  await saveScreenshot('settings-language');
  await page.getByRole('radio', { name: t('settings.system') }).click();
  await expect(page.locator('[role=radio]')).toHaveCount(0);

  await phone.getButton(t('account.deletion.title')).hover();
  await saveScreenshot('settings-bottom');

  await phone.pressButton(t('settings.signOut.label'));
  await saveScreenshot('settings-sign-out');
  await phone.pressButton(t('common.cancel'));

  await phone.pressButton(t('account.deletion.title'));
  await saveScreenshot('account-deletion');

  await phone.setOutcomes({ network: 'offline' });
  await phone.pressButton(t('account.deletion.submit'));
  await saveScreenshot('account-deletion-confirm');
  await phone.pressButton(t('account.deletion.confirm'));
  await saveScreenshot('account-deletion-offline');

  await phone.setOutcomes({ network: 'online' });
  await phone.pressButton(t('account.deletion.submit'));
  await phone.pressButton(t('account.deletion.confirm'));
  await expect(phone.getText(t('account.signIn.deleted'))).toBeVisible();
  await saveScreenshot('account-deletion-done');
});

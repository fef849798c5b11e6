import { Phone } from './support/Phone';
import { API_URL } from './support/addresses';
import { DEMO_LOGO_PATH } from './support/demoFiles';
import { expect, test } from './support/fixtures';

const TEST_LOGIN_CODE = '123456';

async function requestCode(phone: Phone, email: string) {
  await phone.page.getByLabel('Email address').fill(email);
  await phone.pressButton('Email me a code');
}

async function enterCode({ page }: Phone, code: string) {
  await page.getByLabel('Sign-in code').fill(code);
}

async function waitForMailedCode({ page, email }: Phone): Promise<string> {
  const fetchMail = () => page.request.get(`${API_URL}/dev/mail`, { params: { to: email } });
  await expect.poll(async () => (await fetchMail()).status()).toBe(200);
  return (await (await fetchMail()).json()).code;
}

async function fetchServerAccount(phone: Phone) {
  return (await phone.saveServerAccount()).account;
}

test('a new sitter signs in with a mailed code and completes onboarding', async ({
  phone,
  page,
}) => {
  await phone.launchApp();
  await requestCode(phone, ` ${phone.email.toUpperCase()}`);
  await enterCode(phone, await waitForMailedCode(phone));

  await page.getByLabel('Business name', { exact: true }).fill('Pattes de velours');
  await page.getByRole('radio', { name: 'Blue' }).click();
  await phone.pressButton('Continue');

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await expect
    .poll(() => fetchServerAccount(phone))
    .toMatchObject({ businessName: 'Pattes de velours', accentColor: 'blue' });
});

test('the server refuses a code other than the mailed one', async ({ phone }) => {
  await phone.launchApp();
  await requestCode(phone, phone.email);
  const mailedCode = await waitForMailedCode(phone);

  await enterCode(phone, mailedCode === '000000' ? '111111' : '000000');

  await expect(phone.getText('That code isn’t right')).toBeVisible();
});

test('demo@example.com opens a Pro account with a logo', async ({ phone }) => {
  await phone.launchApp();
  await requestCode(phone, 'demo@example.com');
  await enterCode(phone, TEST_LOGIN_CODE);

  await phone.openTab('Settings');

  await expect(phone.getText('Pro Yearly')).toBeVisible();
  await expect(phone.getButton(/^Business profile,/).locator('img')).toHaveJSProperty(
    'naturalWidth',
    512
  );
});

test('new@example.com opens onboarding', async ({ phone }) => {
  await phone.launchApp();
  await requestCode(phone, 'new@example.com');

  await enterCode(phone, TEST_LOGIN_CODE);

  await expect(phone.getText('Make it yours')).toBeVisible();
});

test('a refused token returns to sign-in, after which the records are back', async ({
  phone,
  page,
}) => {
  await phone.signIn({ clients: [{ ownerName: 'Marie Roy' }] });
  await phone.openTab('Clients');
  await page.addInitScript(() => localStorage.setItem('session.token', 'expired-token'));

  await phone.launchApp();
  await expect(phone.getText('Your session has ended')).toBeVisible();
  await requestCode(phone, phone.email);
  await enterCode(phone, await waitForMailedCode(phone));

  await phone.openTab('Clients');
  await expect(phone.getText('Marie Roy')).toBeVisible();
});

test('a profile and logo saved offline reach a new phone', async ({ phone, page, browser }) => {
  await phone.signIn();
  await phone.openTab('Settings');
  await phone.setOutcomes({ network: 'offline' });
  await phone.pressButton(/^Business profile,/);
  await page.getByLabel('Business name', { exact: true }).fill('Pattes de velours');
  await phone.pressButton('Add a logo');
  await phone.pickFiles('Choose from library', [DEMO_LOGO_PATH]);
  await expect(phone.getButton('Change logo')).toBeEnabled();
  await phone.pressButton('Save');
  await expect(phone.getText('Saved here, syncs when online')).toBeVisible();

  await phone.setOutcomes({ network: 'online' });
  await expect(phone.getText('Edit name, logo and color')).toBeVisible();

  const newPhone = new Phone(await browser.newPage());
  await newPhone.launchApp();
  await requestCode(newPhone, phone.email);
  await enterCode(newPhone, await waitForMailedCode(phone));
  await newPhone.openTab('Settings');
  await expect(
    newPhone.getButton('Business profile, Pattes de velours').locator('img')
  ).toHaveJSProperty('naturalWidth', 512);
  await newPhone.page.close();
});

test('deleting the account removes it from the server and the phone', async ({ phone, page }) => {
  await phone.signIn({ clients: [{ pets: [{ photo: 'miso-1' }] }] });
  const { token, account } = await phone.saveServerAccount();
  const readStoredData = async () =>
    JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await phone.openTab('Settings');
  expect(await readStoredData()).toContain(`accounts/${account.id}`);

  await phone.pressButton('Delete account');
  await phone.pressButton('Delete my account');
  await phone.pressButton('Delete everything');

  await expect(phone.getText('Your account has been deleted.')).toBeVisible();
  await expect.poll(readStoredData).not.toContain(account.id);
  const response = await page.request.get(`${API_URL}/account`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  expect(await response.json()).toMatchObject({ code: 'account_not_found' });
});

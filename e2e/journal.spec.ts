import type { ClientSeed, StaySeed } from '@dev/data/seedTypes';
import type { Page } from '@playwright/test';

import { type Phone } from './support/Phone';
import { API_URL } from './support/addresses';
import { deleteClient } from './support/clientActions';
import { getDemoPhotoPath } from './support/demoFiles';
import { expect, test as baseTest } from './support/fixtures';
import { copyJournalLink, revokeJournal } from './support/journalActions';
import { endOpenStay, openStay } from './support/stayActions';

const UNAVAILABLE_HEADING = { name: 'This journal is no longer available' };
const STAY: StaySeed = {
  dayOffsets: [-2, 2],
  visits: [
    {
      start: [-1, 9, 0],
      tasks: ['fed'],
      note: 'Ate everything',
      photos: ['miso-1', 'miso-2'],
      isCardSent: true,
    },
  ],
};

const test = baseTest.extend<{ ownerPage: Page }>({
  // A desktop browser that shares no storage with the app.
  ownerPage: async ({ browser }, provideFixture) => {
    const page = await browser.newPage({ viewport: { width: 1280, height: 800 }, hasTouch: false });
    await provideFixture(page);
    await page.close();
  },
});

async function signInAndShare(phone: Phone, client: ClientSeed = {}) {
  await phone.signIn({ clients: [{ stays: [STAY], ...client }] });
  await openStay(phone);
  const url = await copyJournalLink(phone);
  await expect(phone.getText('In journal')).toBeVisible();
  return url;
}

async function logVisit(phone: Phone, note: string) {
  await phone.pressButton('Start visit');
  await phone.pickFiles('Camera', [getDemoPhotoPath('pixel-1')]);
  await phone.page.getByRole('textbox', { name: 'Note' }).fill(note);
  await phone.pressButton('Finish visit');
  await phone.waitForEvent('card_captured');
}

async function reloadUntilPhotoCount(page: Page, url: string, expectedCount: number) {
  await expect
    .poll(async () => {
      await page.goto(url);
      return page.getByRole('article').getByRole('img').count();
    })
    .toBe(expectedCount);
}

async function waitUntilUnavailable(page: Page, url: string) {
  await expect.poll(async () => (await page.goto(url))?.status()).toBe(410);
  await expect(page.getByRole('heading', UNAVAILABLE_HEADING)).toBeVisible();
}

test('acceptance 6: the journal of a Spanish client is in Spanish on an English phone', async ({
  phone,
  ownerPage,
}) => {
  await ownerPage.goto(await signInAndShare(phone, { lang: 'es' }));

  await expect(ownerPage.getByText('Diario de la estancia')).toBeVisible();
  await expect(ownerPage.getByRole('article')).toContainText('Comida');
});

test('acceptance 8: the link opens without sign-in and shows a new visit after a reload', async ({
  phone,
  ownerPage,
}) => {
  const url = await signInAndShare(phone);
  await ownerPage.goto(url);
  await expect(ownerPage.getByRole('article')).toContainText('Ate everything');

  await logVisit(phone, 'Slept in the sun');

  await reloadUntilPhotoCount(ownerPage, url, 3);
  await expect(ownerPage.getByRole('article')).toContainText([
    'Slept in the sun',
    'Ate everything',
  ]);
});

test('acceptance 9: the link is no longer available 73 hours after the stay @server-clock', async ({
  phone,
  ownerPage,
  request,
}) => {
  const setClockOffset = (offsetSeconds: number) =>
    request.post(`${API_URL}/dev/clock`, { data: { offsetSeconds }, failOnStatusCode: true });
  const url = await signInAndShare(phone);
  const scheduledExpiry = await phone.getText(/^Expires/).innerText();
  await endOpenStay(phone);
  await expect(phone.getText(/^Expires/)).not.toHaveText(scheduledExpiry);

  try {
    await setClockOffset(73 * 3600);
    await waitUntilUnavailable(ownerPage, url);
  } finally {
    await setClockOffset(0);
  }
});

test('acceptance 10: a visit logged offline reaches the journal on reconnect', async ({
  phone,
  ownerPage,
}) => {
  const url = await signInAndShare(phone);
  await phone.setOutcomes({ network: 'offline' });
  await logVisit(phone, 'Logged offline');
  await phone.pressButton('Close');
  await expect(phone.getText('Journal not up to date')).toBeVisible();

  await phone.setOutcomes({ network: 'online' });

  await expect(phone.getText('Journal not up to date')).toBeHidden();
  await reloadUntilPhotoCount(ownerPage, url, 3);
  await expect(ownerPage.getByRole('article').first()).toContainText('Logged offline');
});

test('acceptance 12: on the Free plan, Share journal is locked behind an upgrade prompt', async ({
  phone,
  page,
}) => {
  await phone.signIn({ plan: 'free', clients: [{ stays: [STAY] }] });
  await openStay(phone);
  await expect(phone.getText(/^Upgrade to Pro/)).toBeVisible();

  await phone.pressButton('Share journal');

  await expect(page.getByRole('heading', { name: 'Visitail Pro' })).toBeVisible();
});

test('"Revoke journal" closes the link', async ({ phone, ownerPage }) => {
  const url = await signInAndShare(phone);

  await revokeJournal(phone);

  await waitUntilUnavailable(ownerPage, url);
});

test('a journal shared again after a revocation has all its photos', async ({
  phone,
  ownerPage,
}) => {
  await signInAndShare(phone);
  await revokeJournal(phone);

  const url = await copyJournalLink(phone);

  await reloadUntilPhotoCount(ownerPage, url, 2);
});

test('"Revoke all journals" closes the link', async ({ phone, ownerPage }) => {
  const url = await signInAndShare(phone);
  await phone.pressButton('Back');
  await phone.openTab('Settings');

  await phone.pressButton('Revoke all journals');
  await phone.pressButton('Revoke all');

  await expect(phone.getText('All journals revoked')).toBeVisible();
  await waitUntilUnavailable(ownerPage, url);
});

test('deleting a client offline closes the link on reconnect', async ({ phone, ownerPage }) => {
  const url = await signInAndShare(phone);
  await phone.setOutcomes({ network: 'offline' });
  await phone.pressButton('Back');
  await deleteClient(phone, 'Marie Roy');
  await phone.openTab('Today');
  await expect(phone.getText('Link still active')).toBeVisible();

  await phone.setOutcomes({ network: 'online' });

  await expect(phone.getText('Link still active')).toBeHidden();
  await waitUntilUnavailable(ownerPage, url);
});

test('the stay shows when the owner opened the journal', async ({ phone, ownerPage }) => {
  const url = await signInAndShare(phone);
  await expect(phone.getText('Not opened yet')).toBeVisible();

  await ownerPage.goto(url);

  await expect(phone.getText(/^Opened .*\d:\d\d\s[AP]M$/)).toBeVisible();
});

test('a new business name reaches the page', async ({ phone, request }) => {
  const url = await signInAndShare(phone);
  await phone.pressButton('Back');
  await phone.openTab('Settings');

  await phone.pressButton(/^Business profile,/);
  await phone.page.getByLabel('Business name', { exact: true }).fill('Pattes de velours');
  await phone.pressButton('Save');

  await expect.poll(async () => (await request.get(url)).text()).toContain('Pattes de velours');
});

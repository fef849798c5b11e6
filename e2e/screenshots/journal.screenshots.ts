import type { StaySeed, VisitSeed } from '@dev/data/seedTypes';
import type { TFunction } from 'i18next';

import { getClientSeeds } from './clientSeeds';
import type { Phone } from '../support/Phone';
import { API_URL } from '../support/addresses';
import { copyJournalLink, revokeJournal } from '../support/journalActions';
import { expect, test as baseTest } from '../support/screenshotFixtures';
import { openStay } from '../support/stayActions';
import { stubApiError } from '../support/stubApiError';

import { HOUR_MS } from '@/domain/time';

type SignInAndOpenStay = (
  account?: Parameters<Phone['signIn']>[0],
  stay?: StaySeed
) => Promise<void>;

const VISIT: VisitSeed = {
  start: [-1, 18, 58],
  tasks: ['fed', 'water', 'play'],
  note: 'Miso met me at the door and finished every bite.',
  photos: ['miso-1', 'pixel-1', 'miso-2'],
  isCardSent: true,
};

const test = baseTest.extend<{ signInAndOpenStay: SignInAndOpenStay }>({
  signInAndOpenStay: ({ phone, t, usesLongestContent }, provideFixture) =>
    provideFixture(async (account, stay) => {
      const [client] = getClientSeeds(usesLongestContent);
      const stays: StaySeed[] = [{ dayOffsets: [-2, 5], visits: [VISIT], ...stay }];
      await phone.signIn({ ...account, clients: [{ ...client, stays }] });
      await phone.openTab(t('clients.title'));
      await phone.pressButton(/^Marie Roy/);
      await phone.pressButton(new RegExp(`^${t('stays.openStay')}`));
      await expect(phone.getButton(t('stays.exportPdf'))).toBeVisible();
    }),
});

function getYearlyPlan(remainingMs: number) {
  const planExpiresAt = new Date(Date.now() + remainingMs).toISOString();
  return { plan: 'pro_yearly', planExpiresAt } as const;
}

async function shareJournal(phone: Phone, t: TFunction): Promise<void> {
  await copyJournalLink(phone, t);
  await expect(phone.getText(t('journal.shareSheet.copied'))).toBeHidden();
}

test('sharing and revoking', async ({ phone, page, t, signInAndOpenStay, saveScreenshot }) => {
  await signInAndOpenStay();
  await saveScreenshot('sharing-not-shared');

  await phone.setOutcomes({ network: 'slow' });
  await phone.pressButton(t('journal.share'));
  await saveScreenshot('sharing-in-progress');
  await phone.setOutcomes({ network: 'online' });
  await expect(phone.getButton(t('journal.shareSheet.copy'))).toBeVisible();
  await saveScreenshot('sharing-sheet');

  await phone.pressButton(t('common.shareWithApp'));
  await phone.pressButton('Return to Visitail');
  const url = (await phone.waitForEvent('text_shared')).text.split(' ').at(-1);
  await page.request.post(`${url}/views`, { failOnStatusCode: true });
  await expect(phone.getText(t('journal.notOpened'))).toBeHidden();
  await expect(phone.getText(t('journal.visitStates.uploaded'))).toBeVisible();
  await saveScreenshot('sharing-live');

  await phone.pressButton(t('journal.revoke'));
  await saveScreenshot('sharing-revoke-dialog');
  await phone.pressButton(t('common.cancel'));

  await phone.setOutcomes({ network: 'offline' });
  await revokeJournal(phone, t);
  await saveScreenshot('sharing-revocation-pending');

  await phone.setOutcomes({ network: 'online' });
  await expect(phone.getText(t('journal.states.revoked.title'))).toBeVisible();
  await saveScreenshot('sharing-revoked');

  await page.route(`${API_URL}/stays/*/link`, (route) => route.abort());
  await phone.pressButton(t('journal.share'));
  await expect(phone.getText(t('journal.states.unconfirmed.title'))).toBeVisible();
  await saveScreenshot('sharing-unconfirmed');
});

test('pending uploads', async ({ phone, page, t, signInAndOpenStay, saveScreenshot }) => {
  await signInAndOpenStay();
  await page.route(`${API_URL}/photos/*`, (route) => route.abort());
  await page.route(`${API_URL}/photos/*`, (route) => route.continue(), { times: 1 });
  await shareJournal(phone, t);
  await expect(phone.getButton(t('journal.retryNow'))).toBeVisible();
  await saveScreenshot('sync-waiting');

  await phone.launchApp();
  await expect(phone.getButton(t('journal.retryNow'))).toBeVisible();
  await saveScreenshot('sync-today-waiting');

  // The request stays in flight.
  await page.route(`${API_URL}/photos/*`, () => {});
  await phone.launchApp();
  await openStay(phone, 'Miso', t);
  await expect(phone.getText(t('journal.sync.uploading'))).toBeVisible();
  await saveScreenshot('sync-uploading');
});

test('failures', async ({ phone, t, signInAndOpenStay, saveScreenshot }) => {
  await signInAndOpenStay({}, { visits: [{ ...VISIT, hasMissingPhoto: true }] });
  await shareJournal(phone, t);
  await expect(phone.getText(t('journal.sync.failedPhotos', { count: 1 }))).toBeVisible();
  await saveScreenshot('sync-failed');

  await stubApiError(phone, '/stays/*/snapshot', 409, {
    code: 'stale_revision',
    currentRevision: 9,
  });
  await phone.pressButton(t('common.retry'));
  await expect(phone.getText(t('journal.sync.conflict'))).toBeVisible();
  await saveScreenshot('sync-conflict');

  await phone.pressButton(t('journal.replaceDialog.open'));
  await saveScreenshot('sync-conflict-dialog');

  await phone.launchApp();
  await expect(phone.getButton(t('journal.notices.review'))).toBeVisible();
  await saveScreenshot('sync-today-conflict');
});

test('the end of Pro', async ({ phone, page, t, signInAndOpenStay, saveScreenshot }) => {
  await signInAndOpenStay(getYearlyPlan(24 * HOUR_MS));
  await shareJournal(phone, t);
  await page.route(/\/(account|auth\/refresh)$/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace('"willRenew":true', '"willRenew":false');
    await route.fulfill({ response, body });
  });
  await phone.launchApp();
  await expect(phone.getButton(t('billing.manageSubscription'))).toBeVisible();
  await saveScreenshot('sync-today-plan-ending');

  await phone.saveServerAccount(getYearlyPlan(-HOUR_MS));
  await phone.launchApp();
  await expect(phone.getButton(t('journal.renewPro'))).toBeVisible();
  await saveScreenshot('sync-today-paused');

  await openStay(phone, 'Miso', t);
  await saveScreenshot('sync-paused');

  await phone.pressButton(t('common.back'));
  await phone.setOutcomes({ network: 'offline' });
  await phone.openTab(t('settings.title'));
  await phone.pressButton(t('journal.revokeAll.label'));
  await saveScreenshot('sharing-revoke-all-dialog');

  await phone.pressButton(t('journal.revokeAll.confirm'));
  await phone.openTab(t('today.title'));
  await expect(phone.getText(t('journal.revokeAll.pending'))).toBeHidden();
  await saveScreenshot('sync-today-revocation-pending');
});

test('the Free plan', async ({ signInAndOpenStay, saveScreenshot }) => {
  await signInAndOpenStay({ plan: 'free' });
  await saveScreenshot('sharing-locked');
});

test('an expired plan', async ({ signInAndOpenStay, saveScreenshot }) => {
  await signInAndOpenStay(getYearlyPlan(-HOUR_MS));
  await saveScreenshot('sharing-pro-expired');
});

test('an old stay', async ({ signInAndOpenStay, saveScreenshot }) => {
  await signInAndOpenStay({}, { dayOffsets: [-9, -6], visits: [{ ...VISIT, start: [-7, 9, 0] }] });
  await saveScreenshot('sharing-closed');
});

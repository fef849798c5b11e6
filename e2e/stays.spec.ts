import type { StaySeed, VisitSeed } from '@dev/data/seedTypes';

import type { Phone } from './support/Phone';
import { expect, test } from './support/fixtures';
import { endOpenStay, openStay } from './support/stayActions';

const YESTERDAY_VISIT: VisitSeed = { start: [-1, 9, 0], isCardSent: true };

async function signInAndOpenStay(phone: Phone, stay: StaySeed) {
  await phone.signIn({ clients: [{ stays: [stay] }] });
  await openStay(phone);
}

test('ending a stay replaces its next visit on Today with its PDF', async ({ phone, page }) => {
  await signInAndOpenStay(phone, { dayOffsets: [-1, 5], visits: [YESTERDAY_VISIT] });

  await endOpenStay(phone);
  await phone.pressButton('Back');

  await expect(phone.getButton('Export PDF: Miso')).toBeVisible();
  await expect(phone.getButton('Start visit: Miso')).toBeHidden();
});

test('extending an ended stay allows visits again', async ({ phone }) => {
  await signInAndOpenStay(phone, {
    dayOffsets: [-1, 5],
    endedAt: Date.now(),
    visits: [YESTERDAY_VISIT],
  });

  await phone.pressButton('Extend stay');
  await phone.pressButton('Save stay');
  await phone.pressButton('Start visit');

  await expect(phone.getButton('Finish visit')).toBeVisible();
});

test('a long timeline scrolls to its first visit without rendering them all', async ({
  phone,
  page,
}) => {
  const visits = Array.from({ length: 60 }, (_, index): VisitSeed => ({
    start: [index - 60, 9, 0],
    note: `Visit number ${index + 1}.`,
    isCardSent: true,
  }));
  await signInAndOpenStay(phone, { dayOffsets: [-60, 5], visits });
  await phone.getText('Visit number 60.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(phone.getText('Visit number 1.')).toBeInViewport({ timeout: 500 });
  }).toPass();

  expect(await phone.getButton(/^Open visit/).count()).toBeLessThan(30);
});

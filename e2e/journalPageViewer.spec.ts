import AxeBuilder from '@axe-core/playwright';
import { readFile } from 'node:fs/promises';

import { expect, test } from './support/journalFixtures';
import { buildVisits } from './support/journalVisits';

test.beforeEach(async ({ page, publisher }) => {
  await page.goto(await publisher.shareJournal({ visits: buildVisits(1, 3) }));
  await page.getByRole('link', { name: 'Photo 2 of 3' }).click();
});

test('the viewer opens on the tapped photo', async ({ page }) => {
  await expect(page.getByRole('dialog').getByAltText('Photo 2 of 3')).toBeInViewport({ ratio: 1 });
});

for (const [key, expectedLabel] of [
  ['ArrowRight', 'Photo 3 of 3'],
  ['ArrowLeft', 'Photo 1 of 3'],
] as const) {
  test(`${key} shows ${expectedLabel}`, async ({ page }) => {
    await page.keyboard.press(key);

    await expect(page.getByRole('dialog').getByAltText(expectedLabel)).toBeInViewport({ ratio: 1 });
  });
}

test('a swipe shows the next photo', async ({ context, page }) => {
  const session = await context.newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 350, y: 400 }],
  });
  for (const x of [300, 200, 100, 40]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y: 400 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByText('Photo 3 of 3')).toBeVisible();
});

test('"Next photo" is disabled on the last photo', async ({ page }) => {
  await page.getByRole('button', { name: 'Next photo' }).click();

  await expect(page.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

test('Escape closes the viewer and returns the focus to the photo', async ({ page }) => {
  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('link', { name: 'Photo 2 of 3' })).toBeFocused();
});

test('"Download photo" saves the photo that is shown', async ({ page }) => {
  const slide = page.getByRole('dialog').getByAltText('Photo 2 of 3');
  const expectedResponse = await page.request.get((await slide.getAttribute('src'))!);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Download photo' }).click(),
  ]);

  expect(await readFile(await download.path())).toEqual(await expectedResponse.body());
});

test('the viewer has no axe violation', async ({ page }) => {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

import AxeBuilder from '@axe-core/playwright';

import { API_URL } from './support/addresses';
import {
  emulateSlowNetwork,
  expect,
  listPerformanceEntries,
  test,
} from './support/journalFixtures';
import {
  buildPhotos,
  buildVisit,
  buildVisits,
  buildVisitWithEveryField,
} from './support/journalVisits';

import { ACCENT_PALETTES } from '@/config/theme/accents';
import { ACCENT_COLORS } from '@/domain/types';

test('earlier visits load as the reader scrolls', async ({ page, publisher }) => {
  await page.goto(await publisher.shareJournal({ visits: buildVisits(13, 1) }));
  await expect(page.getByRole('article')).toHaveCount(3);

  await expect(async () => {
    await page.keyboard.press('End');
    expect(await page.getByRole('article').count()).toBe(13);
  }).toPass();

  await expect(page.getByText('This is where the stay began')).toBeVisible();
});

test('a day that spans two pages has one heading', async ({ page, publisher }) => {
  await page.goto(await publisher.shareJournal({ visits: buildVisits(4, 1) }));

  await page.keyboard.press('End');

  await expect(page.getByText('Note of visit 1.')).toBeVisible();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Sunday, January 11',
    'Saturday, January 10',
  ]);
});

test('the page loads without a layout shift on a slow network', async ({ page, publisher }) => {
  const url = await publisher.shareJournal({
    visits: [...buildVisits(2, 3), buildVisitWithEveryField(2)],
  });
  await emulateSlowNetwork(page);

  await page.goto(url, { waitUntil: 'networkidle' });

  expect(await listPerformanceEntries(page, 'layout-shift')).toEqual([]);
});

test('unbroken text does not widen a 320 px screen', async ({ page, publisher }) => {
  const visits = [buildVisit(0, { note: 'W'.repeat(500), placeLabel: 'W'.repeat(100) })];
  const url = await publisher.shareJournal({ title: 'W'.repeat(40), visits });
  await publisher.updateBranding('pink', 'W'.repeat(60));
  await page.setViewportSize({ width: 320, height: 568 });

  await page.goto(url);

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in ${colorScheme} mode`, () => {
    test.use({ colorScheme });

    for (const accentColor of ACCENT_COLORS) {
      test(`the ${accentColor} page has no axe violation`, async ({ page, publisher }) => {
        const url = await publisher.shareJournal({});
        await publisher.uploadSnapshot({ visits: [buildVisitWithEveryField(0)] });
        await publisher.updateBranding(accentColor);

        await page.goto(url);

        expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
      });
    }

    test('the accent colors equal those of the app', async ({ page, publisher }) => {
      await page.goto(await publisher.shareJournal({}));

      const pageColors = await page.locator('html').evaluate(
        (root, accentColors) =>
          accentColors.map((accentColor) => {
            root.dataset.accent = accentColor;
            return getComputedStyle(root).getPropertyValue('--accent-text').toUpperCase();
          }),
        ACCENT_COLORS
      );

      expect(pageColors).toEqual(
        ACCENT_COLORS.map((accentColor) => ACCENT_PALETTES[accentColor][colorScheme].accentText)
      );
    });

    test('the "no longer available" page has no axe violation', async ({ page }) => {
      await page.goto(`${API_URL}/j/unknown`);

      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    });
  });
}

test('a page with photos and earlier visits has no axe violation', async ({ page, publisher }) => {
  await page.goto(await publisher.shareJournal({ visits: buildVisits(4, 2) }));

  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

test.describe('time zone', () => {
  test('is not mentioned to a reader in the same zone', async ({ page, publisher }) => {
    await page.goto(await publisher.shareJournal({ visits: buildVisits(1, 0) }));

    await expect(page.getByText('Sitter’s time UTC−5')).toBeHidden();
  });

  test.describe(() => {
    test.use({ timezoneId: 'Europe/Madrid' });

    test('is stated to a reader in another zone', async ({ page, publisher }) => {
      await page.goto(await publisher.shareJournal({ visits: buildVisits(1, 0) }));

      await expect(page.getByText('Sitter’s time UTC−5')).toBeVisible();
    });
  });
});

test.describe('Content-Security-Policy', () => {
  test('permits everything that the page and its viewer use', async ({ page, publisher }) => {
    const messages: string[] = [];
    page.on('console', (message) => messages.push(message.text()));

    await page.goto(await publisher.shareJournal({ visits: buildVisits(5, 1) }));
    await page.keyboard.press('End');
    await page.getByRole('link', { name: 'Photo 1 of 1' }).nth(4).click();

    await expect(page.getByRole('dialog')).toBeVisible();
    expect(messages).toEqual([]);
  });

  test('blocks an inline script', async ({ page, publisher }) => {
    await page.goto(await publisher.shareJournal({}));

    await page.evaluate(() => {
      const script = document.createElement('script');
      script.textContent = 'document.title = "Injected"';
      document.body.append(script);
    });

    await expect(page).toHaveTitle('Happy Tails Pet Care');
  });
});

test('the page contacts only its own origin', async ({ page, publisher }) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await page.goto(await publisher.shareJournal({ visits: buildVisits(1, 1) }), {
    waitUntil: 'networkidle',
  });

  expect([...origins]).toEqual([API_URL]);
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a link leads to the earlier visits', async ({ page, publisher }) => {
    await page.goto(await publisher.shareJournal({ visits: buildVisits(5, 0) }));

    await page.getByRole('link', { name: 'Earlier visits' }).click();

    await expect(page.getByRole('article')).toContainText(['Note of visit 2.', 'Note of visit 1.']);
  });

  test('a photo opens at full size', async ({ page, publisher }) => {
    await page.goto(
      await publisher.shareJournal({ visits: [buildVisit(0, { photos: buildPhotos(1) })] })
    );

    await page.getByRole('link', { name: 'Photo 1 of 1' }).click();

    await expect(page).toHaveTitle(/^full\.jpg \(\d+×\d+\)$/);
  });

  test('the time zone is always stated', async ({ page, publisher }) => {
    await page.goto(await publisher.shareJournal({ visits: buildVisits(1, 0) }));

    await expect(page.getByText('Sitter’s time UTC−5')).toBeVisible();
  });
});

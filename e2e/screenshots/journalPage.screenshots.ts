import { mergeTests } from '@playwright/test';

import { DEMO_LOGO } from '../support/demoFiles';
import { test as journalTest } from '../support/journalFixtures';
import { buildPhotos, buildVisit, buildVisitWithEveryField } from '../support/journalVisits';
import { LONGEST_BUSINESS_NAME } from '../support/reportSeeds';
import { test as screenshotTest } from '../support/screenshotFixtures';

import type { Snapshot, SnapshotVisit } from '@/api/generated';
import { ACCENT_COLORS } from '@/domain/types';

const LONGEST_TITLE = 'Monsieur Moustache de la Tour, Miso, Pixel et Nougat';

const test = mergeTests(journalTest, screenshotTest).extend<{
  lang: 'en' | 'fr';
  shareJournal: (content: Partial<Snapshot>) => Promise<string>;
}>({
  lang: ({ usesLongestContent }, provideFixture) =>
    provideFixture(usesLongestContent ? 'fr' : 'en'),
  shareJournal: ({ lang, publisher, usesLongestContent }, provideFixture) =>
    provideFixture(async (content) => {
      if (!usesLongestContent) return publisher.shareJournal(content);
      const url = await publisher.shareJournal({ lang, title: LONGEST_TITLE, ...content });
      await publisher.updateBranding('pink', LONGEST_BUSINESS_NAME);
      return url;
    }),
});

function buildVisitsWithPhotos(photoCounts: number[], lang: 'en' | 'fr'): SnapshotVisit[] {
  return photoCounts.map((count, index) => buildVisit(index, { photos: buildPhotos(count) }, lang));
}

test('journal with a logo', async ({ lang, page, publisher, saveScreenshot, shareJournal }) => {
  const url = await shareJournal({ visits: buildVisitsWithPhotos([1, 2, 3], lang) });
  await publisher.uploadLogo(DEMO_LOGO);
  await page.goto(url);
  await saveScreenshot('journal-page');

  await page.getByRole('link', { name: /^Photo 2 \w+ 3$/ }).click();
  await saveScreenshot('journal-page-viewer');
});

test('journal before the first visit', async ({ page, saveScreenshot, shareJournal }) => {
  await page.goto(await shareJournal({}));
  await saveScreenshot('journal-page-no-visits');
});

test('journal during a visit, read from another time zone', async ({
  lang,
  page,
  publisher,
  saveScreenshot,
  shareJournal,
}) => {
  const visit = buildVisit(1, { photos: buildPhotos(1), utcOffsetMinutes: 60 }, lang);
  const url = await shareJournal({ visits: [visit] });
  const photos = [...visit.photos, ...buildPhotos(2)];
  await publisher.uploadSnapshot({
    visits: [
      buildVisit(0, {}, lang),
      {
        ...visit,
        status: 'in_progress',
        timeRangeLabel: visit.startTimeLabel,
        durationLabel: null,
        note: '',
        photos,
      },
    ],
  });
  await page.goto(url);
  await saveScreenshot('journal-page-in-progress');
  await page.getByRole('article').first().scrollIntoViewIfNeeded();
  await saveScreenshot('journal-page-uploading');
});

test('journal of an ended stay', async ({ lang, page, saveScreenshot, shareJournal }) => {
  await page.goto(
    await shareJournal({
      endedAt: new Date().toISOString(),
      visits: buildVisitsWithPhotos([1], lang),
    })
  );
  await saveScreenshot('journal-page-ended');
});

test('journal that is no longer updated', async ({
  lang,
  page,
  publisher,
  saveScreenshot,
  shareJournal,
}) => {
  const url = await shareJournal({ visits: buildVisitsWithPhotos([2], lang) });
  await publisher.endProPlan();
  await page.goto(url);
  await saveScreenshot('journal-page-no-longer-updated');
});

test('journal that is no longer available', async ({
  page,
  publisher,
  saveScreenshot,
  shareJournal,
}) => {
  const url = await shareJournal({});
  await publisher.revokeLink();
  await page.goto(url);
  await saveScreenshot('journal-page-unavailable');
});

test('journal entry with every field', async ({ page, saveScreenshot, shareJournal }) => {
  await page.goto(await shareJournal({ lang: 'fr', visits: [buildVisitWithEveryField(0)] }));
  await saveScreenshot('journal-page-attention');
  await page.getByRole('contentinfo').scrollIntoViewIfNeeded();
  await saveScreenshot('journal-page-medication');
});

test('journal on a desktop', async ({ lang, page, saveScreenshot, shareJournal }) => {
  await page.setViewportSize({ width: 1366, height: 860 });
  await page.goto(await shareJournal({ visits: buildVisitsWithPhotos([1, 2, 3], lang) }));
  await saveScreenshot('journal-page-desktop');
});

for (const [index, accentColor] of ACCENT_COLORS.entries()) {
  const photoCount = index + 1;

  test(`${accentColor} journal with ${photoCount} photos`, async ({
    lang,
    page,
    publisher,
    saveScreenshot,
    shareJournal,
  }) => {
    const url = await shareJournal({ visits: buildVisitsWithPhotos([photoCount], lang) });
    await publisher.updateBranding(accentColor);
    await page.goto(url);
    await saveScreenshot(`journal-page-${accentColor}`);
  });
}

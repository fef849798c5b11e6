import { expect, test } from './support/journalFixtures';
import { buildVisit, buildVisits } from './support/journalVisits';

const UPDATE_DEADLINE_MS = 30_000;

test.beforeEach(({ page }) => page.clock.install());

test('the first visit replaces the empty state without a reload', async ({ page, publisher }) => {
  await page.goto(await publisher.shareJournal({}));
  const documentHandle = await page.evaluateHandle(() => document);

  await publisher.uploadSnapshot({ visits: buildVisits(1, 0) });
  await page.clock.fastForward(UPDATE_DEADLINE_MS);

  await expect(page.getByText('The first visit will appear here')).toBeHidden();
  expect(await documentHandle.evaluate(({ body }) => body.innerText)).toContain('Note of visit 1.');
});

test.describe('a new visit while the reader is further down', () => {
  const visits = buildVisits(12, 0);

  test.beforeEach(async ({ page, publisher }) => {
    await page.goto(await publisher.shareJournal({ visits }));
    await page.getByText('Note of visit 8.').evaluate((note) => note.scrollIntoView());
    await publisher.uploadSnapshot({
      visits: [...visits, buildVisit(12, { note: 'Newest note.' })],
    });
  });

  test('does not move what they are reading', async ({ page }) => {
    const expectedBox = await page.getByText('Note of visit 7.').boundingBox();

    await page.clock.fastForward(UPDATE_DEADLINE_MS);

    await expect(page.getByText('Newest note.')).toBeAttached();
    const actualBox = await page.getByText('Note of visit 7.').boundingBox();
    expect(Math.abs(actualBox!.y - expectedBox!.y)).toBeLessThan(1);
  });

  test('offers a button that scrolls to it', async ({ page }) => {
    await page.clock.fastForward(UPDATE_DEADLINE_MS);

    await page.getByRole('button', { name: 'New visit' }).click();

    await expect(page.getByText('Newest note.')).toBeInViewport();
  });
});

test('an uploaded photo replaces its placeholder', async ({ page, publisher }) => {
  const url = await publisher.shareJournal({});
  await publisher.uploadSnapshot({ visits: buildVisits(1, 1) });
  await page.goto(url);
  await expect(page.getByText('Photo on its way')).toBeVisible();

  await publisher.uploadMissingPhotos();
  await page.clock.fastForward(UPDATE_DEADLINE_MS);

  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
});

test('a deleted visit leaves the open page', async ({ page, publisher }) => {
  const visits = buildVisits(2, 0);
  await page.goto(await publisher.shareJournal({ visits }));

  await publisher.uploadSnapshot({ visits: visits.slice(0, 1) });
  await page.clock.fastForward(UPDATE_DEADLINE_MS);

  await expect(page.getByRole('article')).toHaveText([/Note of visit 1\./]);
});

test('a change of language reaches the open page', async ({ page, publisher }) => {
  await page.goto(await publisher.shareJournal({}));

  await publisher.uploadSnapshot({ lang: 'es' });
  await page.clock.fastForward(UPDATE_DEADLINE_MS);

  await expect(page.getByText('Diario de la estancia')).toBeVisible();
});

test('a revocation closes the open page', async ({ page, publisher }) => {
  await page.goto(await publisher.shareJournal({ visits: buildVisits(1, 0) }));

  await publisher.revokeLink();
  await page.clock.fastForward(UPDATE_DEADLINE_MS);

  await expect(page.getByRole('heading')).toHaveText(['This journal is no longer available']);
});

test('updates resume after the reader was offline', async ({ context, page, publisher }) => {
  await page.goto(await publisher.shareJournal({}));
  await context.setOffline(true);
  await Promise.all([
    page.waitForEvent('requestfailed'),
    page.clock.fastForward(UPDATE_DEADLINE_MS),
  ]);
  await publisher.uploadSnapshot({ visits: buildVisits(1, 0) });

  await context.setOffline(false);

  await expect(page.getByText('Note of visit 1.')).toBeVisible();
});

test('opening the page reports a view', async ({ page, publisher }) => {
  const url = await publisher.shareJournal({});

  const [response] = await Promise.all([page.waitForResponse(`${url}/views`), page.goto(url)]);

  expect(response.status()).toBe(204);
});

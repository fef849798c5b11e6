import type { ClientSeed } from '@dev/data/seedTypes';

import { type Phone } from './support/Phone';
import { DEMO_LOGO, getDemoPhotoPath } from './support/demoFiles';
import { expect, test } from './support/fixtures';
import { getCardImage, openLatestVisit, openSeededStay, readCardFile } from './support/reportCards';
import {
  createTypicalClient,
  createTypicalVisit,
  SIX_PHOTOS,
  TYPICAL_NOTES,
} from './support/reportSeeds';

/** Squares of 40 px inside the logo and inside each of three photos. */
const LOGO_REGION = { x: 70, y: 70 };
const PHOTO_REGIONS = [
  { x: 300, y: 600 },
  { x: 800, y: 480 },
  { x: 800, y: 850 },
];

async function openTypicalCard(phone: Phone, client: ClientSeed = {}): Promise<void> {
  await openSeededStay(
    phone,
    createTypicalClient([createTypicalVisit(client.lang ?? 'en')], client)
  );
  await openLatestVisit(phone);
}

/** Returns the captured file's size, and the mean luminance (0 to 255) of each region. */
function inspectCardImage(phone: Phone, regions: { x: number; y: number }[]) {
  return getCardImage(phone).evaluate(async (image: HTMLImageElement, squares) => {
    await image.decode();
    const { naturalWidth: width, naturalHeight: height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d')!;
    context.filter = 'grayscale(1)';
    context.drawImage(image, 0, 0);
    const luminances = squares.map(({ x, y }) => {
      const values = context.getImageData(x, y, 40, 40).data.filter((_, index) => index % 4 === 0);
      return values.reduce((sum, value) => sum + value, 0) / values.length;
    });
    return { size: [width, height], luminances };
  }, regions);
}

test('acceptance 5: a finished visit becomes a 1080×1350 card with all its items', async ({
  phone,
  page,
}) => {
  await openSeededStay(phone, createTypicalClient([]), { logo: DEMO_LOGO });
  await phone.pressButton('Start visit');
  await page.getByRole('checkbox', { name: 'Fed' }).click();
  await page.getByRole('checkbox', { name: 'Walk' }).click();
  await phone.pickFiles('Library', SIX_PHOTOS.slice(0, 3).map(getDemoPhotoPath));
  await page.getByRole('textbox', { name: 'Note' }).fill(TYPICAL_NOTES.en);

  await phone.pressButton('Finish visit');

  const { text } = await phone.waitForEvent('card_captured');
  const {
    size,
    luminances: [logoLuminance, ...photoLuminances],
  } = await inspectCardImage(phone, [LOGO_REGION, ...PHOTO_REGIONS]);
  expect(text!.split('\n')).toEqual(
    expect.arrayContaining([
      'Happy Tails Pet Care',
      'Miso & Pixel',
      'Fed',
      'Walk',
      TYPICAL_NOTES.en,
    ])
  );
  expect(size).toEqual([1080, 1350]);
  // The logo is darker than the monogram, and a photo is darker than the card's background.
  expect(logoLuminance).toBeLessThan(112);
  expect(Math.max(...photoLuminances)).toBeLessThan(232);
});

test('acceptance 6: the card of a Spanish client is in Spanish on an English phone', async ({
  phone,
}) => {
  await openTypicalCard(phone, { lang: 'es' });

  const { text } = await phone.waitForEvent('card_captured');

  expect(text!.split('\n')).toEqual(
    expect.arrayContaining([
      'Miso y Pixel',
      '07:02 – 07:34 · 32 min',
      'Comida',
      'Agua fresca',
      'Arenero',
    ])
  );
});

test('acceptance 7: Send opens the share sheet with the previewed image', async ({ phone }) => {
  await openTypicalCard(phone, { channel: 'whatsapp' });

  await phone.pressButton('Send to Marie Roy');

  const { file } = await phone.waitForEvent('file_shared');
  expect(file.mimeType).toBe('image/jpeg');
  await expect(getCardImage(phone)).toHaveAttribute('src', file.uri);
});

test('"Needs your attention" precedes the tasks and the note', async ({ phone }) => {
  await openSeededStay(
    phone,
    createTypicalClient([createTypicalVisit('en', { needsAttention: true })])
  );

  await openLatestVisit(phone);

  const { text } = await phone.waitForEvent('card_captured');
  expect(text).toMatch(/Needs your attention.*Fed.*Miso met me/s);
});

test('a typical card is at most 300 KB', async ({ phone }) => {
  await openTypicalCard(phone);

  expect((await readCardFile(phone)).length).toBeLessThanOrEqual(300_000);
});

test('an edited visit is captured again before it is sent', async ({ phone, page }) => {
  await openTypicalCard(phone);
  const firstUri = await getCardImage(phone).getAttribute('src');

  await phone.pressButton('Edit visit');
  await page.getByRole('textbox', { name: 'Note' }).fill('Corrected note.');
  await phone.pressButton('Done');
  await phone.pressButton('Send to Marie Roy');

  expect((await phone.waitForEvent('file_shared')).file.uri).not.toBe(firstUri);
  expect((await phone.waitForEvent('card_captured')).text).toContain('Corrected note.');
});

test('a card is captured once, with no photo encoded, from opening to sending', async ({
  phone,
}) => {
  await openTypicalCard(phone);

  await phone.pressButton('Send to Marie Roy');
  await phone.pressButton('Return to Visitail');

  await expect(phone.getButton('Send again')).toBeEnabled();
  expect(await phone.listEvents('card_captured')).toHaveLength(1);
  expect(await phone.listEvents('image_encoded')).toEqual([]);
});

test('a sent card leads back to Today', async ({ phone, page }) => {
  await openTypicalCard(phone, { channel: 'sms' });
  await phone.pressButton('Send to Marie Roy');
  await phone.pressButton('Return to Visitail');

  await phone.pressButton('Back to Today');

  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
});

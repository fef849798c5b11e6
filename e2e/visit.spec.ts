import type { PetSeed, VisitSeed } from '@dev/data/seedTypes';
import { readFile, writeFile } from 'node:fs/promises';

import { type Phone } from './support/Phone';
import { getDemoPhotoPath } from './support/demoFiles';
import { addExifSegment } from './support/exifPhoto';
import { expect, test } from './support/fixtures';
import { openStay } from './support/stayActions';

async function signInWithStay(phone: Phone, visits: VisitSeed[] = [], pet: PetSeed = {}) {
  await phone.signIn({ clients: [{ pets: [pet], stays: [{ dayOffsets: [-2, 2], visits }] }] });
}

async function finishAndReadCard(phone: Phone, buttonName = 'Finish visit') {
  await phone.pressButton(buttonName);
  return (await phone.waitForEvent('card_captured')).text;
}

async function openPhotoViewer(phone: Phone) {
  await signInWithStay(phone, [{ status: 'in_progress', photos: ['miso-1', 'miso-2', 'pixel-1'] }]);
  await phone.pressButton(/^Continue visit/);
  await phone.pressButton('Photo 2 of 3');
  const photo = phone.page.getByRole('img', { name: 'Photo 2 of 3' });
  await expect(photo).toBeInViewport({ ratio: 0.9 });
  return photo;
}

test('acceptance 3: Start Visit shows the time and place after one location read', async ({
  phone,
}) => {
  await signInWithStay(phone);

  await phone.pressButton(/^Start visit/);
  await expect(phone.getText(/^\d+:\d\d\s[AP]M · \d+\smin$/)).toBeVisible();
  await expect(phone.getText('Rue Fabre, Montréal')).toBeVisible();
  await phone.page.getByRole('checkbox', { name: 'Fed' }).click();
  await phone.pickFiles('Camera', [getDemoPhotoPath('miso-1')]);
  await finishAndReadCard(phone);

  expect(await phone.listEvents('location_read')).toHaveLength(1);
});

test('acceptance 4: with location denied, the card says "Location unavailable"', async ({
  phone,
}) => {
  await signInWithStay(phone);
  await phone.setOutcomes({ location: 'denied' });

  await phone.pressButton(/^Start visit/);

  expect(await finishAndReadCard(phone)).toContain('Location unavailable');
});

test('five taps lead from Today to the share sheet', async ({ phone, page }) => {
  await signInWithStay(phone, [{ start: [-1, 9, 0], tasks: ['fed', 'litter'], isCardSent: true }]);
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    window.addEventListener('pointerdown', () => (counter.count += 1), { capture: true });
    return counter;
  });

  await phone.pressButton(/^Start visit/);
  await phone.pressButton('Same as last visit');
  await phone.pickFiles('Camera', [getDemoPhotoPath('miso-1')]);
  const cardText = await finishAndReadCard(phone);
  await phone.pressButton('Send to Marie Roy');
  await phone.waitForEvent('file_shared');

  expect(cardText).toMatch(/Fed[^]*Litter/);
  expect(await taps.jsonValue()).toEqual({ count: 5 });
});

test('a visit survives a restart, without another location read', async ({ phone, page }) => {
  await signInWithStay(phone);
  await phone.pressButton(/^Start visit/);
  await page.getByRole('checkbox', { name: 'Fed' }).click();
  await page.getByRole('textbox', { name: 'Note' }).pressSequentially('Purring away');
  await phone.pickFiles('Camera', [getDemoPhotoPath('miso-1')]);
  await expect(phone.getButton('Photo 1 of 1')).toBeVisible();

  await phone.launchApp();
  await phone.pressButton(/^Continue visit/);

  await expect(page.getByRole('checkbox', { name: 'Fed' })).toBeChecked();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Purring away');
  await expect(phone.getButton('Photo 1 of 1')).toBeVisible();
  expect(await phone.listEvents('location_read')).toEqual([]);
});

test('the card shows the medication answers, except "not due"', async ({ phone, page }) => {
  await signInWithStay(phone, [], {
    medications: [{ name: 'Insulin' }, { name: 'Eye drops' }, { name: 'Dewormer' }],
  });
  const prompt = page.getByRole('dialog');
  await phone.pressButton(/^Start visit/);

  await page.getByRole('radio', { name: 'Given', exact: true }).first().click();
  await phone.pressButton('Finish visit');
  await prompt.getByRole('radiogroup', { name: 'Eye drops' }).getByLabel('Not given').click();
  await prompt.getByRole('radiogroup', { name: 'Dewormer' }).getByLabel('Not due').click();
  await prompt.getByRole('button', { name: 'Finish visit' }).click();

  const { text } = await phone.waitForEvent('card_captured');
  expect(text).toContain('Insulin');
  expect(text).toContain('Eye drops');
  expect(text).toContain('Not given');
  expect(text).not.toContain('Dewormer');
});

test('a past visit is marked as entered by the sitter', async ({ phone, page }) => {
  await signInWithStay(phone);
  await openStay(phone);
  await phone.pressButton('More actions');
  await phone.pressButton('Add a past visit');

  await phone.pressButton('Add visit');
  await page.getByRole('checkbox', { name: 'Fed' }).click();

  expect(await finishAndReadCard(phone, 'Done')).toContain('entered by the sitter');
});

test('a photo with EXIF rotation and GPS is stored upright without metadata', async ({
  phone,
  page,
}, testInfo) => {
  const landscapePhoto = await readFile(getDemoPhotoPath('miso-2'));
  const photoPath = testInfo.outputPath('rotated.jpg');
  await writeFile(photoPath, addExifSegment(landscapePhoto));
  await signInWithStay(phone);
  await phone.pressButton(/^Start visit/);

  await phone.pickFiles('Library', [photoPath]);
  await phone.pressButton('Photo 1 of 1');

  const image = page.getByRole('img', { name: 'Photo 1 of 1' });
  await expect(image).toHaveJSProperty('naturalWidth', 750);
  await expect(image).toHaveJSProperty('naturalHeight', 1000);
  const storedFile = await phone.readFile((await image.getAttribute('src'))!);
  expect(storedFile.includes('Exif')).toBe(false);
});

test('the photo viewer scrolls to the next photo', async ({ phone, page }) => {
  const photo = await openPhotoViewer(phone);

  await photo.hover();
  await page.mouse.wheel(390, 0);

  await expect(page.getByRole('heading', { name: '3 of 3' })).toBeVisible();
});

test('a pinch zooms the photo', async ({ phone, page, context }) => {
  const photo = await openPhotoViewer(phone);
  const session = await context.newCDPSession(page);

  for (const distance of [20, 40, 60, 80, 100, 120, 140]) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((direction, id) => ({ id, x: 195, y: 380 + direction * distance })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(600);
});

test('"Needs your attention" scrolls the offer to call into view', async ({ page, phone }) => {
  await phone.signIn({ clients: [{ stays: [{ visits: [{ status: 'in_progress' }] }] }] });
  await phone.pressButton('Continue visit: Miso');

  await page.getByRole('switch').click();

  await expect(phone.getButton('Call the owner')).toBeInViewport({ ratio: 1 });
});

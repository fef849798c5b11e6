import type { TFunction } from 'i18next';

import { getClientSeeds } from './clientSeeds';
import type { Phone } from '../support/Phone';
import { expect, test } from '../support/screenshotFixtures';
import { pickDate } from '../support/stayActions';

async function openStay(phone: Phone, t: TFunction, petName: string): Promise<void> {
  await phone.page.getByRole('button', { name: t('today.openStay', { pets: petName }) }).click();
  await expect(phone.getButton(t('stays.exportPdf'))).toBeVisible();
}

test.beforeEach(async ({ phone, usesLongestContent }) => {
  await phone.signIn({ clients: getClientSeeds(usesLongestContent) });
});

test('an active stay', async ({ phone, t, saveScreenshot }) => {
  await openStay(phone, t, 'Miso');
  await saveScreenshot('stay-active');

  await phone.pressButton(t('common.moreActions'));
  await saveScreenshot('stay-menu');

  await phone.pressButton(t('stays.endStay'));
  await expect(phone.page.getByRole('alertdialog')).toBeVisible();
  await saveScreenshot('stay-end-dialog');
  await phone.pressButton(t('common.cancel'));

  await phone.pressButton(t('common.moreActions'));
  await phone.pressButton(t('stays.changeDates'));
  await expect(phone.getButton(t('stays.form.save'))).toBeVisible();
  await saveScreenshot('stay-form');

  await phone.page.getByRole('checkbox').last().click();
  await phone.getText(t('stays.form.visitsPerDay')).scrollIntoViewIfNeeded();
  await saveScreenshot('stay-form-schedule');

  await pickDate(phone, t('stays.form.startDate'), '2099-01-01', t('common.done'));
  await saveScreenshot('stay-form-error');
});

test('other stays', async ({ phone, t, saveScreenshot }) => {
  await openStay(phone, t, 'Caramel');
  await saveScreenshot('stay-planned');
  await phone.pressButton(t('common.back'));

  await openStay(phone, t, 'Nougat');
  await phone.getText(t('stays.timeline.notGiven')).scrollIntoViewIfNeeded();
  await saveScreenshot('stay-visit-badges');
  await phone.pressButton(t('common.back'));

  await openStay(phone, t, 'Olive');
  await saveScreenshot('stay-ended');

  await phone.pressButton(t('stays.extendStay'));
  await saveScreenshot('stay-form-extension');
});

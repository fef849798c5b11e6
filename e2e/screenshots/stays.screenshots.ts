import { getClientSeeds } from './clientSeeds';
import { expect, test } from '../support/screenshotFixtures';
import { openStay, pickDate } from '../support/stayActions';

test.beforeEach(async ({ phone, usesLongestContent }) => {
  await phone.signIn({ clients: getClientSeeds(usesLongestContent) });
});

test('an active stay', async ({ phone, t, saveScreenshot }) => {
  await openStay(phone, 'Miso', t);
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
  await openStay(phone, 'Caramel', t);
  await saveScreenshot('stay-planned');
  await phone.pressButton(t('common.back'));

  await openStay(phone, 'Nougat', t);
  await phone.getText(t('stays.timeline.notGiven')).scrollIntoViewIfNeeded();
  await saveScreenshot('stay-visit-badges');
  await phone.pressButton(t('common.back'));

  await openStay(phone, 'Olive', t);
  await saveScreenshot('stay-ended');

  await phone.pressButton(t('stays.extendStay'));
  await saveScreenshot('stay-form-extension');
});

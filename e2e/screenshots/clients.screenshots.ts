import { getClientSeeds } from './clientSeeds';
import { expect, test } from '../support/screenshotFixtures';

test('existing clients', async ({ phone, page, t, saveScreenshot, usesLongestContent }) => {
  await phone.signIn({ clients: getClientSeeds(usesLongestContent) });
  await phone.openTab(t('clients.title'));
  await expect(phone.getButton(/^Chloé/)).toBeVisible();
  await saveScreenshot('clients-list');

  await page.getByRole('searchbox').fill('Rex');
  await saveScreenshot('clients-no-results');

  await page.getByRole('searchbox').fill('Miso');
  await phone.pressButton(/^Marie Roy/);
  await saveScreenshot('clients-detail');

  await phone.pressButton(t('clients.editClient'));
  await saveScreenshot('clients-form-owner');

  await phone.getText(t('clients.form.notesHint')).first().scrollIntoViewIfNeeded();
  await saveScreenshot('clients-form-pet');

  await phone.getButton(t('clients.form.petPhoto')).first().click();
  await saveScreenshot('clients-form-photo-sheet');
  await phone.pressButton(t('clients.form.removePhoto'));

  await phone.pressButton(t('clients.form.removePet', { number: 2 }));
  await phone.getText(t('clients.form.archived')).scrollIntoViewIfNeeded();
  await saveScreenshot('clients-form-removed-pet');

  await phone.pressButton(t('common.back'));
  await saveScreenshot('clients-discard-dialog');
  await phone.pressButton(t('common.discardChanges.cancel'));

  await phone.pressButton(t('clients.deleteClient'));
  await saveScreenshot('clients-delete-dialog');
});

test('a first client', async ({ phone, page, t, saveScreenshot }) => {
  await phone.signIn();
  await phone.openTab(t('clients.title'));
  await saveScreenshot('clients-empty');

  await phone.pressButton(t('clients.addClient'));
  await saveScreenshot('clients-form-new');

  await page.getByRole('textbox', { name: t('clients.form.phone') }).fill('555 01');
  await phone.pressButton(t('clients.form.save'));
  await saveScreenshot('clients-form-errors');

  await phone.pressButton(new RegExp(`^${t('clients.form.country')}`));
  await saveScreenshot('clients-form-countries');
  await page.getByRole('radio', { name: /^Afghanistan/ }).click();

  await page.getByRole('textbox', { name: t('clients.form.ownerName') }).fill('Marie Roy');
  await page.getByRole('textbox', { name: t('clients.form.phone') }).fill('+1 514 555 0134');
  await page.getByRole('textbox', { name: t('clients.form.petName') }).fill('Miso');
  await phone.pressButton(t('clients.form.save'));
  await expect(phone.getButton(t('stays.form.save'))).toBeVisible();
  await saveScreenshot('stay-form-first');
});

test('a client without stays', async ({ phone, t, saveScreenshot }) => {
  await phone.signIn({ clients: [{}] });
  await phone.openTab(t('clients.title'));
  await phone.pressButton(/^Marie Roy/);
  await phone.getText(t('clients.detail.noStays.message')).scrollIntoViewIfNeeded();
  await saveScreenshot('clients-detail-no-stays');
});

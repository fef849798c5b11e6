import { getClientSeeds } from './clientSeeds';
import { expect, test } from '../support/screenshotFixtures';

test('a working day', async ({ phone, t, saveScreenshot, usesLongestContent }) => {
  await phone.signIn({ clients: getClientSeeds(usesLongestContent) });
  await expect(phone.getText(t('today.sections.upNext')).first()).toBeVisible();
  await saveScreenshot('today-agenda');

  await phone.getButton(t('today.startVisitFor', { pets: 'Nougat' })).scrollIntoViewIfNeeded();
  await saveScreenshot('today-up-next');

  await phone.getText('Caramel').scrollIntoViewIfNeeded();
  await saveScreenshot('today-later-sections');
});

test('reminders', async ({ phone, t, saveScreenshot }) => {
  await phone.signIn({
    clients: [
      {
        stays: [{ dayOffsets: [-2, -1], visits: [{ status: 'in_progress', start: [-1, 18, 5] }] }],
      },
      {
        ownerName: 'Luis García',
        pets: [{ name: 'Bruno', species: 'dog' }],
        stays: [
          {
            dayOffsets: [-2, 9],
            visitWeekdays: [],
            visits: [{ start: [-1, 8, 0] }, { start: [-1, 12, 0] }, { start: [-1, 17, 0] }],
          },
        ],
      },
    ],
  });
  await expect(phone.getButton(t('visit.overdue.action'))).toBeVisible();
  await saveScreenshot('today-reminders');
});

test('no clients', async ({ phone, t, saveScreenshot }) => {
  await phone.signIn();
  await expect(phone.getButton(t('clients.empty.action'))).toBeVisible();
  await saveScreenshot('today-no-clients');
});

test('no stays', async ({ phone, t, saveScreenshot }) => {
  await phone.signIn({ clients: [{}] });
  await expect(phone.getButton(t('stays.newStay'))).toBeVisible();
  await saveScreenshot('today-no-stays');
});

import type { ClientSeed, VisitSeed } from '@dev/data/seedTypes';
import type { TFunction } from 'i18next';

import { type Phone } from '../support/Phone';
import { getDemoPhotoPath } from '../support/demoFiles';
import { expect, test } from '../support/screenshotFixtures';
import { pickDate } from '../support/stayActions';

const CATS: ClientSeed = {
  lang: 'es',
  pets: [
    { name: 'Miso', photo: 'miso-1' },
    { name: 'Pixel', notes: 'Hides under the bed. Half a can each.\nTreats are above the fridge.' },
  ],
};
const DOG_WITH_MEDICATIONS: ClientSeed = {
  ownerName: 'Luis García',
  pets: [
    {
      name: 'Bruno',
      species: 'dog',
      photo: 'bruno-1',
      medications: [{}, { name: 'Carprofen', dose: '½ tablet' }],
    },
  ],
};
const LONGEST_CLIENT: ClientSeed = {
  ownerName: 'Marie-Antoinette de La Rochefoucauld-Montmorency et Jean-Baptiste Saint-Exupéry',
  lang: 'es',
  pets: [
    {
      name: 'Sa Majesté Chantilly de la Bourdonnière',
      notes:
        'Se cache sous le lit dès que l’on sonne. Une demi-boîte matin et soir, jamais de lait.',
      medications: [{ name: 'Méthylprednisolone 16 mg', dose: '1 comprimé et demi' }, {}],
    },
    { name: 'Bruno', species: 'dog', notes: 'Tire sur sa laisse.' },
  ],
};
const LAST_VISIT: VisitSeed = {
  start: [-1, 7, 2],
  tasks: ['fed', 'water', 'play'],
  medicationOutcome: 'given',
  isCardSent: true,
};
const CURRENT_VISIT: VisitSeed = {
  status: 'in_progress',
  durationMinutes: 18,
  tasks: ['fed', 'water', 'play'],
  photos: ['miso-1', 'pixel-1'],
  note: 'Miso me esperaba en la puerta y se lo comió todo.',
};

async function signInWithVisits(phone: Phone, client: ClientSeed, visits: VisitSeed[]) {
  await phone.signIn({
    clients: [{ ...client, stays: [{ dayOffsets: [-2, 3], visitsPerDay: 2, visits }] }],
  });
}

async function openVisitLog(phone: Phone, t: TFunction, client: ClientSeed, visit: VisitSeed = {}) {
  await signInWithVisits(phone, client, [LAST_VISIT, { ...CURRENT_VISIT, ...visit }]);
  await phone.pressButton(new RegExp(t('stays.continueVisit')));
  await expect(phone.getButton(t('visit.finish'))).toBeEnabled();
}

async function scrollToCenter(phone: Phone, text: string) {
  await phone
    .getText(text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('a new visit', async ({ phone, t, usesLongestContent, saveScreenshot }) => {
  await signInWithVisits(phone, usesLongestContent ? LONGEST_CLIENT : CATS, []);
  await phone.setOutcomes({ location: 'no_fix' });
  await phone.pressButton(new RegExp(t('stays.startVisit')));
  await expect(phone.getButton(t('visit.finish'))).toBeEnabled();
  await saveScreenshot('visit-finding-location');

  await phone.setOutcomes({ photoAccess: 'denied' });
  await phone.pressButton(t('photos.camera'));
  await saveScreenshot('visit-camera-denied');
  await phone.pressButton(t('common.notNow'));

  await phone.setOutcomes({ photoAccess: 'granted' });
  await phone.pickFiles(t('photos.library'), [getDemoPhotoPath('miso-2'), 'package.json']);
  await expect(phone.getText(t('photos.unreadable', { count: 1 }))).toBeVisible();
  await phone.setOutcomes({ storage: 'full' });
  await phone.page.getByRole('textbox').fill(t('phrases.allWell'));
  await scrollToCenter(phone, t('common.saveFailed'));
  await saveScreenshot('visit-failures');
});

test('the visit log', async ({ phone, t, usesLongestContent, saveScreenshot }) => {
  await (usesLongestContent
    ? openVisitLog(phone, t, LONGEST_CLIENT, {
        tasks: ['fed', 'walk', 'custom:Courrier rentré et trié à part'],
      })
    : openVisitLog(phone, t, CATS));
  await saveScreenshot('visit-log');

  await phone.pressButton(new RegExp(t('visit.petNotes')));
  await phone.pressButton(t('visit.tasks.more'));
  await saveScreenshot('visit-more-tasks');
  await phone.page.keyboard.press('Escape');

  await phone.pressButton(t('visit.note.allPhrases'));
  await saveScreenshot('visit-phrases');
  await phone.pressButton(t('phrases.lowEnergy'));

  await phone.page.getByRole('switch').click();
  await scrollToCenter(phone, t('visit.attention.advice'));
  await saveScreenshot('visit-attention');

  await phone.page.getByRole('textbox').fill('Miso y Pixel están bien. '.repeat(21));
  await scrollToCenter(phone, t('visit.note.tooLong', { count: 25 }));
  await saveScreenshot('visit-note-too-long');

  await phone.pressButton(t('common.moreActions'));
  await saveScreenshot('visit-menu');
  await phone.pressButton(t('visit.removal.in_progress.action'));
  await expect(phone.getText(t('visit.removal.message'))).toBeVisible();
  await saveScreenshot('visit-discard');
});

test('medication', async ({ phone, t, usesLongestContent, saveScreenshot }) => {
  await openVisitLog(phone, t, usesLongestContent ? LONGEST_CLIENT : DOG_WITH_MEDICATIONS, {
    photos: ['bruno-1'],
  });
  await phone.page.getByRole('radio').first().click();
  await saveScreenshot('visit-medication');

  await phone.pressButton(t('visit.finish'));
  await saveScreenshot('visit-medication-prompt');
});

test('a forgotten Finish', async ({ phone, t, usesLongestContent, saveScreenshot }) => {
  await openVisitLog(phone, t, usesLongestContent ? LONGEST_CLIENT : CATS, {
    durationMinutes: 320,
  });
  await saveScreenshot('visit-overdue');

  await phone.pressButton(t('visit.overdue.action'));
  await saveScreenshot('visit-times-correction');
});

test('a past visit', async ({ phone, t, usesLongestContent, saveScreenshot }) => {
  await signInWithVisits(phone, usesLongestContent ? LONGEST_CLIENT : CATS, []);
  await phone.pressButton(new RegExp(t('today.openStay', { pets: '' }).replace(/\s/g, ' ')));
  await phone.pressButton(t('common.moreActions'));
  await phone.pressButton(t('stays.addPastVisit'));
  await expect(phone.getButton(t('visit.times.add'))).toBeVisible();
  await saveScreenshot('visit-times-past');

  await phone.pressButton(t('visit.times.add'));
  await saveScreenshot('visit-finished');

  await phone.pressButton(t('common.moreActions'));
  await phone.pressButton(t('visit.menu.correctTimes'));
  await pickDate(phone, t('visit.times.end.date'), '2020-01-01', t('common.done'));
  await phone.pressButton(t('common.save'));
  await saveScreenshot('visit-times-error');
});

test('the photo viewer', async ({ phone, t, saveScreenshot }) => {
  await openVisitLog(phone, t, CATS, {
    photos: ['miso-2', 'miso-1', 'pixel-1', 'pixel-2', 'olive-1', 'olive-2'],
  });
  await scrollToCenter(phone, t('photos.camera'));
  await saveScreenshot('visit-six-photos');

  await phone.pressButton(t('photos.photoLabel', { number: 2, total: 6 }));
  await saveScreenshot('visit-photo-viewer');
});

import type { ClientSeed } from '@dev/data/seedTypes';

import { DEMO_LOGO } from '../support/demoFiles';
import {
  getCardImage,
  openLatestVisit,
  openSeededStay,
  readCardFile,
  type Branding,
} from '../support/reportCards';
import {
  createDensestClient,
  createTypicalClient,
  createTypicalVisit,
  LONGEST_BUSINESS_NAME,
  LONGEST_NOTES,
  SIX_PHOTOS,
} from '../support/reportSeeds';
import { saveOutputFile } from '../support/saveOutputFile';
import { test } from '../support/screenshotFixtures';

import { ACCENT_COLORS, LANGUAGES } from '@/domain/types';

type CardCase = [name: string, client: ClientSeed, branding: Branding];

const CARD_CASES: CardCase[] = [
  ...[3, 0, 1, 2, 4, 5, 6].map((photoCount, index): CardCase => {
    const lang = LANGUAGES[index % LANGUAGES.length]!;
    const visit = createTypicalVisit(lang, { photos: SIX_PHOTOS.slice(0, photoCount) });
    const accentColor = ACCENT_COLORS[index % ACCENT_COLORS.length]!;
    return [
      `${photoCount}-photos`,
      createTypicalClient([visit], { lang }),
      { accentColor, logo: accentColor === 'pink' ? DEMO_LOGO : undefined },
    ];
  }),
  [
    '2-landscape-photos',
    createTypicalClient([createTypicalVisit('en', { photos: ['pixel-1', 'miso-2'], note: '' })]),
    { accentColor: 'blue' },
  ],
  ['tasks-only', createTypicalClient([createTypicalVisit('en', { photos: [], note: '' })]), {}],
  ...Object.entries(LONGEST_NOTES).map(([noteKind, note]): CardCase => [
    `densest-${noteKind}`,
    createDensestClient({ note }),
    { businessName: LONGEST_BUSINESS_NAME, logo: DEMO_LOGO },
  ]),
];

test('card preview', async ({ phone, t, usesLongestContent, saveScreenshot }) => {
  const client = usesLongestContent
    ? createDensestClient()
    : createTypicalClient([createTypicalVisit('en')]);
  await openSeededStay(phone, client, { logo: DEMO_LOGO }, t);

  await phone.setOutcomes({ cardCapture: 'timeout' });
  await openLatestVisit(phone, t);
  await saveScreenshot('card-preview-preparing');
  await phone.pressButton(t('common.close'));

  await phone.setOutcomes({ cardCapture: 'failure' });
  await openLatestVisit(phone, t);
  await phone.getButton(t('common.retry')).waitFor();
  await saveScreenshot('card-preview-failed');

  await phone.setOutcomes({ cardCapture: 'success', photoAccess: 'denied' });
  await phone.pressButton(t('common.retry'));
  await getCardImage(phone, t).waitFor();
  await saveScreenshot('card-preview');

  await phone.pressButton(t('card.saveImage'));
  await phone.getButton(t('common.openSettings')).waitFor();
  await saveScreenshot('card-preview-denied');

  await phone.pressButton(t('common.notNow'));
  await phone.pressButton(t('common.shareWithApp'));
  await phone.pressButton('Return to Visitail');
  await saveScreenshot('card-preview-sent');
});

test('card preview with a missing photo', async ({ phone, t, saveScreenshot }) => {
  await openSeededStay(
    phone,
    createTypicalClient([createTypicalVisit('en', { hasMissingPhoto: true })]),
    {},
    t
  );
  await openLatestVisit(phone, t);
  await getCardImage(phone, t).waitFor();
  await saveScreenshot('card-preview-missing-photo');
});

test.describe('captured cards', () => {
  test.skip(
    ({ colorScheme, locale }) => colorScheme === 'dark' || locale !== 'en-US',
    'A card is the same in every project'
  );

  for (const [name, client, branding] of CARD_CASES) {
    test(name, async ({ phone }) => {
      await openSeededStay(phone, client, branding);
      await openLatestVisit(phone);
      saveOutputFile(`cards/${name}.jpg`, await readCardFile(phone));
    });
  }
});

import { createPhoneWithStay } from '@dev/testing/createPhoneWithStay';

import { deliverReportCard } from './deliverReportCard';
import { readReportCard } from './readReportCard';

import { visits } from '@/database/schema/visits';
import { getContentSignature } from '@/domain/cardContent';

async function createPhoneWithCard(client = {}) {
  const phone = await createPhoneWithStay({ visits: [{}] }, client);
  const visitId = phone.visits[0].visit.id;
  const card = {
    uri: 'file:///card.jpg',
    signature: getContentSignature(readReportCard(phone.scope, visitId).content),
  };
  return {
    ...phone,
    deliverCard: (destination = 'client_channel') =>
      deliverReportCard(phone.scope, { visitId, card, destination }),
    isCardSent: () => readReportCard(phone.scope, visitId).visit.cardSentAt !== null,
  };
}

const CARD_FILE = {
  uri: 'file:///card.jpg',
  fileName: 'Miso_2027-01-12.jpg',
  mimeType: 'image/jpeg',
};

it('opens the share sheet for a WhatsApp client', async () => {
  const phone = await createPhoneWithCard({ channel: 'whatsapp' });

  await phone.deliverCard();

  expect(phone.device.listEvents('file_shared')).toMatchObject([{ file: CARD_FILE }]);
});

it('composes an SMS in the language of the client', async () => {
  const phone = await createPhoneWithCard({ channel: 'sms', lang: 'fr' });

  await phone.deliverCard();

  expect(phone.device.listEvents('sms_composed')[0].message).toEqual({
    phone: '+15145550134',
    body: 'Voici le compte rendu de la visite pour Miso (mardi 12 janvier). – Happy Tails Pet Care',
    attachment: CARD_FILE,
  });
});

it.each([
  ['sent', true],
  ['unknown', true],
  ['cancelled', false],
])('after the SMS outcome %s, the sent mark is %s', async (sms, expected) => {
  const phone = await createPhoneWithCard({ channel: 'sms' });
  phone.device.setOutcomes({ sms });

  await phone.deliverCard();

  expect(phone.isCardSent()).toBe(expected);
});

it('falls back to the share sheet without an SMS composer', async () => {
  const phone = await createPhoneWithCard({ channel: 'sms' });
  phone.device.setOutcomes({ sms: 'unavailable' });

  await phone.deliverCard();

  expect(phone.device.listEvents('file_shared')).toHaveLength(1);
});

it('opens the share sheet on request for an SMS client', async () => {
  const phone = await createPhoneWithCard({ channel: 'sms' });

  await phone.deliverCard('share_sheet');

  expect(phone.device.listEvents('file_shared')).toHaveLength(1);
});

it('does not mark a saved card as sent', async () => {
  const phone = await createPhoneWithCard();

  await phone.deliverCard('photo_library');

  expect(phone.isCardSent()).toBe(false);
});

it('refuses a card whose visit changed after the capture', async () => {
  const phone = await createPhoneWithCard();
  phone.scope.database.update(visits).set({ note: 'Corrected.' }).run();

  expect(await phone.deliverCard()).toEqual({ status: 'outdated' });
  expect(phone.device.listEvents('file_shared')).toEqual([]);
});

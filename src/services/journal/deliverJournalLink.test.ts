import type { ClientSeed } from '@dev/data/seedTypes';
import { createSharedPhone, stopWorker } from '@dev/testing/journalSetup';

import { deliverJournalLink } from './deliverJournalLink';
import { revokeJournal } from './revocationService';

async function createPhone(client: ClientSeed = {}) {
  const phone = await createSharedPhone({ client });
  return { ...phone, url: phone.journalServer.findLink(phone.stayId)!.url };
}

afterEach(stopWorker);

it('opens the WhatsApp conversation with the encoded message', async () => {
  const { scope, device, stayId, url } = await createPhone({
    channel: 'whatsapp',
    pets: [{ name: 'Miso' }, { name: 'Pixel #2' }],
  });

  await deliverJournalLink(scope, { stayId, destination: 'client_channel' });

  const text = `Happy Tails Pet Care: follow every visit with Miso & Pixel #2 in your private journal. ${url}`;
  expect(device.listEvents('url_opened')).toMatchObject([
    { url: `https://wa.me/15145550134?text=${encodeURIComponent(text)}` },
  ]);
});

it('composes an SMS in the language of the client', async () => {
  const { scope, device, stayId, url } = await createPhone({ channel: 'sms', lang: 'es' });

  await deliverJournalLink(scope, { stayId, destination: 'client_channel' });

  expect(device.listEvents('sms_composed')[0]?.message).toEqual({
    phone: '+15145550134',
    body: `Happy Tails Pet Care: sigue cada visita a Miso en tu diario privado. ${url}`,
  });
});

it('uses the share sheet on a phone without SMS', async () => {
  const { scope, device, stayId, url } = await createPhone({ channel: 'sms' });
  device.setOutcomes({ sms: 'unavailable' });

  await deliverJournalLink(scope, { stayId, destination: 'client_channel' });

  expect(device.listEvents('text_shared')[0]?.text).toContain(url);
});

it('copies only the URL', async () => {
  const { scope, device, stayId, url } = await createPhone();

  await deliverJournalLink(scope, { stayId, destination: 'clipboard' });

  expect(device.listEvents('text_copied')).toMatchObject([{ text: url }]);
});

it('refuses a revoked link', async () => {
  const { scope, stayId } = await createPhone();
  revokeJournal(scope, stayId);

  expect(await deliverJournalLink(scope, { stayId, destination: 'share_sheet' })).toEqual({
    status: 'link_inactive',
  });
});

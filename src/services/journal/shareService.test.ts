import {
  CREATE_LINK_ROUTE,
  createSharedPhone,
  createUnsharedPhone,
  listRoutes,
  SNAPSHOT_ROUTE,
  startWorker,
  stopWorker,
} from '@dev/testing/journalSetup';

import { syncJournals } from './journalWorker';
import { findActiveLink, refreshLinks } from './linkService';
import { revokeJournal } from './revocationService';
import { shareJournal } from './shareService';
import { saveBusinessProfile } from '../account/profileService';
import { saveNote } from '../visit/noteService';

import { updateLink } from '@/database/queries/journalQueries';
import { HOUR_MS } from '@/domain/time';

afterEach(stopWorker);

it('uploads nothing before the journal is shared', async () => {
  const phone = await createUnsharedPhone();
  startWorker(phone.scope);

  await syncJournals(phone.scope);

  expect(listRoutes(phone)).toEqual([]);
});

it('uploads an unsynced profile, then the snapshot, then creates the link', async () => {
  const phone = await createUnsharedPhone();
  await saveBusinessProfile(phone.scope, {
    businessName: 'Pattes de velours',
    defaultLang: 'fr',
    accentColor: 'blue',
    logoChange: null,
  });

  await shareJournal(phone.scope, phone.stayId);

  expect(listRoutes(phone).slice(-3)).toEqual(['PUT /account', SNAPSHOT_ROUTE, CREATE_LINK_ROUTE]);
});

it.each([
  ['latitude', '45.531'],
  ['longitude', '73.578'],
  ['owner name', 'Marie'],
  ['phone number', '5145550134'],
  ['pet note', 'flowerpot'],
])('sends no %s, even when geocoding has failed', async (_field, privateText) => {
  const { scope, server, stayId } = await createUnsharedPhone({
    client: {
      ownerName: 'Marie Roy',
      phone: '+15145550134',
      pets: [{ notes: 'Key under the flowerpot' }],
    },
    visit: { lat: 45.5312, lng: -73.5781, locationStatus: 'captured', placeLabel: null },
  });

  expect(await shareJournal(scope, stayId)).toEqual({ status: 'shared' });

  expect(JSON.stringify(server.requests)).not.toContain(privateText);
});

it('shares an active link again without the network', async () => {
  const { scope, device, stayId } = await createSharedPhone();
  device.setOutcomes({ network: 'offline' });

  expect(await shareJournal(scope, stayId)).toEqual({ status: 'shared' });
});

it('refuses the Free plan without a request', async () => {
  const phone = await createUnsharedPhone({ account: { plan: 'free' } });

  expect(await shareJournal(phone.scope, phone.stayId)).toEqual({ status: 'pro_required' });
  expect(listRoutes(phone)).toEqual([]);
});

it('reports a plan that only the server knows has ended', async () => {
  const { scope, server, stayId } = await createUnsharedPhone();
  server.account.plan = 'free';

  expect(await shareJournal(scope, stayId)).toEqual({ status: 'pro_required' });
});

it('refuses a stay that ended over 72 hours ago without a request', async () => {
  const phone = await createUnsharedPhone();
  phone.clock.advanceTime(7 * 24 * HOUR_MS);

  expect(await shareJournal(phone.scope, phone.stayId)).toEqual({ status: 'stay_expired' });
  expect(listRoutes(phone)).toEqual([]);
});

it('creates no link for a snapshot that the server refuses', async () => {
  const { scope, journalServer, stayId } = await createUnsharedPhone();
  journalServer.selectFault = ({ route }) => (route === SNAPSHOT_ROUTE ? 'invalid' : null);

  expect(await shareJournal(scope, stayId)).toEqual({ status: 'rejected' });
  expect(journalServer.findLink(stayId)).toBeNull();
});

it('does not overtake a newer journal through repeated attempts', async () => {
  const { scope, journalServer, stayId, visitId } = await createSharedPhone();
  updateLink(scope.database, stayId, { revoked: true });
  journalServer.snapshotsByStayId.get(stayId)!.revision = 2;
  saveNote(scope, { visitId, note: 'First attempt' });
  await shareJournal(scope, stayId);

  saveNote(scope, { visitId, note: 'Second attempt' });

  expect(await shareJournal(scope, stayId)).toEqual({ status: 'conflict' });
});

it('does not publish in the background after a failed share', async () => {
  const phone = await createUnsharedPhone();
  startWorker(phone.scope);
  phone.device.setOutcomes({ network: 'offline' });
  await expect(shareJournal(phone.scope, phone.stayId)).rejects.toThrow('Network Error');

  phone.device.setOutcomes({ network: 'online' });
  await syncJournals(phone.scope);

  expect(listRoutes(phone)).toEqual([]);
});

it('recovers a link whose response was lost when it catches up', async () => {
  const { scope, journalServer, stayId } = await createUnsharedPhone();
  journalServer.selectFault = ({ route }) => (route === CREATE_LINK_ROUTE ? 'lost_response' : null);
  await expect(shareJournal(scope, stayId)).rejects.toThrow('Network Error');

  await refreshLinks(scope);

  expect(findActiveLink(scope, stayId)).toMatchObject({ url: journalServer.findLink(stayId)!.url });
});

it('sends a queued revocation first, so the new link has a new token', async () => {
  const { scope, stayId } = await createSharedPhone();
  const revokedToken = findActiveLink(scope, stayId)!.token;
  revokeJournal(scope, stayId);

  await shareJournal(scope, stayId);

  expect(findActiveLink(scope, stayId)!.token).not.toBe(revokedToken);
});

it('uploads every photo again for a journal shared after a revocation', async () => {
  const { scope, journalServer, stayId } = await createSharedPhone();
  revokeJournal(scope, stayId);
  await syncJournals(scope);
  expect(journalServer.photoKeys.size).toBe(0);

  await shareJournal(scope, stayId);
  await syncJournals(scope);

  expect(journalServer.photoKeys.size).toBe(2);
});

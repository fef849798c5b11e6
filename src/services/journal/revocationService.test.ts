import { deferResponse } from '@dev/testing/deferResponse';
import {
  CREATE_LINK_ROUTE,
  createSharedPhone,
  createUnsharedPhone,
  listRoutes,
  SNAPSHOT_ROUTE,
  startWorker,
  stopWorker,
  type JournalPhone,
} from '@dev/testing/journalSetup';
import { restartSession } from '@dev/testing/restartSession';

import { syncJournals } from './journalWorker';
import { findActiveLink, refreshLinks } from './linkService';
import { countPendingRevocations, revokeAllJournals, revokeJournal } from './revocationService';
import { shareJournal } from './shareService';
import { deleteClient } from '../client/clientDeletionService';
import { deleteStay } from '../stay/stayService';

import { deleteStayRow } from '@/database/queries/stayQueries';

afterEach(stopWorker);

describe.each<[string, (phone: JournalPhone) => unknown]>([
  ['revoking the journal', ({ scope, stayId }) => revokeJournal(scope, stayId)],
  ['revoking all journals', ({ scope }) => revokeAllJournals(scope)],
  ['deleting the stay', ({ scope, stayId }) => deleteStay(scope, stayId)],
  ['deleting the client', ({ scope, client }) => deleteClient(scope, client.id)],
])('%s', (_name, runAction) => {
  it('offline revokes the link after a restart', async () => {
    const phone = await createSharedPhone();
    phone.device.setOutcomes({ network: 'offline' });
    await runAction(phone);
    await syncJournals(phone.scope);
    expect(countPendingRevocations(phone.scope)).toBe(1);

    phone.device.setOutcomes({ network: 'online' });
    const scope = (await restartSession(phone))!;
    startWorker(scope);
    await syncJournals(scope);

    expect(phone.journalServer.findLink(phone.stayId)?.state).toBe('revoked');
    expect(countPendingRevocations(scope)).toBe(0);
  });

  it('revokes a link whose response was lost', async () => {
    const phone = await createUnsharedPhone();
    startWorker(phone.scope);
    phone.journalServer.selectFault = ({ route }) =>
      route === CREATE_LINK_ROUTE ? 'lost_response' : null;
    await expect(shareJournal(phone.scope, phone.stayId)).rejects.toThrow('Network Error');

    await runAction(phone);
    await syncJournals(phone.scope);

    expect(phone.journalServer.findLink(phone.stayId)?.state).toBe('revoked');
  });

  it('cancels a share that has not sent a request yet', async () => {
    const phone = await createUnsharedPhone();

    const share = shareJournal(phone.scope, phone.stayId);
    await runAction(phone);

    expect(await share).toEqual({ status: 'cancelled' });
    expect(listRoutes(phone)).not.toContain(SNAPSHOT_ROUTE);
  });

  it.each([SNAPSHOT_ROUTE, CREATE_LINK_ROUTE])(
    'during %s leaves nothing published',
    async (route) => {
      const phone = await createUnsharedPhone();
      startWorker(phone.scope);
      const { requestReceived, sendResponse } = deferResponse(phone.server, route);
      const share = shareJournal(phone.scope, phone.stayId);
      await requestReceived;

      await runAction(phone);
      const sync = syncJournals(phone.scope);
      sendResponse();
      await sync;

      expect(await share).toEqual({ status: 'cancelled' });
      expect(phone.journalServer.findLink(phone.stayId)?.state).not.toBe('active');
      expect(phone.journalServer.snapshotsByStayId.size).toBe(0);
    }
  );
});

it('sends nothing when a client without a shared journal is deleted', async () => {
  const phone = await createUnsharedPhone();
  startWorker(phone.scope);

  await deleteClient(phone.scope, phone.client.id);
  await syncJournals(phone.scope);

  expect(listRoutes(phone)).toEqual([]);
});

it('does not count a stay whose share failed before the link was requested', async () => {
  const { scope, device, stayId } = await createUnsharedPhone();
  device.setOutcomes({ network: 'offline' });
  await expect(shareJournal(scope, stayId)).rejects.toThrow('Network Error');

  await deleteStay(scope, stayId);

  expect(countPendingRevocations(scope)).toBe(0);
});

it.each(['unavailable', 'forbidden', 'invalid'] as const)(
  'keeps a revocation queued after the fault %s',
  async (fault) => {
    const { scope, journalServer, stayId } = await createSharedPhone();
    journalServer.selectFault = () => fault;

    revokeJournal(scope, stayId);
    await syncJournals(scope);

    expect(countPendingRevocations(scope)).toBe(1);
  }
);

it('keeps a link revoked while the server still lists it as active', async () => {
  const { scope, stayId } = await createSharedPhone();
  revokeJournal(scope, stayId);

  await refreshLinks(scope);

  expect(findActiveLink(scope, stayId)).toBeNull();
});

it('revokes a link that this phone does not know when it revokes all journals', async () => {
  const { scope, journalServer, stayId } = await createSharedPhone();
  deleteStayRow(scope.database, stayId);

  revokeAllJournals(scope);
  await syncJournals(scope);

  expect(journalServer.findLink(stayId)?.state).toBe('revoked');
});

import { deferResponse } from '@dev/testing/deferResponse';
import {
  createSharedPhone,
  getSyncStatus,
  listRoutes,
  PHOTO_ROUTE,
  REVOKE_LINK_ROUTE,
  seedJournalStay,
  SNAPSHOT_ROUTE,
  stopWorker,
  syncNote,
  type JournalPhone,
} from '@dev/testing/journalSetup';

import { retryJournalSync, syncJournals } from './journalWorker';
import { findActiveLink } from './linkService';
import { revokeJournal } from './revocationService';
import { shareJournal } from './shareService';
import { refreshAccount } from '../account/accountService';
import { endSession } from '../account/credentialService';
import { endStay } from '../stay/stayService';

import { updateStayRow } from '@/database/queries/stayQueries';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

async function shareAnotherStay(phone: JournalPhone) {
  const { stayId } = await seedJournalStay(phone);
  await shareJournal(phone.scope, stayId);
  phone.server.requests.length = 0;
  return stayId;
}

function getRemainingLinkHours({ journalServer, clock, stayId }: JournalPhone) {
  return (Date.parse(journalServer.findLink(stayId)!.expiresAt) - clock.getCurrentTime()) / HOUR_MS;
}

afterEach(() => {
  stopWorker();
  jest.useRealTimers();
});

it('sends revocations, then snapshots, then photos', async () => {
  const phone = await createSharedPhone();
  await shareAnotherStay(phone);
  revokeJournal(phone.scope, await shareAnotherStay(phone));

  await syncNote(phone);

  expect(listRoutes(phone)).toEqual([REVOKE_LINK_ROUTE, SNAPSHOT_ROUTE, PHOTO_ROUTE, PHOTO_ROUTE]);
});

it('sends a new revocation before the remaining photos', async () => {
  const phone = await createSharedPhone();
  await shareAnotherStay(phone);
  const { requestReceived, sendResponse } = deferResponse(phone.server, PHOTO_ROUTE);
  void syncJournals(phone.scope);
  await requestReceived;

  revokeJournal(phone.scope, phone.stayId);
  const sync = syncJournals(phone.scope);
  sendResponse();
  await sync;

  expect(listRoutes(phone)).toEqual([PHOTO_ROUTE, REVOKE_LINK_ROUTE, PHOTO_ROUTE]);
});

it('sends nothing more after sign-out', async () => {
  const phone = await createSharedPhone();
  await shareAnotherStay(phone);
  const { requestReceived, sendResponse } = deferResponse(phone.server, PHOTO_ROUTE);
  const sync = syncJournals(phone.scope);
  await requestReceived;

  await endSession(phone.scope, 'requested');
  sendResponse();
  await sync;

  expect(listRoutes(phone)).toEqual([PHOTO_ROUTE]);
});

it('stops syncing a link that another phone has revoked', async () => {
  const phone = await createSharedPhone();
  phone.journalServer.findLink(phone.stayId)!.state = 'revoked';

  await syncNote(phone);

  expect(findActiveLink(phone.scope, phone.stayId)).toBeNull();
});

describe('a temporary failure', () => {
  it.each(['unavailable', 'rate_limited', 'lost_response'] as const)(
    '%s is retried after 30 s, 2 min and 10 min, and no more',
    async (fault) => {
      const phone = await createSharedPhone();
      jest.useFakeTimers({ now: 0 });
      const attemptMinutes: number[] = [];
      phone.journalServer.selectFault = () => {
        attemptMinutes.push(jest.now() / MINUTE_MS);
        return fault;
      };

      await syncNote(phone);
      await jest.advanceTimersByTimeAsync(24 * HOUR_MS);

      expect(attemptMinutes).toEqual([0, 0.5, 2.5, 12.5]);
    }
  );

  it('blocks no other stay', async () => {
    const phone = await createSharedPhone();
    const otherStayId = await shareAnotherStay(phone);
    phone.journalServer.selectFault = ({ pathId }) =>
      pathId === phone.stayId ? 'unavailable' : null;

    await syncNote(phone);

    expect(getSyncStatus(phone.stayId)?.phase).toBe('waiting');
    expect(getSyncStatus(otherStayId)?.phase).toBe('upToDate');
  });

  it('does not hide an edit that was undone after its response was lost', async () => {
    const phone = await createSharedPhone({ visit: { note: 'Original' } });
    phone.journalServer.selectFault = () => 'lost_response';
    await syncNote(phone, 'Mistake');

    phone.journalServer.selectFault = () => null;
    await syncNote(phone, 'Original');

    expect(phone.journalServer.snapshotsByStayId.get(phone.stayId)?.visits[0]?.note).toBe(
      'Original'
    );
  });

  it('rejects a manual retry with its cause', async () => {
    const phone = await createSharedPhone();
    phone.device.setOutcomes({ network: 'offline' });
    await syncNote(phone);

    await expect(retryJournalSync(phone.scope)).rejects.toThrow('Network Error');
  });
});

describe('after a 403', () => {
  async function createPausedPhone() {
    const phone = await createSharedPhone();
    phone.server.account.plan = 'free';
    await refreshAccount(phone.scope);
    await syncNote(phone);
    phone.server.requests.length = 0;
    return phone;
  }

  async function restorePro({ scope, server }: JournalPhone) {
    server.account.plan = 'pro_lifetime';
    await refreshAccount(scope);
    await syncJournals(scope);
  }

  it('uploads nothing', async () => {
    const phone = await createPausedPhone();

    await syncNote(phone, 'Another edit');

    expect(listRoutes(phone)).toEqual([]);
  });

  it('resumes when the entitlement changes', async () => {
    const phone = await createPausedPhone();

    await restorePro(phone);

    expect(getSyncStatus(phone.stayId)?.phase).toBe('upToDate');
  });

  it('still revokes', async () => {
    const phone = await createPausedPhone();

    revokeJournal(phone.scope, phone.stayId);
    await syncJournals(phone.scope);

    expect(phone.journalServer.findLink(phone.stayId)?.state).toBe('revoked');
  });

  it('shortens the link of an ended stay with one request', async () => {
    const phone = await createPausedPhone();

    endStay(phone.scope, phone.stayId);
    await syncJournals(phone.scope);
    await syncJournals(phone.scope);

    expect(listRoutes(phone)).toEqual(['PATCH /stays/{id}/link']);
    expect(getRemainingLinkHours(phone)).toBe(72);
  });

  it('shortens the link once an end date that was moved earlier has passed', async () => {
    const phone = await createPausedPhone();
    const scheduledEndAt = phone.clock.getCurrentTime() - HOUR_MS;

    updateStayRow(phone.scope.database, phone.stayId, { scheduledEndAt });
    await syncJournals(phone.scope);

    expect(getRemainingLinkHours(phone)).toBe(71);
  });

  it('restores the expiry of a reopened stay when Pro returns', async () => {
    const phone = await createPausedPhone();
    const expectedHours = getRemainingLinkHours(phone);
    endStay(phone.scope, phone.stayId);
    await syncJournals(phone.scope);

    updateStayRow(phone.scope.database, phone.stayId, { endedAt: null });
    await restorePro(phone);

    expect(getRemainingLinkHours(phone)).toBe(expectedHours);
  });
});

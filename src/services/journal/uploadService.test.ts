import {
  createSharedPhone,
  createUnsharedPhone,
  getSyncStatus,
  listRoutes,
  PHOTO_ROUTE,
  SNAPSHOT_ROUTE,
  startWorker,
  stopWorker,
  syncNote,
} from '@dev/testing/journalSetup';

import { syncJournals } from './journalWorker';
import { shareJournal } from './shareService';
import { resolveConflict } from './uploadService';

afterEach(stopWorker);

describe('a newer journal on the server', () => {
  async function createConflictingPhone() {
    const phone = await createSharedPhone();
    phone.journalServer.snapshotsByStayId.get(phone.stayId)!.revision = 3;
    await syncNote(phone);
    return phone;
  }

  it('is not replaced by further edits', async () => {
    const phone = await createConflictingPhone();

    await syncNote(phone, 'Second edit');
    await syncNote(phone, 'Third edit');

    expect(listRoutes(phone)).toEqual([SNAPSHOT_ROUTE]);
    expect(getSyncStatus(phone.stayId)?.phase).toBe('conflict');
  });

  it('is not replaced by edits made offline', async () => {
    const phone = await createSharedPhone();
    phone.journalServer.snapshotsByStayId.get(phone.stayId)!.revision = 3;
    phone.device.setOutcomes({ network: 'offline' });
    await syncNote(phone, 'First edit');
    await syncNote(phone, 'Second edit');
    await syncNote(phone, 'Third edit');

    phone.device.setOutcomes({ network: 'online' });
    await syncJournals(phone.scope);

    expect(getSyncStatus(phone.stayId)?.phase).toBe('conflict');
  });

  it('is replaced once the conflict is resolved', async () => {
    const { scope, journalServer, stayId } = await createConflictingPhone();

    resolveConflict(scope, stayId);
    await syncJournals(scope);

    expect(journalServer.snapshotsByStayId.get(stayId)).toMatchObject({
      revision: 4,
      visits: [{ note: 'Ate everything' }],
    });
  });
});

describe('a refused snapshot', () => {
  async function createRefusedPhone() {
    const phone = await createSharedPhone();
    phone.journalServer.selectFault = () => 'invalid';
    await syncNote(phone);
    phone.journalServer.selectFault = () => null;
    return phone;
  }

  it('marks the changed visit as failed', async () => {
    const { stayId, visitId } = await createRefusedPhone();

    expect(getSyncStatus(stayId)?.syncStatesByVisitId).toEqual({ [visitId]: 'failed' });
  });

  it('is not sent again', async () => {
    const phone = await createRefusedPhone();

    await syncJournals(phone.scope);

    expect(listRoutes(phone)).toEqual([SNAPSHOT_ROUTE]);
  });

  it('does not block the next edit', async () => {
    const phone = await createRefusedPhone();

    await syncNote(phone, 'Corrected');

    expect(getSyncStatus(phone.stayId)?.phase).toBe('upToDate');
  });
});

describe('a photo without a file', () => {
  it('fails without blocking the other photo', async () => {
    const { stayId } = await createSharedPhone({ visit: { hasMissingPhoto: true } });

    expect(getSyncStatus(stayId)).toMatchObject({
      phase: 'failed',
      failedPhotoCount: 1,
      uploadedPhotoCount: 1,
    });
  });

  it('leaves no placeholder on the page', async () => {
    const { journalServer, stayId } = await createSharedPhone({ visit: { hasMissingPhoto: true } });

    expect(journalServer.snapshotsByStayId.get(stayId)?.visits[0]?.photos).toHaveLength(1);
  });
});

it('sends each refused photo once', async () => {
  const phone = await createUnsharedPhone();
  startWorker(phone.scope);
  phone.journalServer.selectFault = ({ route }) => (route === PHOTO_ROUTE ? 'invalid' : null);
  await shareJournal(phone.scope, phone.stayId);

  await syncJournals(phone.scope);
  await syncJournals(phone.scope);

  expect(listRoutes(phone).filter((route) => route === PHOTO_ROUTE)).toHaveLength(2);
});

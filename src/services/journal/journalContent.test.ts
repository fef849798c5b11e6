import { insertVisit } from '@dev/data/rowFactories';
import {
  createSharedPhone,
  getSyncStatus,
  listRoutes,
  PHOTO_ROUTE,
  seedJournalStay,
  SNAPSHOT_ROUTE,
  stopWorker,
  type JournalPhone,
} from '@dev/testing/journalSetup';
import { listQueryPlanSteps } from '@dev/testing/listQueryPlanSteps';

import { syncJournals } from './journalWorker';
import { shareJournal } from './shareService';
import { deletePhoto } from '../photo/photoService';
import { saveNote } from '../visit/noteService';
import { deleteVisit } from '../visit/visitLogService';

import { upsertClient } from '@/database/queries/clientQueries';
import { upsertPet } from '@/database/queries/petQueries';
import { listPhotos } from '@/database/queries/photoQueries';
import { HOUR_MS } from '@/domain/time';
import { importPhoto } from '@/services/photo/photoImportService';

afterEach(stopWorker);

it.each<[string, (phone: JournalPhone) => unknown, object]>([
  [
    'an edited note',
    ({ scope, visitId }) => saveNote(scope, { visitId, note: 'Ate everything' }),
    { visits: [{ note: 'Ate everything' }] },
  ],
  ['a deleted visit', ({ scope, visitId }) => deleteVisit(scope, visitId), { visits: [] }],
  [
    'a deleted photo',
    ({ scope, visitId }) => deletePhoto(scope, listPhotos(scope.database, visitId)[0]!),
    { visits: [{ photos: [expect.anything()] }] },
  ],
  [
    'a change of language',
    ({ scope, client }) => upsertClient(scope.database, { ...client, lang: 'fr' }),
    { lang: 'fr', visits: [{ dayLabel: 'mardi 12 janvier' }] },
  ],
  [
    'a renamed pet',
    ({ scope, pets }) => upsertPet(scope.database, { ...pets[0]!, name: 'Mochi' }),
    { title: 'Mochi' },
  ],
])('publishes %s', async (_name, applyChange, expectedSnapshot) => {
  const phone = await createSharedPhone();

  await applyChange(phone);
  await syncJournals(phone.scope);

  expect(phone.journalServer.snapshotsByStayId.get(phone.stayId)).toMatchObject(expectedSnapshot);
});

it.each([
  [{ needsAttention: true }, { attentionLabel: 'Needs your attention: please get in touch' }],
  [
    { medicationOutcome: 'not_given' },
    { medications: [{ outcome: 'not_given', label: 'Miso · Insulin, 2 units · Not given' }] },
  ],
  [{ timeSource: 'manual' }, { manualTimeLabel: 'End time entered by the sitter' }],
])('publishes the label of %j', async (visit, expectedVisit) => {
  const client = { pets: [{ medications: [{}] }] };
  const { journalServer, stayId } = await createSharedPhone({ client, visit });

  expect(journalServer.snapshotsByStayId.get(stayId)?.visits).toMatchObject([expectedVisit]);
});

it('publishes a visit in progress', async () => {
  const { journalServer, stayId } = await createSharedPhone({ visit: { status: 'in_progress' } });

  expect(journalServer.snapshotsByStayId.get(stayId)?.visits).toMatchObject([
    { status: 'in_progress', durationLabel: null },
  ]);
});

it('sends nothing for a change that the page does not show', async () => {
  const phone = await createSharedPhone();

  upsertClient(phone.scope.database, { ...phone.client, ownerName: 'Marie Tremblay' });
  await syncJournals(phone.scope);

  expect(listRoutes(phone)).toEqual([]);
});

it('sends no earlier photo again with a new visit', async () => {
  const phone = await createSharedPhone();
  const visit = insertVisit(phone.scope, phone.stayId);
  const image = await phone.scope.copyDemoPhoto('miso-1');
  await importPhoto(phone.scope, { visitId: visit.id, temporaryUri: image.uri });

  await syncJournals(phone.scope);

  expect(listRoutes(phone)).toEqual([SNAPSHOT_ROUTE, PHOTO_ROUTE]);
});

it('marks only the visit that the server lacks as local', async () => {
  const { scope, device, stayId, visitId } = await createSharedPhone();
  device.setOutcomes({ network: 'offline' });

  const newVisit = insertVisit(scope, stayId);
  await syncJournals(scope);

  expect(getSyncStatus(stayId)?.syncStatesByVisitId).toEqual({
    [visitId]: 'uploaded',
    [newVisit.id]: 'local',
  });
});

it('sends nothing for a stay whose link has expired', async () => {
  const phone = await createSharedPhone();
  phone.clock.advanceTime(7 * 24 * HOUR_MS);

  saveNote(phone.scope, { visitId: phone.visitId, note: 'Edited later' });
  await syncJournals(phone.scope);

  expect(listRoutes(phone)).toEqual([]);
});

it('scans no table that grows with old stays', async () => {
  const phone = await createSharedPhone();
  await shareJournal(phone.scope, (await seedJournalStay(phone)).stayId);

  const steps = await listQueryPlanSteps(() => syncJournals(phone.scope));

  expect(steps.filter((step) => step.startsWith('SCAN')).sort()).toEqual([
    'SCAN entitlements',
    'SCAN revocations',
    'SCAN sitters',
  ]);
});

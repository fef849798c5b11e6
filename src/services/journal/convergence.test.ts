import type { Fault } from '@dev/fakes/api/journalRoutes';
import { createSignedInPhone, type SignedInPhone } from '@dev/testing/createSignedInPhone';
import {
  getSyncStatus,
  seedJournalStay,
  startWorker,
  stopWorker,
  type JournalStay,
} from '@dev/testing/journalSetup';
import { restartSession } from '@dev/testing/restartSession';
import * as fc from 'fast-check';

import { buildJournalContent } from './journalContent';
import { syncJournals } from './journalWorker';
import { findActiveLink, refreshLinks } from './linkService';
import { countPendingRevocations, revokeAllJournals, revokeJournal } from './revocationService';
import { shareJournal } from './shareService';
import type { AccountScope } from '../accountScope';
import { deleteClient } from '../client/clientDeletionService';
import { importPhoto } from '../photo/photoImportService';
import { deletePhoto } from '../photo/photoService';
import { endStay } from '../stay/stayService';
import { saveNote } from '../visit/noteService';

import { ApiError } from '@/api/apiError';
import { listPhotos } from '@/database/queries/photoQueries';
import { findStay, updateStayRow } from '@/database/queries/stayQueries';
import { LINK_GRACE_PERIOD_MS } from '@/domain/journal';
import { getStayEndInstant } from '@/domain/stayStatus';

interface SimulatedStay extends JournalStay {
  /** Null after a share without a result, which may or may not have created a link. */
  isLinkExpected: boolean | null;
}

interface Simulation {
  phone: SignedInPhone;
  scope: AccountScope;
  stays: SimulatedStay[];
  /** Each delivers the response to a request that the server has already applied. */
  pendingResponses: (() => void)[];
  unexpectedErrors: unknown[];
}

type Action = (simulation: Simulation, stay: SimulatedStay) => unknown;

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

function runInBackground({ unexpectedErrors }: Simulation, task: Promise<unknown>) {
  task.catch((error) => error instanceof ApiError || unexpectedErrors.push(error));
}

async function deliverAllResponses({ pendingResponses }: Simulation) {
  do {
    pendingResponses.shift()?.();
    await flushPromises();
  } while (pendingResponses.length > 0);
}

function reconnectPhone(simulation: Simulation) {
  simulation.phone.device.setOutcomes({ network: 'online' });
  runInBackground(
    simulation,
    refreshLinks(simulation.scope).then(() => syncJournals(simulation.scope))
  );
}

const ACTIONS = {
  shareJournal(simulation, stay) {
    stay.isLinkExpected ||= null;
    const share = shareJournal(simulation.scope, stay.stayId).then(({ status }) => {
      if (status === 'shared') stay.isLinkExpected ??= true;
    });
    runInBackground(simulation, share);
  },
  revokeJournal({ scope }, stay) {
    stay.isLinkExpected = false;
    revokeJournal(scope, stay.stayId);
  },
  revokeAllJournals({ scope, stays }) {
    for (const stay of stays) stay.isLinkExpected = false;
    revokeAllJournals(scope);
  },
  deleteClient({ scope }, stay) {
    stay.isLinkExpected = false;
    return deleteClient(scope, stay.client.id);
  },
  writeNote: ({ scope }, { visitId }) => saveNote(scope, { visitId, note: 'Ate everything' }),
  clearNote: ({ scope }, { visitId }) => saveNote(scope, { visitId, note: '' }),
  async addPhoto({ phone, scope }, { stayId, visitId }) {
    const { uri } = await phone.scope.copyDemoPhoto('miso-1');
    if (findStay(scope.database, stayId)) await importPhoto(scope, { visitId, temporaryUri: uri });
  },
  async deletePhoto({ scope }, { visitId }) {
    const [photo] = listPhotos(scope.database, visitId);
    if (photo) await deletePhoto(scope, photo);
  },
  endStay: ({ scope }, { stayId }) => endStay(scope, stayId),
  reopenStay: ({ scope }, { stayId }) => updateStayRow(scope.database, stayId, { endedAt: null }),
  disconnectPhone: ({ phone }) => phone.device.setOutcomes({ network: 'offline' }),
  reconnectPhone,
  async restartApp(simulation) {
    simulation.pendingResponses.length = 0;
    simulation.scope = (await restartSession(simulation.phone))!;
    startWorker(simulation.scope);
  },
  deliverResponse: ({ pendingResponses }) => pendingResponses.shift()?.(),
  deliverAllResponses,
} satisfies Record<string, Action>;

type ActionName = keyof typeof ACTIONS;

/** The first stay is already shared. `faults` apply to the following requests, in order. */
async function createSimulation(faults: (Fault | null)[]): Promise<Simulation> {
  const phone = await createSignedInPhone();
  const stays = [
    { ...(await seedJournalStay(phone)), isLinkExpected: true },
    { ...(await seedJournalStay(phone)), isLinkExpected: false },
  ];
  await shareJournal(phone.scope, stays[0]!.stayId);
  startWorker(phone.scope);

  const remainingFaults = [...faults];
  phone.journalServer.selectFault = () => remainingFaults.shift() ?? null;
  const pendingResponses: (() => void)[] = [];
  const waitForDelivery = () => new Promise<void>((resolve) => pendingResponses.push(resolve));
  for (const [route, handleRequest] of Object.entries(phone.server.routes)) {
    phone.server.routes[route] = (request) =>
      Promise.resolve(handleRequest(request)).finally(waitForDelivery);
  }
  return { phone, scope: phone.scope, stays, pendingResponses, unexpectedErrors: [] };
}

async function expectConvergence({ phone, scope }: Simulation, stay: SimulatedStay) {
  const { stayId, visitId, isLinkExpected } = stay;
  const { findLink, snapshotsByStayId, photoKeys } = phone.journalServer;
  const serverLink = findLink(stayId);
  if (serverLink?.state !== 'active') {
    expect(isLinkExpected).not.toBe(true);
    expect(findActiveLink(scope, stayId)).toBeNull();
    if (isLinkExpected === false) expect(snapshotsByStayId.has(stayId)).toBe(false);
    return;
  }

  const content = await buildJournalContent(scope, stayId);
  const photoIds = listPhotos(scope.database, visitId).map((photo) => photo.id);
  const expiresAt = getStayEndInstant(findStay(scope.database, stayId)!) + LINK_GRACE_PERIOD_MS;
  expect(isLinkExpected).not.toBe(false);
  expect(Date.parse(serverLink.expiresAt)).toBe(expiresAt);
  expect(findActiveLink(scope, stayId)).toMatchObject({ token: serverLink.token, expiresAt });
  expect(snapshotsByStayId.get(stayId)).toMatchObject(content!.snapshot);
  expect([...photoKeys]).toEqual(expect.arrayContaining(photoIds));
  expect(getSyncStatus(stayId)?.phase).toBe('upToDate');
}

afterEach(stopWorker);

it('brings the server to the state of the phone after any interleaving', async () => {
  const actionNames = fc.oneof(
    fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[])),
    fc.constantFrom<ActionName>(
      'shareJournal',
      'writeNote',
      'clearNote',
      'deliverResponse',
      'deliverAllResponses'
    )
  );
  const stepLists = fc.array(fc.tuple(actionNames, fc.nat(1)), { maxLength: 30, size: 'max' });
  const faultLists = fc.array(
    fc.constantFrom<Fault | null>(null, null, 'lost_response', 'unavailable'),
    { maxLength: 20, size: 'max' }
  );

  const property = fc.asyncProperty(stepLists, faultLists, async (steps, faults) => {
    const simulation = await createSimulation(faults);
    for (const [actionName, stayIndex] of steps) {
      await ACTIONS[actionName](simulation, simulation.stays[stayIndex]!);
      runInBackground(simulation, syncJournals(simulation.scope));
      await flushPromises();
    }

    simulation.phone.journalServer.selectFault = () => null;
    reconnectPhone(simulation);
    await deliverAllResponses(simulation);

    expect(simulation.unexpectedErrors).toEqual([]);
    expect(countPendingRevocations(simulation.scope)).toBe(0);
    for (const stay of simulation.stays) await expectConvergence(simulation, stay);
  });

  await fc.assert(property, { seed: 1, numRuns: 100 });
});

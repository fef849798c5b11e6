import { seedClient } from '@dev/data/seedClient';
import { createErrorResponse } from '@dev/fakes/api/fakeServer';
import { createSignedInPhone, type SignedInPhone } from '@dev/testing/createSignedInPhone';
import { deferResponse } from '@dev/testing/deferResponse';
import { restartSession } from '@dev/testing/restartSession';
import { sql } from 'drizzle-orm';

import { syncAccount } from './accountService';
import { requestAccountDeletion } from './deletionService';
import { getAccountDatabaseName } from '../accountScope';
import { completeSignIn } from '../sessionService';

import { HOUR_MS } from '@/domain/time';
import { isActiveScope, useSessionStore } from '@/store/sessionStore';

const ALL_DATA = { hasDatabase: true, hasFiles: true, hasCachedFiles: true };
const NO_DATA = { hasDatabase: false, hasFiles: false, hasCachedFiles: false };

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  await seedClient(phone.scope, { pets: [{ photo: 'miso-1' }] });
  phone.fileStorage.createTemporaryFile('report card');
});

afterEach(() => jest.restoreAllMocks());

async function inspectLocalData() {
  const database = await phone.dependencies.databaseDriver.openDatabase(
    getAccountDatabaseName(phone.scope.sitterId)
  );
  return {
    hasDatabase: database.all(sql`SELECT name FROM sqlite_master`).length > 0,
    hasFiles: phone.fileStorage.listAllFiles().length > 0,
    hasCachedFiles: phone.fileStorage.listTemporaryFiles().length > 0,
  };
}

async function requestDeletionOffline() {
  phone.device.setOutcomes({ network: 'offline' });
  await expect(requestAccountDeletion(phone.scope)).rejects.toMatchObject({ status: null });
  phone.device.setOutcomes({ network: 'online' });
}

/** Runs the deletion up to the call of `method`, which never returns, as in a killed app. */
function interruptDeletionAt(method: jest.SpyInstance) {
  return new Promise<void>((resolve) => {
    method.mockImplementationOnce(() => new Promise(() => resolve()));
    void requestAccountDeletion(phone.scope);
  });
}

it('removes the database, the files and the cache', async () => {
  await requestAccountDeletion(phone.scope);

  expect(await inspectLocalData()).toEqual(NO_DATA);
});

it('ends the session', async () => {
  await requestAccountDeletion(phone.scope);

  expect(useSessionStore.getState().session).toEqual({ status: 'signed_out', reason: 'deleted' });
});

it('erases nothing while offline', async () => {
  await requestDeletionOffline();

  expect(await inspectLocalData()).toEqual(ALL_DATA);
});

it.each([
  [503, 'service_unavailable'],
  [401, 'invalid_token'],
] as const)('erases nothing after a %i %s', async (status, code) => {
  phone.server.routes['DELETE /account'] = () => createErrorResponse(status, code);

  await expect(requestAccountDeletion(phone.scope)).rejects.toMatchObject({ code });

  expect(await inspectLocalData()).toEqual(ALL_DATA);
});

it('accepts account_not_found as the confirmation of a repeated request', async () => {
  phone.accountServer.isDeleted = true;

  await requestAccountDeletion(phone.scope);

  expect(await inspectLocalData()).toEqual(NO_DATA);
});

it('completes at the next launch when the response was lost', async () => {
  const { requestReceived } = deferResponse(phone.server, 'DELETE /account');
  void requestAccountDeletion(phone.scope);
  await requestReceived;

  const scope = await restartSession(phone);
  await expect(syncAccount(scope!)).rejects.toMatchObject({ code: 'account_not_found' });

  expect(await inspectLocalData()).toEqual(NO_DATA);
});

it.each([
  ['the credentials', () => jest.spyOn(phone.dependencies.preferenceStorage, 'removeItem')],
  ['the database', () => jest.spyOn(phone.dependencies.databaseDriver, 'deleteDatabase')],
  ['the files', () => jest.spyOn(phone.fileStorage, 'deleteDirectory')],
  ['the cache', () => jest.spyOn(phone.fileStorage, 'deleteAllTemporaryFiles')],
])('completes at the next launch after a kill before removing %s', async (_name, spyOnMethod) => {
  await interruptDeletionAt(spyOnMethod());

  expect(await restartSession(phone)).toBeNull();
  expect(await inspectLocalData()).toEqual(NO_DATA);
});

it('completes at the next launch after a file system error', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(phone.fileStorage, 'deleteDirectory').mockRejectedValueOnce(new Error('I/O error'));
  await requestAccountDeletion(phone.scope);

  await restartSession(phone);

  expect(await inspectLocalData()).toEqual(NO_DATA);
});

it('does not treat an old failed request as consent to a deletion from another phone', async () => {
  await requestDeletionOffline();
  phone.clock.advanceTime(HOUR_MS);
  await syncAccount(phone.scope);

  phone.accountServer.isDeleted = true;
  await expect(syncAccount(phone.scope)).rejects.toMatchObject({ code: 'account_not_found' });

  expect(await inspectLocalData()).toEqual(ALL_DATA);
});

it('leaves the session of an account that signed in before the response', async () => {
  const { requestReceived, sendResponse } = deferResponse(phone.server, 'DELETE /account');
  const deletion = requestAccountDeletion(phone.scope);
  await requestReceived;
  const account = { ...phone.server.account, id: 'other-sitter' };
  const otherScope = await completeSignIn(phone.dependencies, { token: 'token', account });

  sendResponse();
  await deletion;

  expect(isActiveScope(otherScope)).toBe(true);
});

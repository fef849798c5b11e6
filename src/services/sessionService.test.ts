import { seedClient } from '@dev/data/seedClient';
import { createErrorResponse } from '@dev/fakes/api/fakeServer';
import { createSignedInPhone, type SignedInPhone } from '@dev/testing/createSignedInPhone';
import { deferResponse } from '@dev/testing/deferResponse';
import { restartSession } from '@dev/testing/restartSession';

import { refreshAccount, syncAccount } from './account/accountService';
import { endSession } from './account/credentialService';
import type { AccountScope } from './accountScope';
import { completeSignIn } from './sessionService';
import { readSitter } from './sitterService';

import { getApiToken } from '@/api/apiClient';
import type { Account } from '@/api/generated';
import { countClients } from '@/database/queries/clientQueries';
import { isActiveScope, useSessionStore } from '@/store/sessionStore';

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  await seedClient(phone.scope, {});
});

function signIn(accountOverrides: Partial<Account> = {}) {
  const account = { ...phone.server.account, ...accountOverrides };
  return completeSignIn(phone.dependencies, { token: 'next-token', account });
}

describe('startup', () => {
  it('restores the session without a request', async () => {
    const scope = await restartSession(phone);

    expect(scope?.sitterId).toBe(phone.scope.sitterId);
    expect(phone.server.requests).toEqual([]);
  });

  it('ignores a keychain token that outlived an uninstall', async () => {
    await phone.dependencies.preferenceStorage.removeItem('session.sitterId');

    expect(await restartSession(phone)).toBeNull();
  });
});

describe('sign-out', () => {
  beforeEach(() => endSession(phone.dependencies, 'requested'));

  it('removes the token from the keychain', async () => {
    expect(await phone.dependencies.secureStorage.getItem('session.token')).toBeNull();
  });

  it('keeps the records for the next sign-in', async () => {
    expect(countClients((await signIn()).database)).toBe(1);
  });

  it('hides the records from another account', async () => {
    expect(countClients((await signIn({ id: 'other-sitter' })).database)).toBe(0);
  });

  it('is followed by a sign-in with the current plan', async () => {
    expect(readSitter(await signIn({ plan: 'free' })).plan).toBe('free');
  });
});

describe.each([
  ['invalid_token', 'expired'],
  ['account_not_found', 'deleted'],
] as const)('a 401 coded %s', (code, reason) => {
  beforeEach(async () => {
    phone.server.routes['GET /account'] = () => createErrorResponse(401, code);
    await expect(refreshAccount(phone.scope)).rejects.toMatchObject({ code });
  });

  it('ends the session', () => {
    expect(useSessionStore.getState().session).toEqual({ status: 'signed_out', reason });
  });

  it('erases no record', async () => {
    expect(countClients((await signIn()).database)).toBe(1);
  });
});

describe('a response that arrives after its session has ended', () => {
  async function deliverRefreshAfter(changeSession: () => Promise<unknown>) {
    const { requestReceived, sendResponse } = deferResponse(phone.server, 'POST /auth/refresh');
    const sync = Promise.allSettled([syncAccount(phone.scope)]);
    await requestReceived;
    await changeSession();
    sendResponse();
    await sync;
  }

  it('stores no token', async () => {
    await deliverRefreshAfter(() => endSession(phone.dependencies, 'requested'));

    expect(await phone.dependencies.secureStorage.getItem('session.token')).toBeNull();
  });

  it('does not replace the token of the next account', async () => {
    await deliverRefreshAfter(() => signIn({ id: 'other-sitter' }));

    const scope = await restartSession(phone);
    expect(getApiToken(scope!.apiClient)).toBe('next-token');
  });

  it('does not end the next session with its 401', async () => {
    phone.accountServer.isDeleted = true;
    let nextScope: AccountScope;

    await deliverRefreshAfter(async () => (nextScope = await signIn({ id: 'other-sitter' })));

    expect(isActiveScope(nextScope!)).toBe(true);
  });
});

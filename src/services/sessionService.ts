import { storeAccount } from './account/accountRecords';
import { endSession, readCredentials, storeCredentials } from './account/credentialService';
import { eraseAccount, resumeErasure } from './account/erasureService';
import { getAccountDatabaseName, type AccountScope } from './accountScope';
import type { AppDependencies } from './dependencies';

import { createApiClient } from '@/api/apiClient';
import type { ApiError } from '@/api/apiError';
import type { AuthSession } from '@/api/generated';
import { migrateDatabase } from '@/database/migrateDatabase';
import { getSitter } from '@/database/queries/sitterQueries';
import { isActiveScope, setSession } from '@/store/sessionStore';

/** `account_not_found` confirms a deletion only on the phone that requested it. */
async function handleUnauthorized(scope: AccountScope, error: ApiError): Promise<void> {
  if (!isActiveScope(scope)) return;
  if (error.code !== 'account_not_found') await endSession(scope, 'expired');
  else if (getSitter(scope.database).deletionRequestedAt !== null) await eraseAccount(scope);
  else await endSession(scope, 'deleted');
}

async function openAccount(
  dependencies: AppDependencies,
  sitterId: string,
  token: string
): Promise<AccountScope> {
  const database = await dependencies.databaseDriver.openDatabase(getAccountDatabaseName(sitterId));
  await migrateDatabase(database);

  const apiClient = createApiClient(dependencies.httpClient, {
    token,
    onUnauthorized: (error) => handleUnauthorized(scope, error),
  });
  const scope: AccountScope = { ...dependencies, sitterId, database, apiClient };
  return scope;
}

/** Opens the account's database and stores what the server knows about the account. */
export async function prepareAccount(
  dependencies: AppDependencies,
  { token, account }: AuthSession
): Promise<AccountScope> {
  const scope = await openAccount(dependencies, account.id, token);
  storeAccount(scope.database, account);
  return scope;
}

export async function completeSignIn(
  dependencies: AppDependencies,
  session: AuthSession
): Promise<AccountScope> {
  const scope = await prepareAccount(dependencies, session);
  await storeCredentials(scope, session.token);
  setSession({ status: 'signed_in', scope });
  return scope;
}

/** Uses no network. Rejects when the keychain or the account's database cannot be read. */
export async function restoreSession(dependencies: AppDependencies): Promise<void> {
  const hasResumedErasure = await resumeErasure(dependencies);

  const credentials = await readCredentials(dependencies);
  if (!credentials) {
    setSession({ status: 'signed_out', reason: hasResumedErasure ? 'deleted' : null });
    return;
  }

  const scope = await openAccount(dependencies, credentials.sitterId, credentials.token);
  // Every screen reads this row. Without it, startup fails here instead of the first render.
  getSitter(scope.database);
  setSession({ status: 'signed_in', scope });
}

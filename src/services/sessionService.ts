import { storeAccount } from './account/accountRecords';
import { getAccountDatabaseName, getAccountDirectory, type AccountScope } from './accountScope';
import type { AppDependencies } from './dependencies';

import { createApiClient, setApiToken } from '@/api/apiClient';
import type { ApiError } from '@/api/apiError';
import type { AuthSession } from '@/api/generated';
import { migrateDatabase } from '@/database/migrateDatabase';
import { getSitter } from '@/database/queries/sitterQueries';
import { isActiveScope, setSession, type SignOutReason } from '@/store/sessionStore';

const TOKEN_KEY = 'session.token';
const SITTER_ID_KEY = 'session.sitterId';
/** Present from the server's confirmation of a deletion until the account's last file is gone. */
const DELETED_SITTER_ID_KEY = 'session.deletedSitterId';

const erasures = new WeakMap<AccountScope, Promise<void>>();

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
  // A restored backup brings a sitter id without a token. It must never pair with this one.
  await dependencies.preferenceStorage.removeItem(SITTER_ID_KEY);
  await dependencies.secureStorage.setItem(TOKEN_KEY, session.token);
  await dependencies.preferenceStorage.setItem(SITTER_ID_KEY, scope.sitterId);
  setSession({ status: 'signed_in', scope });
  return scope;
}

/** `scope` must be the active one: the keychain holds a single token. */
export async function replaceToken(scope: AccountScope, token: string): Promise<void> {
  setApiToken(scope.apiClient, token);
  await scope.secureStorage.setItem(TOKEN_KEY, token);
}

/** Uses no network. Rejects when the keychain or the account's database cannot be read. */
export async function restoreSession(dependencies: AppDependencies): Promise<void> {
  const hasResumedErasure = await resumeErasure(dependencies);

  const sitterId = await dependencies.preferenceStorage.getItem(SITTER_ID_KEY);
  // The iOS keychain outlives an uninstall, so a token without a sitter id is ignored.
  const token = sitterId && (await dependencies.secureStorage.getItem(TOKEN_KEY));
  if (!token) {
    setSession({ status: 'signed_out', reason: hasResumedErasure ? 'deleted' : null });
    return;
  }

  const scope = await openAccount(dependencies, sitterId, token);
  // Every screen reads this row. Without it, startup fails here instead of the first render.
  getSitter(scope.database);
  setSession({ status: 'signed_in', scope });
}

/** Removes the credentials. The account's database and files stay on the phone. */
export async function endSession(
  dependencies: AppDependencies,
  reason: SignOutReason
): Promise<void> {
  // The state changes first, so that a response that arrives meanwhile stores no token.
  setSession({ status: 'signed_out', reason });
  await Promise.all([
    dependencies.preferenceStorage.removeItem(SITTER_ID_KEY),
    dependencies.secureStorage.removeItem(TOKEN_KEY),
  ]);
}

/** A failure leaves `DELETED_SITTER_ID_KEY` in place, so the next launch repeats the deletion. */
async function deleteLocalData(dependencies: AppDependencies, sitterId: string): Promise<void> {
  try {
    await dependencies.databaseDriver.deleteDatabase(getAccountDatabaseName(sitterId));
    await dependencies.fileStorage.deleteDirectory(getAccountDirectory(sitterId));
    await dependencies.fileStorage.deleteAllTemporaryFiles();
    await dependencies.preferenceStorage.removeItem(DELETED_SITTER_ID_KEY);
  } catch (error) {
    console.warn('Local account deletion failed and resumes at the next launch', error);
  }
}

/** Returns whether an erasure had been interrupted. */
async function resumeErasure(dependencies: AppDependencies): Promise<boolean> {
  const deletedSitterId = await dependencies.preferenceStorage.getItem(DELETED_SITTER_ID_KEY);
  if (deletedSitterId === null) return false;

  const sitterId = await dependencies.preferenceStorage.getItem(SITTER_ID_KEY);
  if (sitterId === deletedSitterId) await endSession(dependencies, 'deleted');
  await deleteLocalData(dependencies, deletedSitterId);
  return true;
}

async function runErasure(scope: AccountScope): Promise<void> {
  await scope.preferenceStorage.setItem(DELETED_SITTER_ID_KEY, scope.sitterId);
  if (isActiveScope(scope)) await endSession(scope, 'deleted');
  await deleteLocalData(scope, scope.sitterId);
}

/** Removes a deleted account from the phone. Concurrent confirmations share one erasure. */
export function eraseAccount(scope: AccountScope): Promise<void> {
  const erasure = erasures.get(scope) ?? runErasure(scope).finally(() => erasures.delete(scope));
  erasures.set(scope, erasure);
  return erasure;
}

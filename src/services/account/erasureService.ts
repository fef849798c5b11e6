import { endSession, readStoredSitterId } from './credentialService';
import { getAccountDatabaseName, getAccountDirectory, type AccountScope } from '../accountScope';
import type { AppDependencies } from '../dependencies';

import { isActiveScope } from '@/store/sessionStore';

/** Present from the server's confirmation of a deletion until the account's last file is gone. */
const DELETED_SITTER_ID_KEY = 'session.deletedSitterId';

const erasures = new WeakMap<AccountScope, Promise<void>>();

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
export async function resumeErasure(dependencies: AppDependencies): Promise<boolean> {
  const deletedSitterId = await dependencies.preferenceStorage.getItem(DELETED_SITTER_ID_KEY);
  if (deletedSitterId === null) return false;

  const sitterId = await readStoredSitterId(dependencies);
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

import { storeAccount } from './accountRecords';
import { clearFailedDeletionRequest } from './deletionService';
import { syncLogo, uploadProfileChange } from './profileSync';
import { runAccountTask } from './runAccountTask';
import type { AccountScope } from '../accountScope';
import { replaceToken } from './credentialService';

import { getAccount, refreshSession } from '@/api/generated';
import { isActiveScope } from '@/store/sessionStore';

/** Stores the server's current plan and profile. Rejects with an `ApiError`. */
export function refreshAccount(scope: AccountScope): Promise<void> {
  return runAccountTask(scope, async () => {
    const { data: account } = await getAccount({ client: scope.apiClient });
    if (isActiveScope(scope)) storeAccount(scope.database, account);
  });
}

/** Renews the token and the plan, then exchanges profile and logo changes with the server. */
export function syncAccount(scope: AccountScope): Promise<void> {
  return runAccountTask(scope, async () => {
    const { data: session } = await refreshSession({ client: scope.apiClient });
    if (!isActiveScope(scope)) return;

    storeAccount(scope.database, session.account);
    clearFailedDeletionRequest(scope);
    await replaceToken(scope, session.token);
    await uploadProfileChange(scope);
    await syncLogo(scope, session.account.logoVersion);
  });
}

import { deleteQueuedFiles } from './fileCleanupService';

import { markClientDeleted } from '@/database/queries/clientQueries';
import { enqueueRevocations } from '@/database/queries/revocationQueries';
import { listClientStays } from '@/database/queries/stayQueries';
import type { AccountScope } from '@/services/accountScope';

export async function deleteClient(scope: AccountScope, clientId: string): Promise<void> {
  scope.database.transaction((transaction) => {
    const stayIds = listClientStays(transaction, clientId).map(({ stay }) => stay.id);
    enqueueRevocations(transaction, stayIds);
    markClientDeleted(transaction, clientId, scope.clock.getCurrentTime());
  });
  await deleteQueuedFiles(scope);
}

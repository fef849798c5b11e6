import {
  deleteClientRow,
  listDeletedClientIds,
  markClientDeleted,
} from '@/database/queries/clientQueries';
import { enqueueRevocations } from '@/database/queries/revocationQueries';
import { listClientStays } from '@/database/queries/stayQueries';
import { getClientDirectory, type AccountScope } from '@/services/accountScope';

/**
 * Removes the directory, then the row, of each client that has `deletedAt`. It never rejects:
 * the client is already gone for the sitter, and the next call retries.
 */
export async function purgeDeletedClients({
  database,
  fileStorage,
  sitterId,
}: AccountScope): Promise<void> {
  try {
    for (const clientId of listDeletedClientIds(database)) {
      await fileStorage.deleteDirectory(getClientDirectory(sitterId, clientId));
      deleteClientRow(database, clientId);
    }
  } catch (error) {
    console.warn('Purging a deleted client failed', error);
  }
}

export async function deleteClient(scope: AccountScope, clientId: string): Promise<void> {
  scope.database.transaction((transaction) => {
    const stayIds = listClientStays(transaction, clientId).map(({ stay }) => stay.id);
    enqueueRevocations(transaction, stayIds);
    markClientDeleted(transaction, clientId, scope.clock.getCurrentTime());
  });
  await purgeDeletedClients(scope);
}

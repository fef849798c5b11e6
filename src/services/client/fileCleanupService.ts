import { deleteClientRow, listDeletedClientIds } from '@/database/queries/clientQueries';
import { dequeueFileDeletions, listFileDeletions } from '@/database/queries/fileDeletionQueries';
import { getClientDirectory, type AccountScope } from '@/services/accountScope';

/**
 * Removes the directories of deleted clients and the queued files. It never rejects: the deletion
 * that the sitter asked for is already committed, and the next call retries what remains.
 */
export async function deleteQueuedFiles({
  database,
  fileStorage,
  sitterId,
}: AccountScope): Promise<void> {
  try {
    for (const clientId of listDeletedClientIds(database)) {
      await fileStorage.deleteDirectory(getClientDirectory(sitterId, clientId));
      deleteClientRow(database, clientId);
    }

    const paths = listFileDeletions(database);
    if (paths.length === 0) return;
    for (const path of paths) await fileStorage.deleteFile(path);
    dequeueFileDeletions(database, paths);
  } catch (error) {
    console.warn('File cleanup failed; the remaining entries stay queued', error);
  }
}

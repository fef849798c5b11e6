import { deleteOrphanFileRows, listOrphanFiles } from '@/database/queries/orphanFileQueries';
import type { RelativePath } from '@/domain/types';
import type { AccountScope } from '@/services/accountScope';

// A file and its row cannot change in one transaction. Its path is listed in `orphan_files` for as
// long as the file may exist without the row, so that the next launch can complete the cleanup.

/** Each batch is one commit. A deleted stay can have thousands of files. */
const DELETION_BATCH_SIZE = 200;

/** Never rejects: after a failure, `paths` stay listed for the next launch. */
export async function deleteOrphanFiles(
  { database, fileStorage }: AccountScope,
  paths: RelativePath[]
): Promise<void> {
  for (let index = 0; index < paths.length; index += DELETION_BATCH_SIZE) {
    const batch = paths.slice(index, index + DELETION_BATCH_SIZE);
    try {
      await Promise.all(batch.map((path) => fileStorage.deleteFile(path)));
      deleteOrphanFileRows(database, batch);
    } catch (error) {
      console.warn('Deleting orphan files failed', error);
    }
  }
}

/** Call it only at launch: later, it would also delete the files of an import in progress. */
export async function deleteUnusedFiles(scope: AccountScope): Promise<void> {
  const paths = listOrphanFiles(scope.database);
  await scope.fileStorage.deleteAllTemporaryFiles();
  await deleteOrphanFiles(scope, paths);
}

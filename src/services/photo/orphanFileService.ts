import { deleteOrphanFileRows, listOrphanFiles } from '@/database/queries/orphanFileQueries';
import type { RelativePath } from '@/domain/types';
import type { AccountScope } from '@/services/accountScope';

// A file and its row cannot change in one transaction. Its path is listed in `orphan_files` for as
// long as the file may exist without the row, so that the next launch can complete the cleanup.

/** Never rejects: after a failure, `paths` stay listed for the next launch. */
export async function deleteOrphanFiles(
  { database, fileStorage }: AccountScope,
  paths: RelativePath[]
): Promise<void> {
  for (const path of paths) {
    try {
      await fileStorage.deleteFile(path);
      deleteOrphanFileRows(database, [path]);
    } catch (error) {
      console.warn('Deleting an orphan file failed', error);
    }
  }
}

/** Call it only at launch: later, it would also delete the files of an import in progress. */
export async function deleteUnusedFiles(scope: AccountScope): Promise<void> {
  const paths = listOrphanFiles(scope.database);
  await scope.fileStorage.deleteAllTemporaryFiles();
  await deleteOrphanFiles(scope, paths);
}

import { enqueueFileDeletions } from '@/database/queries/fileDeletionQueries';
import { enqueueRevocations } from '@/database/queries/revocationQueries';
import { deleteStayRow, listStayFilePaths, updateStayRow } from '@/database/queries/stayQueries';
import type { AccountScope } from '@/services/accountScope';
import { deleteQueuedFiles } from '@/services/client/fileCleanupService';

export function endStay({ database, clock }: AccountScope, stayId: string): void {
  updateStayRow(database, stayId, { endedAt: clock.getCurrentTime() });
}

export async function deleteStay(scope: AccountScope, stayId: string): Promise<void> {
  scope.database.transaction((transaction) => {
    enqueueRevocations(transaction, [stayId]);
    enqueueFileDeletions(transaction, listStayFilePaths(transaction, stayId));
    deleteStayRow(transaction, stayId);
  });
  await deleteQueuedFiles(scope);
}

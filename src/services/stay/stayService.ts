import { insertOrphanFiles } from '@/database/queries/orphanFileQueries';
import { enqueueRevocations } from '@/database/queries/revocationQueries';
import {
  deleteStayRow,
  findStay,
  listStayFilePaths,
  updateStayRow,
  upsertStay,
} from '@/database/queries/stayQueries';
import type { StayFormValues } from '@/domain/stayForm';
import { getScheduledEndAt } from '@/domain/stayStatus';
import type { AccountScope } from '@/services/accountScope';
import { deleteOrphanFiles } from '@/services/photo/orphanFileService';

interface StayChange {
  /** A stay is created when no stay has this id. */
  stayId: string;
  clientId: string;
  values: StayFormValues;
  /** Reopens the stay even when its end date does not move. */
  isExtension?: boolean;
}

export function saveStay(
  { database }: AccountScope,
  { stayId, clientId, values, isExtension }: StayChange
): void {
  const savedStay = findStay(database, stayId);
  const keepsEndedAt = savedStay && !isExtension && values.endDate <= savedStay.endDate;
  upsertStay(database, {
    ...values,
    id: stayId,
    clientId,
    scheduledEndAt: getScheduledEndAt(values.endDate),
    endedAt: keepsEndedAt ? savedStay.endedAt : null,
  });
}

export function endStay({ database, clock }: AccountScope, stayId: string): void {
  updateStayRow(database, stayId, { endedAt: clock.getCurrentTime() });
}

export async function deleteStay(scope: AccountScope, stayId: string): Promise<void> {
  const filePaths = listStayFilePaths(scope.database, stayId);
  scope.database.transaction((transaction) => {
    enqueueRevocations(transaction, [stayId]);
    insertOrphanFiles(transaction, filePaths);
    deleteStayRow(transaction, stayId);
  });
  await deleteOrphanFiles(scope, filePaths);
}

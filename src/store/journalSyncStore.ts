import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

import type { JournalSyncStatus } from '@/domain/journalSyncStatus';

type StatusesByStayId = Partial<Record<string, JournalSyncStatus>>;

/** The status of each stay that has an active link. Only the journal worker writes it. */
export const useJournalSyncStore = create<StatusesByStayId>(() => ({}));

/** An unchanged status keeps its identity, so its subscribers do not render. */
export function replaceSyncStatuses(statuses: StatusesByStayId): void {
  useJournalSyncStore.setState((current) => replaceEqualDeep(current, statuses), true);
}

export function setSyncStatus(stayId: string, status: JournalSyncStatus | undefined): void {
  replaceSyncStatuses({ ...useJournalSyncStore.getState(), [stayId]: status });
}

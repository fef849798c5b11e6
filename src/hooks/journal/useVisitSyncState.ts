import type { SyncState } from '@/domain/types';
import { useJournalSyncStore } from '@/store/journalSyncStore';

/** Returns null unless the stay has an active link. */
export function useVisitSyncState(stayId: string, visitId: string): SyncState | null {
  return useJournalSyncStore((statuses) => statuses[stayId]?.syncStatesByVisitId[visitId] ?? null);
}

import { useJournalQuery } from './useJournalQuery';

import { countPendingRevocations } from '@/services/journal/revocationService';

export function usePendingRevocationCount(): number {
  return useJournalQuery(['pendingRevocationCount'], countPendingRevocations);
}

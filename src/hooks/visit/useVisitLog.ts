import type { UseQueryResult } from '@tanstack/react-query';

import { useScreenQuery } from '@/hooks/useScreenQuery';
import { readVisitLog, type VisitLog } from '@/services/visit/visitLogService';

export function useVisitLog(visitId: string): UseQueryResult<VisitLog | null> {
  return useScreenQuery(['visitLog', visitId], (scope) => readVisitLog(scope, visitId));
}

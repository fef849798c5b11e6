import type { UseQueryResult } from '@tanstack/react-query';

import { useScreenQuery } from '@/hooks/useScreenQuery';
import { readReportCard, type ReportCardDetails } from '@/services/reportCard/readReportCard';

export function useReportCard(visitId: string): UseQueryResult<ReportCardDetails | null> {
  return useScreenQuery(['reportCard', visitId], (scope) => readReportCard(scope, visitId));
}

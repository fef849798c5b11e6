import type { UseQueryResult } from '@tanstack/react-query';

import { useScreenQuery } from '@/hooks/useScreenQuery';
import { readPdfPlan, type PdfPlan } from '@/services/pdf/readPdfPlan';

export function usePdfPlan(stayId: string): UseQueryResult<PdfPlan | null> {
  return useScreenQuery(['pdfPlan', stayId], (scope) => readPdfPlan(scope, stayId));
}

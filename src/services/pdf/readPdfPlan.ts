import { findStayDetails, listVisitDetails } from '@/database/queries/detailQueries';
import { splitIntoPdfParts, type PdfPart } from '@/domain/pdfParts';
import type { StayDetails } from '@/domain/types';
import type { AccountScope } from '@/services/accountScope';

export interface PdfPlan extends StayDetails {
  /** Empty when no visit is finished. */
  parts: PdfPart[];
  hasUnfinishedVisit: boolean;
}

export function readPdfPlan({ database }: AccountScope, stayId: string): PdfPlan | null {
  const stayDetails = findStayDetails(database, stayId);
  if (!stayDetails) return null;

  const visits = listVisitDetails(database, stayId);
  const finishedVisits = visits.filter(({ visit }) => visit.status === 'finished');
  return {
    ...stayDetails,
    parts: splitIntoPdfParts(stayDetails.stay, finishedVisits),
    hasUnfinishedVisit: finishedVisits.length < visits.length,
  };
}

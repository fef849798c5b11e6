import { findStayDetails, loadVisitDetails } from '@/database/queries/detailQueries';
import { listLatestVisits } from '@/database/queries/timelineQueries';
import { findVisitInProgress } from '@/database/queries/visitQueries';
import type { StayDetails, VisitDetails } from '@/domain/types';
import type { AccountScope } from '@/services/accountScope';

const TIMELINE_PAGE_SIZE = 20;

export interface StayOverview extends StayDetails {
  hasFinishedVisit: boolean;
  hasVisitInProgress: boolean;
}

interface TimelinePage {
  visits: VisitDetails[];
  /** Null on the last page. */
  nextOffset: number | null;
}

export function readStayOverview({ database }: AccountScope, stayId: string): StayOverview | null {
  const details = findStayDetails(database, stayId);
  if (!details) return null;

  // At most one visit is in progress, so any two visits include a finished one.
  const latestVisits = listLatestVisits(database, stayId, { limit: 2 });
  return {
    ...details,
    hasFinishedVisit: latestVisits.some((visit) => visit.status === 'finished'),
    hasVisitInProgress: findVisitInProgress(database, stayId) !== null,
  };
}

export function readTimelinePage(
  { database }: AccountScope,
  stayId: string,
  offset: number
): TimelinePage {
  const visitRows = listLatestVisits(database, stayId, { limit: TIMELINE_PAGE_SIZE, offset });
  return {
    visits: loadVisitDetails(database, visitRows),
    nextOffset: visitRows.length === TIMELINE_PAGE_SIZE ? offset + TIMELINE_PAGE_SIZE : null,
  };
}

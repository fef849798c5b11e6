import type { AccountScope } from '../accountScope';

import { findStayDetails } from '@/database/queries/detailQueries';
import { findJournal, findLink, listActiveLinks } from '@/database/queries/journalQueries';
import { listRevocations } from '@/database/queries/revocationQueries';
import type { JournalOverview } from '@/domain/journal';
import type { StayDetails } from '@/domain/types';

export type StayJournal = JournalOverview & StayDetails;

export function readStayJournal({ database }: AccountScope, stayId: string): StayJournal | null {
  const details = findStayDetails(database, stayId);
  if (!details) return null;
  return {
    ...details,
    link: findLink(database, stayId),
    hasUnconfirmedLink: findJournal(database, stayId)?.hasUnconfirmedLink ?? false,
    isRevocationPending: listRevocations(database).some(
      ({ target, mayHaveActiveLink }) => target === stayId && mayHaveActiveLink
    ),
  };
}

/** Returns the stays that have an active link. */
export function readSharedStays({ database, clock }: AccountScope): StayDetails[] {
  return listActiveLinks(database, clock.getCurrentTime()).flatMap(
    ({ stayId }) => findStayDetails(database, stayId) ?? []
  );
}

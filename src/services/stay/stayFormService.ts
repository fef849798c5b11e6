import { findClient } from '@/database/queries/clientQueries';
import { listClientPets } from '@/database/queries/petQueries';
import { findStay } from '@/database/queries/stayQueries';
import { findEarliestVisit, listLatestVisits } from '@/database/queries/timelineQueries';
import type { StayFormContext } from '@/domain/stayForm';
import type { Client } from '@/domain/types';
import { getVisitDate } from '@/domain/visitTimes';
import type { StackRoutes } from '@/navigation/routes';
import type { AccountScope } from '@/services/accountScope';

export interface StayFormRecords extends StayFormContext {
  client: Client;
}

export function readStayFormRecords(
  { database }: AccountScope,
  { clientId, stayId, repeatedStayId, isExtension = false }: StackRoutes['StayForm']
): StayFormRecords | null {
  const client = findClient(database, clientId);
  const editedStay = stayId ? findStay(database, stayId) : null;
  if (!client || (stayId && !editedStay)) return null;

  const firstVisit = editedStay && findEarliestVisit(database, editedStay.id);
  const lastVisit = editedStay && listLatestVisits(database, editedStay.id, { limit: 1 })[0];
  return {
    client,
    pets: listClientPets(database, clientId).filter(
      (pet) => pet.archivedAt === null || editedStay?.petIds.includes(pet.id)
    ),
    editedStay,
    repeatedStay: repeatedStayId ? findStay(database, repeatedStayId) : null,
    isExtension,
    firstVisitDate: firstVisit ? getVisitDate(firstVisit) : null,
    lastVisitDate: lastVisit ? getVisitDate(lastVisit) : null,
  };
}

import { listClients } from '@/database/queries/clientQueries';
import { listUnarchivedPets } from '@/database/queries/petQueries';
import { listAgendaStays } from '@/database/queries/todayQueries';
import { getStayStatus } from '@/domain/stayStatus';
import { toSearchKey } from '@/domain/text';
import { toLocalDate } from '@/domain/time';
import type { Client, Pet } from '@/domain/types';
import type { AccountScope } from '@/services/accountScope';

export interface ClientSummary {
  client: Client;
  pets: Pet[];
  hasActiveStay: boolean;
  /** Covers the owner's name, then the pets' names. */
  searchKey: string;
}

function listActiveClientIds({ database, clock }: AccountScope): string[] {
  const currentTime = clock.getCurrentTime();
  return listAgendaStays(database, {
    minScheduledEndAt: currentTime,
    maxStartDate: toLocalDate(currentTime),
    includedStayIds: [],
  })
    .filter(
      ({ stay, lastVisitStartedAt }) =>
        getStayStatus(stay, lastVisitStartedAt !== null, currentTime) === 'active'
    )
    .map(({ client }) => client.id);
}

/** Sorted by owner name, ignoring case and accents. */
export function readClientSummaries(scope: AccountScope): ClientSummary[] {
  const activeClientIds = new Set(listActiveClientIds(scope));
  const petsByClientId = new Map<string, Pet[]>();
  for (const pet of listUnarchivedPets(scope.database)) {
    petsByClientId.set(pet.clientId, [...(petsByClientId.get(pet.clientId) ?? []), pet]);
  }

  const summaries = listClients(scope.database).map((client) => {
    const pets = petsByClientId.get(client.id) ?? [];
    const searchKey = toSearchKey([client.ownerName, ...pets.map((pet) => pet.name)].join(' '));
    return { client, pets, hasActiveStay: activeClientIds.has(client.id), searchKey };
  });
  return summaries.sort((first, second) => (first.searchKey < second.searchKey ? -1 : 1));
}

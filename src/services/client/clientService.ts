import { isClientLimitReached } from './clientLimitService';
import { replacePets } from './petService';

import { findClient, upsertClient } from '@/database/queries/clientQueries';
import {
  hasPetHistory,
  listClientPets,
  listUnarchivedMedications,
} from '@/database/queries/petQueries';
import { listClientStays, type CountedStay } from '@/database/queries/stayQueries';
import type { ClientValues, PetProfile } from '@/domain/clientForm';
import type { Client } from '@/domain/types';
import type { AccountScope } from '@/services/accountScope';
import { deleteOrphanFiles } from '@/services/photo/orphanFileService';

export interface ClientProfile {
  client: Client;
  /** Includes the archived pets. */
  pets: PetProfile[];
  /** Newest first. */
  stays: CountedStay[];
}

interface ClientChange {
  /** A client is created when no client has this id. */
  clientId: string;
  values: ClientValues;
}

export function readClientProfile(
  { database }: AccountScope,
  clientId: string
): ClientProfile | null {
  const client = findClient(database, clientId);
  if (!client) return null;

  const pets = listClientPets(database, clientId).map((pet) => ({
    ...pet,
    medications: listUnarchivedMedications(database, pet.id),
    hasHistory: hasPetHistory(database, pet),
  }));
  return { client, pets, stays: listClientStays(database, clientId) };
}

export async function saveClient(
  scope: AccountScope,
  { clientId, values: { pets, ...columns } }: ClientChange
): Promise<{ status: 'saved' | 'client_limit_reached' }> {
  const { database, sitterId, clock } = scope;
  if (!findClient(database, clientId) && isClientLimitReached(scope)) {
    return { status: 'client_limit_reached' };
  }

  const currentTime = clock.getCurrentTime();
  const orphanPaths = database.transaction((transaction) => {
    upsertClient(transaction, {
      ...columns,
      id: clientId,
      sitterId,
      createdAt: currentTime,
      deletedAt: null,
    });
    return replacePets(transaction, clientId, pets, currentTime);
  });
  await deleteOrphanFiles(scope, orphanPaths);
  return { status: 'saved' };
}

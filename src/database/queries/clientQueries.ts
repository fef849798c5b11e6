import { and, count, eq, gte, isNull } from 'drizzle-orm';

import { clients, pets } from '@/database/schema/clients';
import { stays } from '@/database/schema/stays';
import type { Client, EpochMs } from '@/domain/types';
import type { Database } from '@/platform/databaseDriver';

const IS_NOT_DELETED = isNull(clients.deletedAt);

export function findClient(database: Database, clientId: string): Client | null {
  return (
    database
      .select()
      .from(clients)
      .where(and(eq(clients.id, clientId), IS_NOT_DELETED))
      .get() ?? null
  );
}

export function listClients(database: Database): Client[] {
  return database.select().from(clients).where(IS_NOT_DELETED).all();
}

export function listClientIds(database: Database, maxCount: number): string[] {
  return database
    .select({ id: clients.id })
    .from(clients)
    .where(IS_NOT_DELETED)
    .limit(maxCount)
    .all()
    .map((row) => row.id);
}

export function countClients(database: Database): number {
  const row = database.select({ clientCount: count() }).from(clients).where(IS_NOT_DELETED).get();
  return row?.clientCount ?? 0;
}

export function upsertClient(database: Database, client: Client): void {
  const { ownerName, phone, channel, lang } = client;
  database
    .insert(clients)
    .values(client)
    .onConflictDoUpdate({ target: clients.id, set: { ownerName, phone, channel, lang } })
    .run();
}

/** Deletes every row below the client, and keeps its own row until its files are removed. */
export function markClientDeleted(database: Database, clientId: string, deletedAt: EpochMs): void {
  // Stays go first: their medication records restrict the deletion of the pets' medications.
  database.delete(stays).where(eq(stays.clientId, clientId)).run();
  database.delete(pets).where(eq(pets.clientId, clientId)).run();
  database.update(clients).set({ deletedAt }).where(eq(clients.id, clientId)).run();
}

export function listDeletedClientIds(database: Database): string[] {
  // SQLite searches the index for a range, but scans the table for IS NOT NULL.
  return database
    .select({ id: clients.id })
    .from(clients)
    .where(gte(clients.deletedAt, 0))
    .all()
    .map((row) => row.id);
}

export function deleteClientRow(database: Database, clientId: string): void {
  database.delete(clients).where(eq(clients.id, clientId)).run();
}

import { createSignedInPhone, type SignedInPhone } from './createSignedInPhone';
import type { TestPhone } from './createTestPhone';
import { seedClient, type SeededClient } from '../data/seedClient';
import type { ClientSeed, VisitSeed } from '../data/seedTypes';

import type { Account } from '@/api/generated';
import type { JournalSyncStatus } from '@/domain/journalSyncStatus';
import type { AccountScope } from '@/services/accountScope';
import { startJournalWorker, syncJournals } from '@/services/journal/journalWorker';
import { shareJournal } from '@/services/journal/shareService';
import { saveNote } from '@/services/visit/noteService';
import { useJournalSyncStore } from '@/store/journalSyncStore';

export const SNAPSHOT_ROUTE = 'PUT /stays/{id}/snapshot';
export const PHOTO_ROUTE = 'PUT /photos/{id}';
export const CREATE_LINK_ROUTE = 'POST /stays/{id}/link';
export const REVOKE_LINK_ROUTE = 'DELETE /stays/{id}/link';

interface StayOptions {
  client?: ClientSeed;
  visit?: VisitSeed;
  account?: Partial<Account>;
}

export interface JournalStay extends SeededClient {
  stayId: string;
  visitId: string;
}

export type JournalPhone = SignedInPhone & JournalStay;

let stopCurrentWorker: (() => void) | null = null;

/** Call it after each test that has started a worker. */
export function stopWorker(): void {
  stopCurrentWorker?.();
  stopCurrentWorker = null;
}

export function startWorker(scope: AccountScope): void {
  stopWorker();
  stopCurrentWorker = startJournalWorker(scope, { onLinkChange() {}, onPause() {} });
}

/** Adds a client with a stay from January 10 to 14 and one visit with two photos. */
export async function seedJournalStay(
  { scope }: SignedInPhone,
  { client, visit }: StayOptions = {}
): Promise<JournalStay> {
  const seeded = await seedClient(scope, {
    stays: [{ dayOffsets: [-2, 2], visits: [{ photos: ['miso-1', 'miso-2'], ...visit }] }],
    ...client,
  });
  return { ...seeded, stayId: seeded.stays[0]!.id, visitId: seeded.visits[0]!.id };
}

export async function createUnsharedPhone(options: StayOptions = {}): Promise<JournalPhone> {
  const phone = await createSignedInPhone(options.account);
  return { ...phone, ...(await seedJournalStay(phone, options)) };
}

/** The journal is up to date, the worker is running and the request log is empty. */
export async function createSharedPhone(options: StayOptions = {}): Promise<JournalPhone> {
  const phone = await createUnsharedPhone(options);
  startWorker(phone.scope);
  await shareJournal(phone.scope, phone.stayId);
  await syncJournals(phone.scope);
  phone.server.requests.length = 0;
  return phone;
}

export function listRoutes({ server }: TestPhone): string[] {
  return server.requests.map((request) => request.route);
}

export function getSyncStatus(stayId: string): JournalSyncStatus | undefined {
  return useJournalSyncStore.getState()[stayId];
}

export async function syncNote(
  { scope, visitId }: JournalPhone,
  note = 'Ate everything'
): Promise<void> {
  saveNote(scope, { visitId, note });
  await syncJournals(scope);
}

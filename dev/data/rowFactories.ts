import { clients, medications, pets } from '@/database/schema/clients';
import { stays } from '@/database/schema/stays';
import { visits } from '@/database/schema/visits';
import { ALL_WEEKDAYS } from '@/domain/staySchedule';
import { getScheduledEndAt } from '@/domain/stayStatus';
import { getUtcOffsetMinutes, MINUTE_MS, toLocalDate } from '@/domain/time';
import type { Client, Medication, Pet, Stay, Visit } from '@/domain/types';
import type { AccountScope } from '@/services/accountScope';

export function insertClient(scope: AccountScope, overrides: Partial<Client> = {}): Client {
  const client: Client = {
    id: scope.cryptography.createUuid(),
    sitterId: scope.sitterId,
    ownerName: 'Marie Roy',
    phone: '+15145550134',
    channel: 'whatsapp',
    lang: 'en',
    createdAt: scope.clock.getCurrentTime(),
    deletedAt: null,
    ...overrides,
  };
  scope.database.insert(clients).values(client).run();
  return client;
}

export function insertPet(
  scope: AccountScope,
  clientId: string,
  overrides: Partial<Pet> = {}
): Pet {
  const pet: Pet = {
    id: scope.cryptography.createUuid(),
    clientId,
    name: 'Miso',
    species: 'cat',
    notes: null,
    photoUri: null,
    sortIndex: 0,
    archivedAt: null,
    ...overrides,
  };
  scope.database.insert(pets).values(pet).run();
  return pet;
}

export function insertMedication(
  scope: AccountScope,
  petId: string,
  overrides: Partial<Medication> = {}
): Medication {
  const medication: Medication = {
    id: scope.cryptography.createUuid(),
    petId,
    name: 'Insulin',
    dose: '2 units',
    sortIndex: 0,
    archivedAt: null,
    ...overrides,
  };
  scope.database.insert(medications).values(medication).run();
  return medication;
}

/** By default the stay covers today only. */
export function insertStay(
  scope: AccountScope,
  values: Pick<Stay, 'clientId' | 'petIds'> & Partial<Stay>
): Stay {
  const startDate = values.startDate ?? toLocalDate(scope.clock.getCurrentTime());
  const endDate = values.endDate ?? startDate;
  const stay: Stay = {
    id: scope.cryptography.createUuid(),
    startDate,
    endDate,
    scheduledEndAt: getScheduledEndAt(endDate),
    endedAt: null,
    visitsPerDay: 1,
    visitWeekdays: ALL_WEEKDAYS,
    ...values,
  };
  scope.database.insert(stays).values(stay).run();
  return stay;
}

/** By default the visit lasted 30 minutes and has just finished. */
export function insertVisit(
  scope: AccountScope,
  stayId: string,
  overrides: Partial<Visit> = {}
): Visit {
  const startedAt = overrides.startedAt ?? scope.clock.getCurrentTime() - 30 * MINUTE_MS;
  const endedAt =
    overrides.status === 'in_progress' ? null : (overrides.endedAt ?? startedAt + 30 * MINUTE_MS);
  const visit: Visit = {
    id: scope.cryptography.createUuid(),
    stayId,
    status: 'finished',
    startedAt,
    startUtcOffsetMinutes: getUtcOffsetMinutes(startedAt),
    endUtcOffsetMinutes: endedAt === null ? null : getUtcOffsetMinutes(endedAt),
    startTimeSource: 'captured',
    timeSource: 'captured',
    lat: 45.534712,
    lng: -73.584963,
    accuracyM: 12,
    placeLabel: 'Rue Fabre, Montréal',
    locationStatus: 'captured',
    tasks: [],
    note: '',
    needsAttention: false,
    cardSentAt: null,
    ...overrides,
    endedAt,
  };
  scope.database.insert(visits).values(visit).run();
  return visit;
}

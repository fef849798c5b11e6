import { insertClient, insertMedication, insertPet, insertStay, insertVisit } from './rowFactories';
import type { ClientSeed, DemoPhotoName, PetSeed, VisitSeed } from './seedTypes';

import { findVisitDetails } from '@/database/queries/detailQueries';
import { insertMedicationRecord } from '@/database/queries/medicationRecordQueries';
import { photos } from '@/database/schema/visits';
import { addLocalDays, MINUTE_MS, toInstant, toLocalDate } from '@/domain/time';
import type { Client, EpochMs, LocalDate, Medication, Pet, Stay, Visit } from '@/domain/types';
import type { TemporaryImage } from '@/platform/imageProcessor';
import { getClientDirectory, type AccountScope } from '@/services/accountScope';

export interface SeedScope extends AccountScope {
  copyDemoPhoto: (name: DemoPhotoName) => Promise<TemporaryImage>;
}

export interface SeededClient {
  client: Client;
  pets: SeededPet[];
  stays: Stay[];
  visits: Visit[];
}

interface SeededPet extends Pet {
  medications: Medication[];
}

export async function seedClient(scope: SeedScope, seed: ClientSeed = {}): Promise<SeededClient> {
  const { pets: petSeeds = [{}], stays: staySeeds = [], ...overrides } = seed;
  const client = insertClient(scope, overrides);
  const seeded: SeededClient = { client, pets: [], stays: [], visits: [] };

  for (const [sortIndex, petSeed] of petSeeds.entries()) {
    seeded.pets.push(await seedPet(scope, client.id, { sortIndex, ...petSeed }));
  }
  for (const { dayOffsets, visits = [], ...stayOverrides } of staySeeds) {
    const stay = insertStay(scope, {
      clientId: client.id,
      petIds: seeded.pets.map((pet) => pet.id),
      startDate: getRelativeDate(scope, dayOffsets?.[0] ?? 0),
      endDate: getRelativeDate(scope, dayOffsets?.[1] ?? 0),
      ...stayOverrides,
    });
    seeded.stays.push(stay);
    for (const visitSeed of visits)
      seeded.visits.push(await seedVisit(scope, seeded, stay.id, visitSeed));
  }
  return seeded;
}

async function seedPet(
  scope: SeedScope,
  clientId: string,
  { photo, medications = [], ...overrides }: PetSeed
): Promise<SeededPet> {
  const photoUri = photo ? (await storeDemoPhoto(scope, clientId, photo)).path : null;
  const pet = insertPet(scope, clientId, { photoUri, ...overrides });
  return {
    ...pet,
    medications: medications.map((medication, sortIndex) =>
      insertMedication(scope, pet.id, { sortIndex, ...medication })
    ),
  };
}

async function seedVisit(
  scope: SeedScope,
  { client, pets }: SeededClient,
  stayId: string,
  seed: VisitSeed
): Promise<Visit> {
  const {
    start,
    durationMinutes = 30,
    minutesSinceEnd = 0,
    isCardSent,
    photos: photoNames = [],
    hasMissingPhoto,
    medicationOutcome,
    ...overrides
  } = seed;
  const durationMs = durationMinutes * MINUTE_MS;
  const startedAt = start
    ? getRelativeInstant(scope, ...start)
    : (seed.startedAt ?? scope.clock.getCurrentTime() - minutesSinceEnd * MINUTE_MS - durationMs);
  const endedAt = startedAt + durationMs;
  const visit = insertVisit(scope, stayId, {
    startedAt,
    endedAt,
    cardSentAt: isCardSent ? endedAt : null,
    ...overrides,
  });

  for (const [sortIndex, name] of photoNames.entries())
    await seedPhoto(scope, client.id, visit, name, sortIndex);
  const missingPhoto = hasMissingPhoto && findVisitDetails(scope.database, visit.id)?.photos[0];
  if (missingPhoto) await scope.fileStorage.deleteFile(missingPhoto.localUri);
  if (!medicationOutcome) return visit;

  for (const pet of pets) {
    for (const { id, name, dose } of pet.medications) {
      insertMedicationRecord(scope.database, {
        visitId: visit.id,
        medicationId: id,
        petName: pet.name,
        medicationName: name,
        dose,
        outcome: medicationOutcome,
        recordedAt: startedAt + durationMs / 4,
      });
    }
  }
  return visit;
}

async function seedPhoto(
  scope: SeedScope,
  clientId: string,
  visit: Visit,
  name: DemoPhotoName,
  sortIndex: number
): Promise<void> {
  const { path, width, height } = await storeDemoPhoto(scope, clientId, name);
  const thumbnail = await storeDemoPhoto(scope, clientId, name);
  scope.database
    .insert(photos)
    .values({
      id: scope.cryptography.createUuid(),
      visitId: visit.id,
      localUri: path,
      thumbnailUri: thumbnail.path,
      width,
      height,
      takenAt: visit.startedAt,
      sortIndex,
    })
    .run();
}

async function storeDemoPhoto(
  scope: SeedScope,
  clientId: string,
  name: DemoPhotoName
): Promise<TemporaryImage & { path: string }> {
  const image = await scope.copyDemoPhoto(name);
  const path = `${getClientDirectory(scope.sitterId, clientId)}/${scope.cryptography.createUuid()}.jpg`;
  await scope.fileStorage.storeFile(image.uri, path);
  return { ...image, path };
}

function getRelativeDate(scope: AccountScope, dayOffset: number): LocalDate {
  return addLocalDays(toLocalDate(scope.clock.getCurrentTime()), dayOffset);
}

function getRelativeInstant(
  scope: AccountScope,
  dayOffset: number,
  hours: number,
  minutes: number
): EpochMs {
  return toInstant({ date: getRelativeDate(scope, dayOffset), hours, minutes });
}

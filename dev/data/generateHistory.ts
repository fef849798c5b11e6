import { insertClient, insertPet, insertStay, insertVisit } from './rowFactories';

import { photos } from '@/database/schema/visits';
import { HOUR_MS, toLocalDate } from '@/domain/time';
import type { EpochMs, Photo } from '@/domain/types';
import type { AccountScope } from '@/services/accountScope';

/** Identical clients, each with one pet and one stay of two visits a day. */
export interface HistorySeed {
  petName: string;
  clientCount: number;
  visitsPerClient: number;
  /** An active stay has visits until yesterday. The others ended between 1 week and 3 years ago. */
  isActive: boolean;
}

const DAY_MS = 24 * HOUR_MS;
const VISIT_INTERVAL_MS = DAY_MS / 2;
const HISTORY_DAY_COUNT = 1000;
const PHOTOS_PER_VISIT = 3;

function generateVisit(
  scope: AccountScope,
  stayId: string,
  startedAt: EpochMs,
  photo: Photo
): void {
  const visit = insertVisit(scope, stayId, {
    startedAt,
    cardSentAt: startedAt + HOUR_MS,
    tasks: ['fed', 'water', 'litter'],
    note: 'Ate every bite, played with the feather wand, then napped in the sun.',
  });
  const photoRows = Array.from({ length: PHOTOS_PER_VISIT }, (_, sortIndex) => ({
    ...photo,
    id: scope.cryptography.createUuid(),
    visitId: visit.id,
    sortIndex,
  }));
  scope.database.insert(photos).values(photoRows).run();
}

/** The generated photo rows share the files of a photo that must already exist. */
export function generateHistory(scope: AccountScope, seed: HistorySeed): void {
  const photo = scope.database.select().from(photos).get();
  if (!photo) throw new Error('generateHistory requires one seeded photo');
  const currentTime = scope.clock.getCurrentTime();

  scope.database.transaction(() => {
    for (let clientIndex = 0; clientIndex < seed.clientCount; clientIndex++) {
      const ageDays = seed.isActive
        ? 1.1
        : 7 + (clientIndex / seed.clientCount) * HISTORY_DAY_COUNT;
      const lastStartedAt = Math.round(currentTime - ageDays * DAY_MS);
      const client = insertClient(scope, { ownerName: `Owner ${clientIndex}` });
      const pet = insertPet(scope, client.id, { name: `${seed.petName} ${clientIndex}` });
      const stay = insertStay(scope, {
        clientId: client.id,
        petIds: [pet.id],
        startDate: toLocalDate(lastStartedAt - seed.visitsPerClient * VISIT_INTERVAL_MS),
        endDate: toLocalDate(seed.isActive ? currentTime + 7 * DAY_MS : lastStartedAt),
        visitsPerDay: 2,
      });
      for (let visitIndex = 0; visitIndex < seed.visitsPerClient; visitIndex++) {
        generateVisit(scope, stay.id, lastStartedAt - visitIndex * VISIT_INTERVAL_MS, photo);
      }
    }
  });
}

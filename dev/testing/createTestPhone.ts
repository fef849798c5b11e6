import { createHash, randomUUID } from 'node:crypto';

import { MemoryDatePicker } from '../fakes/MemoryDatePicker';
import { addAccountRoutes } from '../fakes/api/accountRoutes';
import { addEntitlementRoutes } from '../fakes/api/entitlementRoutes';
import { createFakeServer } from '../fakes/api/fakeServer';
import { createFakeWebSockets } from '../fakes/api/fakeWebSockets';
import { addJournalRoutes } from '../fakes/api/journalRoutes';
import { createDeviceState } from '../fakes/deviceState';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFakeLocationProvider } from '../fakes/fakeLocationProvider';
import { applyNetworkOutcome, createFakeNetworkMonitor } from '../fakes/fakeNetwork';
import { createFakePdfPrinter } from '../fakes/fakePdfPrinter';
import { createFakeSharing } from '../fakes/fakeSharing';
import { createMemoryDatabaseDriver } from '../fakes/memoryDatabaseDriver';
import { createMemoryFileStorage } from '../fakes/memoryFileStorage';
import {
  createMemoryCardCapture,
  createMemoryImageProcessor,
  createMemoryPhotoPicker,
} from '../fakes/memoryImages';
import { createMemoryKeyValueStorage } from '../fakes/memoryKeyValueStorage';

import type { Account } from '@/api/generated';
import { createHttpClient } from '@/api/httpClient';
import type { DeviceLocale } from '@/platform/device';
import type { AppDependencies } from '@/services/dependencies';

/** Tuesday, January 12, 2027, 9:41 in the zone of the tests. */
export const TEST_START_TIME = new Date(2027, 0, 12, 9, 41).getTime();

export type TestPhone = ReturnType<typeof createTestPhone>;

function createTestClock() {
  let currentTime = TEST_START_TIME;
  return {
    getCurrentTime: () => currentTime,
    advanceTime(durationMs: number): void {
      currentTime += durationMs;
    },
  };
}

/** A signed-out phone made of in-memory fakes, with an in-memory server that knows one account. */
export function createTestPhone(accountOverrides: Partial<Account> = {}) {
  const device = createDeviceState();
  const clock = createTestClock();
  const fileStorage = createMemoryFileStorage(device);
  const photoPicker = createMemoryPhotoPicker(device, fileStorage);
  const webSockets = createFakeWebSockets();
  const deviceLocale: DeviceLocale = {
    getLanguageCodes: () => ['en'],
    getRegionCode: () => 'CA',
    uses24HourClock: () => false,
  };

  const server = createFakeServer({
    id: randomUUID(),
    businessName: 'Happy Tails Pet Care',
    defaultLang: 'en',
    accentColor: 'pink',
    logoVersion: null,
    plan: 'pro_lifetime',
    planExpiresAt: null,
    entitlement: null,
    ...accountOverrides,
  });
  const accountServer = addAccountRoutes(server);
  const entitlementServer = addEntitlementRoutes(server, clock);
  const journalServer = addJournalRoutes(server, clock);
  const httpClient = createHttpClient('http://api.test');
  httpClient.defaults.adapter = applyNetworkOutcome(device, server.adapter);

  const dependencies: AppDependencies = {
    ...createFakeSharing(device),
    httpClient,
    openWebSocket: webSockets.openWebSocket,
    databaseDriver: createMemoryDatabaseDriver(device),
    fileStorage,
    secureStorage: createMemoryKeyValueStorage(),
    preferenceStorage: createMemoryKeyValueStorage(),
    locationProvider: createFakeLocationProvider(device, clock),
    photoPicker,
    imageProcessor: createMemoryImageProcessor(device, fileStorage),
    cardCapture: createMemoryCardCapture(device, fileStorage),
    pdfPrinter: createFakePdfPrinter(device, fileStorage.createTemporaryFile),
    DatePicker: MemoryDatePicker,
    billing: createFakeBilling(device, {
      getCurrentTime: clock.getCurrentTime,
      createUuid: randomUUID,
      storage: createMemoryKeyValueStorage(),
    }),
    networkMonitor: createFakeNetworkMonitor(device),
    clock,
    deviceLocale,
    systemAppearance: { setColorScheme() {} },
    haptics: { playLightImpact: () => device.recordEvent({ type: 'haptic_played' }) },
    cryptography: {
      createUuid: randomUUID,
      hashText: async (text) => createHash('sha256').update(text).digest('hex'),
    },
  };

  return {
    dependencies,
    device,
    clock,
    fileStorage,
    photoPicker,
    webSockets,
    server,
    accountServer,
    entitlementServer,
    journalServer,
  };
}

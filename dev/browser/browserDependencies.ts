import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';

import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserDatabaseDriver } from './browserDatabaseDriver';
import { createBrowserFileStorage } from './browserFileStorage';
import {
  createBrowserCardCapture,
  createBrowserImageProcessor,
  createBrowserPhotoPicker,
} from './browserImages';
import type { DeviceState } from '../fakes/deviceState';
import { createFakeBilling } from '../fakes/fakeBilling';
import { createFakeLocationProvider } from '../fakes/fakeLocationProvider';
import { applyNetworkOutcome, createFakeNetworkMonitor } from '../fakes/fakeNetwork';
import { createFakePdfPrinter } from '../fakes/fakePdfPrinter';
import { createFakeSharing } from '../fakes/fakeSharing';
import { getApiUrl } from '../getApiUrl';

import { createHttpClient } from '@/api/httpClient';
import type { Cryptography, DeviceLocale } from '@/platform/device';
import type { AppDependencies } from '@/services/dependencies';

const deviceLocale: DeviceLocale = {
  getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
  getRegionCode: () => new Intl.Locale(navigator.language).region ?? null,
  uses24HourClock: () =>
    !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12,
};

const cryptography: Cryptography = {
  createUuid: () => crypto.randomUUID(),
  async hashText(text) {
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
      ''
    );
  },
};

export async function createBrowserDependencies(device: DeviceState): Promise<AppDependencies> {
  const clock = { getCurrentTime: () => Date.now() };
  const httpClient = createHttpClient(getApiUrl(location.hostname));
  httpClient.defaults.adapter = applyNetworkOutcome(device, getAdapter('xhr'));

  return {
    ...createFakeSharing(device),
    httpClient,
    openWebSocket: (url) => new WebSocket(url),
    // Saving copies the whole database, which a phone never does, so the benchmarks disable it.
    databaseDriver: createBrowserDatabaseDriver(device, location.search !== '?database=memory'),
    fileStorage: await createBrowserFileStorage(device),
    secureStorage: AsyncStorage,
    preferenceStorage: AsyncStorage,
    locationProvider: createFakeLocationProvider(device, clock),
    photoPicker: createBrowserPhotoPicker(device),
    imageProcessor: createBrowserImageProcessor(device),
    cardCapture: createBrowserCardCapture(device),
    pdfPrinter: createFakePdfPrinter(device, (html) =>
      URL.createObjectURL(new Blob([html], { type: 'text/html' }))
    ),
    DatePicker: BrowserDatePicker,
    billing: createFakeBilling(device, {
      ...clock,
      createUuid: cryptography.createUuid,
      storage: AsyncStorage,
    }),
    networkMonitor: createFakeNetworkMonitor(device),
    clock,
    deviceLocale,
    systemAppearance: { setColorScheme() {} },
    haptics: { playLightImpact: () => device.recordEvent({ type: 'haptic_played' }) },
    cryptography,
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createHttpClient } from '@/api/httpClient';
import type { Billing } from '@/platform/billing';
import { ExpoDatePicker } from '@/platform/expo/ExpoDatePicker';
import { expoCardCapture } from '@/platform/expo/expoCardCapture';
import { expoClipboard } from '@/platform/expo/expoClipboard';
import { expoCryptography } from '@/platform/expo/expoCryptography';
import { createExpoDatabaseDriver } from '@/platform/expo/expoDatabaseDriver';
import { expoDeviceLocale } from '@/platform/expo/expoDeviceLocale';
import { expoFileStorage } from '@/platform/expo/expoFileStorage';
import { expoHaptics } from '@/platform/expo/expoHaptics';
import { expoImageProcessor } from '@/platform/expo/expoImageProcessor';
import { expoLocationProvider } from '@/platform/expo/expoLocationProvider';
import { expoMediaLibrary } from '@/platform/expo/expoMediaLibrary';
import { expoNetworkMonitor } from '@/platform/expo/expoNetworkMonitor';
import { expoPdfPrinter } from '@/platform/expo/expoPdfPrinter';
import { expoPhotoPicker } from '@/platform/expo/expoPhotoPicker';
import { expoSecureStorage } from '@/platform/expo/expoSecureStorage';
import { expoShareSheet } from '@/platform/expo/expoShareSheet';
import { expoSmsComposer } from '@/platform/expo/expoSmsComposer';
import { expoSystemAppearance } from '@/platform/expo/expoSystemAppearance';
import { expoUrlOpener } from '@/platform/expo/expoUrlOpener';
import type { AppDependencies } from '@/services/dependencies';

interface ExpoDependencyOptions {
  apiUrl: string;
  /** A parameter because Expo Go lacks the native module of expo-iap. */
  billing: Billing;
}

export function createExpoDependencies({
  apiUrl,
  billing,
}: ExpoDependencyOptions): AppDependencies {
  return {
    httpClient: createHttpClient(apiUrl),
    openWebSocket: (url) => new WebSocket(url),
    databaseDriver: createExpoDatabaseDriver(),
    fileStorage: expoFileStorage,
    secureStorage: expoSecureStorage,
    preferenceStorage: AsyncStorage,
    locationProvider: expoLocationProvider,
    photoPicker: expoPhotoPicker,
    imageProcessor: expoImageProcessor,
    cardCapture: expoCardCapture,
    shareSheet: expoShareSheet,
    smsComposer: expoSmsComposer,
    urlOpener: expoUrlOpener,
    mediaLibrary: expoMediaLibrary,
    clipboard: expoClipboard,
    pdfPrinter: expoPdfPrinter,
    DatePicker: ExpoDatePicker,
    billing,
    networkMonitor: expoNetworkMonitor,
    clock: { getCurrentTime: () => Date.now() },
    deviceLocale: expoDeviceLocale,
    systemAppearance: expoSystemAppearance,
    haptics: expoHaptics,
    cryptography: expoCryptography,
  };
}

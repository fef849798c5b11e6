import type { AxiosInstance } from 'axios';

import type { Billing } from '@/platform/billing';
import type { CardCapture } from '@/platform/cardCapture';
import type { DatabaseDriver } from '@/platform/databaseDriver';
import type { DatePicker } from '@/platform/datePicker';
import type {
  Clock,
  Cryptography,
  DeviceLocale,
  Haptics,
  NetworkMonitor,
  SystemAppearance,
} from '@/platform/device';
import type { FileStorage } from '@/platform/fileStorage';
import type { ImageProcessor } from '@/platform/imageProcessor';
import type { KeyValueStorage } from '@/platform/keyValueStorage';
import type { LocationProvider } from '@/platform/locationProvider';
import type { PdfPrinter } from '@/platform/pdfPrinter';
import type { PhotoPicker } from '@/platform/photoPicker';
import type {
  Clipboard,
  MediaLibrary,
  ShareSheet,
  SmsComposer,
  UrlOpener,
} from '@/platform/sharing';

/** Everything that differs between a phone, a browser and a test. An entry point supplies it. */
export interface AppDependencies {
  /** Carries the server's address as its `baseURL`. */
  httpClient: AxiosInstance;
  openWebSocket: (url: string) => WebSocket;
  databaseDriver: DatabaseDriver;
  fileStorage: FileStorage;
  secureStorage: KeyValueStorage;
  preferenceStorage: KeyValueStorage;
  locationProvider: LocationProvider;
  photoPicker: PhotoPicker;
  imageProcessor: ImageProcessor;
  cardCapture: CardCapture;
  shareSheet: ShareSheet;
  smsComposer: SmsComposer;
  urlOpener: UrlOpener;
  mediaLibrary: MediaLibrary;
  clipboard: Clipboard;
  pdfPrinter: PdfPrinter;
  DatePicker: DatePicker;
  billing: Billing;
  networkMonitor: NetworkMonitor;
  clock: Clock;
  deviceLocale: DeviceLocale;
  systemAppearance: SystemAppearance;
  haptics: Haptics;
  cryptography: Cryptography;
}

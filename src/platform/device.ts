import type { EpochMs } from '@/domain/types';

export interface Clock {
  getCurrentTime(): EpochMs;
}

export interface NetworkMonitor {
  /** Calls `listener` when the phone goes from offline to online. Returns the unsubscribe function. */
  addReconnectListener(listener: () => void): () => void;
}

export interface DeviceLocale {
  /** Bare codes such as `fr`, in order of preference. */
  getLanguageCodes(): string[];
  /** ISO 3166-1 alpha-2. */
  getRegionCode(): string | null;
  uses24HourClock(): boolean;
}

export interface SystemAppearance {
  /** Applies to what the system draws in the app: dialogs, pickers, menus and the share sheet. */
  setColorScheme(colorScheme: 'light' | 'dark' | 'system'): void;
}

export interface Haptics {
  playLightImpact(): void;
}

export interface Cryptography {
  createUuid(): string;
  /** Returns the SHA-256 digest in hexadecimal. */
  hashText(text: string): Promise<string>;
}

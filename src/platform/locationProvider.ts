import type { EpochMs } from '@/domain/types';

interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationFix extends Coordinates {
  accuracyM: number | null;
  capturedAt: EpochMs;
}

interface Address {
  /** Without the house number. */
  street: string | null;
  town: string | null;
}

/** Neither `readFix` nor `findAddress` has a timeout; the caller supplies one. */
export interface LocationProvider {
  /** Prompts for foreground access if needed, and returns whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Reads one fix. Rejects when location services are off. */
  readFix(): Promise<LocationFix>;
  /** Reverse geocodes without reading the location. Rejects when offline. */
  findAddress(coordinates: Coordinates): Promise<Address | null>;
}

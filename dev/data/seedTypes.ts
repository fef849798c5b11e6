import type { Client, Medication, MedicationOutcome, Pet, Stay, Visit } from '@/domain/types';

export type DemoPhotoName =
  `${'miso' | 'pixel' | 'olive' | 'bruno' | 'nougat' | 'biscuit'}-${1 | 2}`;

export interface PetSeed extends Partial<Pet> {
  photo?: DemoPhotoName;
  medications?: Partial<Medication>[];
}

export interface VisitSeed extends Partial<Visit> {
  /** Days from today, with the clock time of the start. Replaces `startedAt`. */
  start?: [dayOffset: number, hours: number, minutes: number];
  durationMinutes?: number;
  /** Places a visit without a start before the current time. The default is 0. */
  minutesSinceEnd?: number;
  isCardSent?: boolean;
  photos?: DemoPhotoName[];
  /** Deletes the file of the cover photo, as a restore without files does. */
  hasMissingPhoto?: boolean;
  /** Recorded for every medication of the client's pets. */
  medicationOutcome?: MedicationOutcome;
}

export interface StaySeed extends Partial<Stay> {
  /** Days from today. The default is today only. */
  dayOffsets?: [start: number, end: number];
  visits?: VisitSeed[];
}

/** A client with everything below it, relative to today. It is plain JSON. */
export interface ClientSeed extends Partial<Client> {
  /** The default is one cat, Miso. */
  pets?: PetSeed[];
  stays?: StaySeed[];
}

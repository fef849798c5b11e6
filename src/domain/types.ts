/** An instant, in milliseconds since the Unix epoch. */
export type EpochMs = number;

/** A calendar date as `YYYY-MM-DD`. It has no zone and never passes through UTC. */
export type LocalDate = string;

/** A file path relative to the document directory, whose absolute path changes across updates. */
export type RelativePath = string;

export const LANGUAGES = ['en', 'fr', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ACCENT_COLORS = ['pink', 'blue', 'green', 'orange', 'purple', 'brown'] as const;
export type AccentColor = (typeof ACCENT_COLORS)[number];

export const CHANNELS = ['sms', 'whatsapp'] as const;
export type Channel = (typeof CHANNELS)[number];

export const SPECIES = ['dog', 'cat', 'other'] as const;
export type Species = (typeof SPECIES)[number];

export type Plan = 'free' | 'pro_yearly' | 'pro_lifetime';
export type StayStatus = 'planned' | 'active' | 'ended';
export type VisitStatus = 'in_progress' | 'finished';
export type LocationStatus = 'captured' | 'unavailable';
export type TimeSource = 'captured' | 'manual';
export type SyncState = 'local' | 'uploaded' | 'failed';
export type MedicationOutcome = 'given' | 'not_given';

export interface Sitter {
  id: string;
  /** Empty until the business profile is first saved. */
  businessName: string;
  logoUri: RelativePath | null;
  defaultLang: Language;
  accentColor: AccentColor;
  plan: Plan;
  planExpiresAt: EpochMs | null;
}

export interface Client {
  id: string;
  sitterId: string;
  ownerName: string;
  /** E.164. */
  phone: string;
  channel: Channel;
  lang: Language;
  createdAt: EpochMs;
  /** Set while the client's files are being removed; the row is deleted after them. */
  deletedAt: EpochMs | null;
}

export interface Pet {
  id: string;
  clientId: string;
  name: string;
  species: Species;
  notes: string | null;
  photoUri: RelativePath | null;
  sortIndex: number;
  archivedAt: EpochMs | null;
}

export interface Medication {
  id: string;
  petId: string;
  name: string;
  /** Free text. The app never calculates or suggests a dose. */
  dose: string;
  sortIndex: number;
  archivedAt: EpochMs | null;
}

export interface Stay {
  id: string;
  clientId: string;
  petIds: string[];
  startDate: LocalDate;
  endDate: LocalDate;
  /** 23:59 on `endDate`, in the zone of the phone when the dates were saved. */
  scheduledEndAt: EpochMs;
  /** Set only by "End stay". */
  endedAt: EpochMs | null;
  visitsPerDay: number;
  /** Days with visits, from 0 (Sunday) to 6 (Saturday). */
  visitWeekdays: number[];
}

export interface Visit {
  id: string;
  stayId: string;
  status: VisitStatus;
  startedAt: EpochMs;
  /** Minutes east of UTC where the visit started: -300 for New York in winter. */
  startUtcOffsetMinutes: number;
  endedAt: EpochMs | null;
  endUtcOffsetMinutes: number | null;
  /** `manual` for a past visit that the sitter added. */
  startTimeSource: TimeSource;
  /** `manual` when the sitter entered the start, the end or both. */
  timeSource: TimeSource;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  placeLabel: string | null;
  locationStatus: LocationStatus;
  /** Task codes and custom tasks; see `domain/tasks.ts`. */
  tasks: string[];
  note: string;
  needsAttention: boolean;
  /** When the card was handed to another app. Neither platform confirms delivery. */
  cardSentAt: EpochMs | null;
}

export interface Photo {
  id: string;
  visitId: string;
  localUri: RelativePath;
  thumbnailUri: RelativePath;
  remoteKey: string | null;
  width: number;
  height: number;
  takenAt: EpochMs;
  /** The photo with the lowest index is the cover. */
  sortIndex: number;
}

/** Names and dose are copied, so that later edits do not change a past report. */
export interface MedicationRecord {
  visitId: string;
  medicationId: string;
  petName: string;
  medicationName: string;
  dose: string;
  outcome: MedicationOutcome;
  recordedAt: EpochMs;
}

/** A stay with its client and its pets, archived pets included. */
export interface StayDetails {
  stay: Stay;
  client: Client;
  pets: Pet[];
}

/** A visit with its photos, cover first, and its medication records, oldest first. */
export interface VisitDetails {
  visit: Visit;
  photos: Photo[];
  medicationRecords: MedicationRecord[];
}

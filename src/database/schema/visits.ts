import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { medications } from './clients';
import { stays } from './stays';

import type { LocationStatus, MedicationOutcome, TimeSource, VisitStatus } from '@/domain/types';

export const visits = sqliteTable(
  'visits',
  {
    id: text('id').primaryKey(),
    stayId: text('stay_id')
      .notNull()
      .references(() => stays.id, { onDelete: 'cascade' }),
    status: text('status').$type<VisitStatus>().notNull(),
    startedAt: integer('started_at').notNull(),
    startUtcOffsetMinutes: integer('start_utc_offset_minutes').notNull(),
    endedAt: integer('ended_at'),
    endUtcOffsetMinutes: integer('end_utc_offset_minutes'),
    startTimeSource: text('start_time_source').$type<TimeSource>().notNull(),
    timeSource: text('time_source').$type<TimeSource>().notNull(),
    lat: real('lat'),
    lng: real('lng'),
    accuracyM: real('accuracy_m'),
    placeLabel: text('place_label'),
    locationStatus: text('location_status').$type<LocationStatus>().notNull(),
    tasks: text('tasks', { mode: 'json' }).$type<string[]>().notNull(),
    note: text('note').notNull(),
    needsAttention: integer('needs_attention', { mode: 'boolean' }).notNull(),
    cardSentAt: integer('card_sent_at'),
  },
  (table) => [
    index('visits_stay_id_started_at').on(table.stayId, table.startedAt),
    index('visits_started_at').on(table.startedAt),
    index('visits_unsent_card')
      .on(table.endedAt)
      .where(sql`card_sent_at IS NULL`),
    uniqueIndex('visits_one_in_progress_per_stay')
      .on(table.stayId)
      .where(sql`status = 'in_progress'`),
    index('visits_without_place_label')
      .on(table.startedAt)
      .where(sql`lat is not null and place_label is null`),
    check('visits_time_order', sql`ended_at >= started_at`),
  ]
);

export const photos = sqliteTable(
  'photos',
  {
    id: text('id').primaryKey(),
    visitId: text('visit_id')
      .notNull()
      .references(() => visits.id, { onDelete: 'cascade' }),
    localUri: text('local_uri').notNull(),
    thumbnailUri: text('thumbnail_uri').notNull(),
    remoteKey: text('remote_key'),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    takenAt: integer('taken_at').notNull(),
    sortIndex: integer('sort_index').notNull(),
  },
  (table) => [index('photos_visit_id_sort_index').on(table.visitId, table.sortIndex)]
);

export const medicationRecords = sqliteTable(
  'medication_records',
  {
    visitId: text('visit_id')
      .notNull()
      .references(() => visits.id, { onDelete: 'cascade' }),
    medicationId: text('medication_id')
      .notNull()
      .references(() => medications.id),
    petName: text('pet_name').notNull(),
    medicationName: text('medication_name').notNull(),
    dose: text('dose').notNull(),
    outcome: text('outcome').$type<MedicationOutcome>().notNull(),
    recordedAt: integer('recorded_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.visitId, table.medicationId] }),
    index('medication_records_medication_id_recorded_at').on(table.medicationId, table.recordedAt),
  ]
);

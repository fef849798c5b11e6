import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { stays } from './stays';

/** The latest link of each stay. */
export const journalLinks = sqliteTable(
  'journal_links',
  {
    id: text('id').primaryKey(),
    stayId: text('stay_id')
      .notNull()
      .unique()
      .references(() => stays.id, { onDelete: 'cascade' }),
    token: text('token').notNull(),
    url: text('url').notNull(),
    createdAt: integer('created_at').notNull(),
    expiresAt: integer('expires_at').notNull(),
    revoked: integer('revoked', { mode: 'boolean' }).notNull(),
    expired: integer('expired', { mode: 'boolean' }).notNull(),
    lastViewedAt: integer('last_viewed_at'),
  },
  (table) => [index('journal_links_active').on(table.revoked, table.expired, table.expiresAt)]
);

/** A row exists before the first request about its stay, and outlives each of the stay's links. */
export const journals = sqliteTable('journals', {
  stayId: text('stay_id')
    .primaryKey()
    .references(() => stays.id, { onDelete: 'cascade' }),
  isShareRequested: integer('is_share_requested', { mode: 'boolean' }).notNull().default(false),
  hasUnconfirmedLink: integer('has_unconfirmed_link', { mode: 'boolean' }).notNull().default(false),
  revision: integer('revision').notNull().default(0),
  conflictingRevision: integer('conflicting_revision'),
  sentSnapshotHash: text('sent_snapshot_hash'),
  uploadedSnapshotHash: text('uploaded_snapshot_hash'),
  rejectedSnapshotHash: text('rejected_snapshot_hash'),
  uploadedVisitHashes: text('uploaded_visit_hashes', { mode: 'json' })
    .$type<string[]>()
    .notNull()
    .default([]),
  failedPhotoIds: text('failed_photo_ids', { mode: 'json' })
    .$type<string[]>()
    .notNull()
    .default([]),
});

/** Revocations that the server has not confirmed. No foreign key: a row outlives its stay. */
export const revocations = sqliteTable('revocations', {
  /** A stay id, or `ALL_STAYS`. */
  target: text('target').primaryKey(),
  /** False when the server holds at most a snapshot, which nobody can open. */
  mayHaveActiveLink: integer('may_have_active_link', { mode: 'boolean' }).notNull(),
});

import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AccentColor, Language, Plan } from '@/domain/types';
import type { ProductId, Receipt } from '@/platform/billing';

/** Each account has its own database, so this table holds one row. */
export const sitters = sqliteTable('sitters', {
  id: text('id').primaryKey(),
  businessName: text('business_name').notNull(),
  logoUri: text('logo_uri'),
  defaultLang: text('default_lang').$type<Language>().notNull(),
  accentColor: text('accent_color').$type<AccentColor>().notNull(),
  plan: text('plan').$type<Plan>().notNull(),
  planExpiresAt: integer('plan_expires_at'),
  hasUnsyncedProfile: integer('has_unsynced_profile', { mode: 'boolean' }).notNull().default(false),
  hasUnsyncedLogo: integer('has_unsynced_logo', { mode: 'boolean' }).notNull().default(false),
  /** The server's version of the logo that was last uploaded or downloaded. */
  logoVersion: text('logo_version'),
  /** Set before `DELETE /account` is sent, since its response can be lost. */
  deletionRequestedAt: integer('deletion_requested_at'),
});

/** At most one row: the account's best purchase, as the server last reported it. */
export const entitlements = sqliteTable('entitlements', {
  purchaseRef: text('purchase_ref').primaryKey(),
  productId: text('product_id').$type<ProductId>().notNull(),
  validUntil: integer('valid_until'),
  verifiedAt: integer('verified_at').notNull(),
  willRenew: integer('will_renew', { mode: 'boolean' }).notNull(),
});

/** Receipts that await the server's verification or the store's `finishTransaction`. */
export const queuedReceipts = sqliteTable('queued_receipts', {
  purchaseToken: text('purchase_token').primaryKey(),
  store: text('store').$type<Receipt['store']>().notNull(),
  productId: text('product_id').$type<ProductId>().notNull(),
  transactionId: text('transaction_id'),
  isVerified: integer('is_verified', { mode: 'boolean' }).notNull().default(false),
});

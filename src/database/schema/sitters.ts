import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AccentColor, Language, Plan } from '@/domain/types';

/** Each account has its own database, so this table holds one row. */
export const sitters = sqliteTable('sitters', {
  id: text('id').primaryKey(),
  businessName: text('business_name').notNull(),
  logoUri: text('logo_uri'),
  defaultLang: text('default_lang').$type<Language>().notNull(),
  accentColor: text('accent_color').$type<AccentColor>().notNull(),
  plan: text('plan').$type<Plan>().notNull(),
  planExpiresAt: integer('plan_expires_at'),
});

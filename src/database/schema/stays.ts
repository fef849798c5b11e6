import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { clients } from './clients';

export const stays = sqliteTable(
  'stays',
  {
    id: text('id').primaryKey(),
    clientId: text('client_id')
      .notNull()
      .references(() => clients.id, { onDelete: 'cascade' }),
    petIds: text('pet_ids', { mode: 'json' }).$type<string[]>().notNull(),
    startDate: text('start_date').notNull(),
    endDate: text('end_date').notNull(),
    scheduledEndAt: integer('scheduled_end_at').notNull(),
    endedAt: integer('ended_at'),
    visitsPerDay: integer('visits_per_day').notNull(),
    visitWeekdays: text('visit_weekdays', { mode: 'json' }).$type<number[]>().notNull(),
  },
  (table) => [
    index('stays_client_id').on(table.clientId),
    index('stays_scheduled_end_at').on(table.scheduledEndAt),
    check('stays_date_order', sql`end_date >= start_date`),
  ]
);

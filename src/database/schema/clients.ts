import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { sitters } from './sitters';

import type { Channel, Language, Species } from '@/domain/types';

export const clients = sqliteTable(
  'clients',
  {
    id: text('id').primaryKey(),
    sitterId: text('sitter_id')
      .notNull()
      .references(() => sitters.id),
    ownerName: text('owner_name').notNull(),
    phone: text('phone').notNull(),
    channel: text('channel').$type<Channel>().notNull(),
    lang: text('lang').$type<Language>().notNull(),
    createdAt: integer('created_at').notNull(),
    deletedAt: integer('deleted_at'),
  },
  (table) => [index('clients_deleted_at').on(table.deletedAt)]
);

export const pets = sqliteTable(
  'pets',
  {
    id: text('id').primaryKey(),
    clientId: text('client_id')
      .notNull()
      .references(() => clients.id, { onDelete: 'cascade' }),
    name: text('name').notNull(),
    species: text('species').$type<Species>().notNull(),
    notes: text('notes'),
    photoUri: text('photo_uri'),
    sortIndex: integer('sort_index').notNull(),
    archivedAt: integer('archived_at'),
  },
  (table) => [index('pets_client_id').on(table.clientId)]
);

export const medications = sqliteTable(
  'medications',
  {
    id: text('id').primaryKey(),
    petId: text('pet_id')
      .notNull()
      .references(() => pets.id, { onDelete: 'cascade' }),
    name: text('name').notNull(),
    dose: text('dose').notNull(),
    sortIndex: integer('sort_index').notNull(),
    archivedAt: integer('archived_at'),
  },
  (table) => [index('medications_pet_id').on(table.petId)]
);

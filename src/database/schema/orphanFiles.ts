import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Stored files that may exist although no other row refers to them. */
export const orphanFiles = sqliteTable('orphan_files', {
  path: text('path').primaryKey(),
});

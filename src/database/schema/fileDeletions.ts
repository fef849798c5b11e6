import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Files whose rows are already deleted. A path stays here until its file is removed. */
export const fileDeletions = sqliteTable('file_deletions', {
  path: text('path').primaryKey(),
});

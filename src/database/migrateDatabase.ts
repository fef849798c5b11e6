import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import migrations from './migrations/migrations';

import type { Database } from '@/platform/databaseDriver';

/**
 * Applies pending migrations in one transaction, then enables foreign keys. They are disabled
 * meanwhile because rebuilding a parent table would otherwise cascade to its child rows.
 */
export async function migrateDatabase(database: Database): Promise<void> {
  database.run(sql`PRAGMA foreign_keys = OFF`);
  const changeCountBefore = getChangeCount(database);
  await migrate(database, migrations);

  // The check reads every row, so it runs only on a launch that applied a migration.
  if (getChangeCount(database) !== changeCountBefore) {
    const violations = database.all(sql`PRAGMA foreign_key_check`);
    if (violations.length > 0) {
      throw new Error(`Migration left ${violations.length} foreign key violations`);
    }
  }
  database.run(sql`PRAGMA foreign_keys = ON`);
}

function getChangeCount(database: Database): number | undefined {
  return database.values<[number]>(sql`SELECT total_changes()`)[0]?.[0];
}

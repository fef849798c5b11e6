import { sitters } from '@/database/schema/sitters';
import type { Sitter } from '@/domain/types';
import type { Database } from '@/platform/databaseDriver';

/** The sitter, with the state of its synchronization. */
type SitterRow = typeof sitters.$inferSelect;

export function getSitter(database: Database): SitterRow {
  const sitter = database.select().from(sitters).get();
  if (!sitter) throw new Error('The sitters table has no row');
  return sitter;
}

export function insertSitterIfMissing(database: Database, sitter: Sitter): void {
  database.insert(sitters).values(sitter).onConflictDoNothing().run();
}

export function updateSitter(database: Database, changes: Partial<SitterRow>): void {
  database.update(sitters).set(changes).run();
}

import { sitters } from '@/database/schema/sitters';
import type { Sitter } from '@/domain/types';
import type { Database } from '@/platform/databaseDriver';

export function getSitter(database: Database): Sitter {
  const sitter = database.select().from(sitters).get();
  if (!sitter) throw new Error('The sitters table has no row');
  return sitter;
}

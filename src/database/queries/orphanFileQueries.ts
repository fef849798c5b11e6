import { inArray } from 'drizzle-orm';

import { orphanFiles } from '@/database/schema/orphanFiles';
import type { RelativePath } from '@/domain/types';
import type { Database } from '@/platform/databaseDriver';

export function insertOrphanFiles(database: Database, paths: RelativePath[]): void {
  for (const path of paths)
    database.insert(orphanFiles).values({ path }).onConflictDoNothing().run();
}

export function deleteOrphanFileRows(database: Database, paths: RelativePath[]): void {
  database.delete(orphanFiles).where(inArray(orphanFiles.path, paths)).run();
}

export function listOrphanFiles(database: Database): RelativePath[] {
  return database
    .select()
    .from(orphanFiles)
    .all()
    .map((row) => row.path);
}

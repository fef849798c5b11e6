import { sql, type SQL } from 'drizzle-orm';

import { fileDeletions } from '@/database/schema/fileDeletions';
import type { RelativePath } from '@/domain/types';
import type { Database } from '@/platform/databaseDriver';

/** Binds `paths` as one parameter, because a long stay has thousands of files. */
function selectPaths(paths: RelativePath[]): SQL {
  return sql`SELECT value FROM json_each(${JSON.stringify(paths)})`;
}

/** Call it in the transaction that deletes the rows which refer to `paths`. */
export function enqueueFileDeletions(database: Database, paths: RelativePath[]): void {
  database.run(sql`INSERT OR IGNORE INTO ${fileDeletions} ${selectPaths(paths)}`);
}

export function listFileDeletions(database: Database): RelativePath[] {
  return database
    .select()
    .from(fileDeletions)
    .all()
    .map((row) => row.path);
}

export function dequeueFileDeletions(database: Database, paths: RelativePath[]): void {
  database
    .delete(fileDeletions)
    .where(sql`${fileDeletions.path} IN (${selectPaths(paths)})`)
    .run();
}

import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** Synchronous. A transaction callback must be synchronous too: Drizzle does not await it. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any -- the result of run() differs by driver and is never read
export type Database = BaseSQLiteDatabase<'sync', any>;

export interface DatabaseDriver {
  /** Creates the database if it does not exist. Repeated calls share one connection. */
  openDatabase(name: string): Promise<Database>;
  /** Closes the connection and removes the database. Does nothing if it does not exist. */
  deleteDatabase(name: string): Promise<void>;
}

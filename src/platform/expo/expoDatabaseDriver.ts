import { drizzle } from 'drizzle-orm/expo-sqlite';
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { DatabaseDriver } from '@/platform/databaseDriver';

/**
 * Drizzle prepares a statement for each query and never finalizes it, and garbage collection frees
 * only the JavaScript wrapper. Reuse limits the native memory to one statement for each SQL text.
 */
function cachePreparedStatements(connection: SQLiteDatabase): void {
  const statementsBySource = new Map<string, SQLiteStatement>();
  const prepareStatement = connection.prepareSync.bind(connection);
  connection.prepareSync = (source) => {
    const statement = statementsBySource.get(source) ?? prepareStatement(source);
    statementsBySource.set(source, statement);
    return statement;
  };
}

async function openConnection(name: string): Promise<SQLiteDatabase> {
  const connection = await openDatabaseAsync(name);
  try {
    // Commits block the JavaScript thread, and a write-ahead log needs fewer disk syncs for each.
    await connection.execAsync('PRAGMA journal_mode = WAL');
  } catch (error) {
    // expo-sqlite refuses to delete a database while any reference to it is open.
    await connection.closeAsync();
    throw error;
  }
  cachePreparedStatements(connection);
  return connection;
}

export function createExpoDatabaseDriver(): DatabaseDriver {
  const connections = new Map<string, Promise<SQLiteDatabase>>();

  async function getConnection(name: string): Promise<SQLiteDatabase> {
    const connection = connections.get(name) ?? openConnection(name);
    connections.set(name, connection);
    try {
      return await connection;
    } catch (error) {
      connections.delete(name);
      throw error;
    }
  }

  return {
    openDatabase: async (name) => drizzle(await getConnection(name)),

    async deleteDatabase(name) {
      // `deleteDatabaseAsync` rejects for a missing file and ignores the write-ahead log. Opening
      // creates the file, and closing removes the log.
      const connection = await getConnection(name);
      connections.delete(name);
      await connection.closeAsync();
      await deleteDatabaseAsync(name);
    },
  };
}

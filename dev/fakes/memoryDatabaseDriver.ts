import initSqlJs from 'sql.js/dist/sql-wasm.js';

import type { DeviceState } from './deviceState';
import { createSqlJsDatabase } from './sqlJsDatabase';

import type { Database, DatabaseDriver } from '@/platform/databaseDriver';

export function createMemoryDatabaseDriver(device: DeviceState): DatabaseDriver {
  const databases = new Map<string, Database>();
  return {
    async openDatabase(name) {
      const sqlJs = await initSqlJs();
      const database = databases.get(name) ?? createSqlJsDatabase(new sqlJs.Database(), device);
      databases.set(name, database);
      return database;
    },
    deleteDatabase: async (name) => void databases.delete(name),
  };
}

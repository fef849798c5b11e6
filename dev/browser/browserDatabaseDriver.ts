import { Asset } from 'expo-asset';
import { createStore, del, get, set } from 'idb-keyval';
import type { Database as SqlJsConnection } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import sqlJsWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import type { DeviceState } from '../fakes/deviceState';
import { createSqlJsDatabase } from '../fakes/sqlJsDatabase';

import type { Database, DatabaseDriver } from '@/platform/databaseDriver';

const databaseStore = createStore('visitail-databases', 'databases');

/** sql.js reopens the connection to export it, which resets the foreign key setting. */
function exportDatabase(connection: SqlJsConnection): Uint8Array {
  const foreignKeySetting = connection.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0];
  const content = connection.export();
  connection.run(`PRAGMA foreign_keys = ${foreignKeySetting}`);
  return content;
}

/** SQLite in memory, saved to IndexedDB after each write, so that a page reload is a restart. */
export function createBrowserDatabaseDriver(
  device: DeviceState,
  isPersistent: boolean
): DatabaseDriver {
  const databases = new Map<string, Promise<Database>>();

  async function loadDatabase(name: string): Promise<Database> {
    const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(sqlJsWasm).uri });
    const connection = new sqlJs.Database(await get<Uint8Array>(name, databaseStore));
    let isSaveScheduled = false;

    return createSqlJsDatabase(connection, device, () => {
      if (isSaveScheduled || !isPersistent) return;
      isSaveScheduled = true;
      // Transactions are synchronous, so none is open when the microtask runs.
      queueMicrotask(() => {
        isSaveScheduled = false;
        if (databases.has(name)) void set(name, exportDatabase(connection), databaseStore);
      });
    });
  }

  return {
    openDatabase(name) {
      const database = databases.get(name) ?? loadDatabase(name);
      databases.set(name, database);
      return database;
    },
    async deleteDatabase(name) {
      databases.delete(name);
      await del(name, databaseStore);
    },
  };
}

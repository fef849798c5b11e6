import { drizzle } from 'drizzle-orm/sql-js';
import type { Database as SqlJsConnection } from 'sql.js';

import { assertStorageAvailable, type DeviceState } from './deviceState';

import type { Database } from '@/platform/databaseDriver';

const WRITE_STATEMENT = /^\s*(insert|update|delete|create|alter|drop)\b/i;

/** Wraps `connection` in Drizzle. Its writes fail while the scripted storage is full. */
export function createSqlJsDatabase(
  connection: SqlJsConnection,
  device: DeviceState,
  onWrite?: () => void
): Database {
  return drizzle(connection, {
    logger: {
      logQuery(query) {
        if (!WRITE_STATEMENT.test(query)) return;
        assertStorageAvailable(device);
        onWrite?.();
      },
    },
  });
}

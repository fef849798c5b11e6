import { sql } from 'drizzle-orm';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createExpoDatabaseDriver } from './expoDatabaseDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

const execAsync = jest.fn();
const prepareSync = jest.fn();
let driver;
let nativeDatabase;

beforeEach(() => {
  jest.resetAllMocks();
  driver = createExpoDatabaseDriver();
  nativeDatabase = { exists: false, referenceCount: 0 };
  openDatabaseAsync.mockImplementation(async () => {
    nativeDatabase.exists = true;
    nativeDatabase.referenceCount += 1;
    return { execAsync, prepareSync, closeAsync: async () => (nativeDatabase.referenceCount -= 1) };
  });
  prepareSync.mockImplementation((source) => ({
    executeSync: (parameters) => ({ getAllSync: () => [{ source, parameters }] }),
  }));
  deleteDatabaseAsync.mockImplementation(async () => {
    if (nativeDatabase.referenceCount > 0) throw new Error('Database is open');
    if (!nativeDatabase.exists) throw new Error('Database not found');
    nativeDatabase.exists = false;
  });
});

it('shares one connection between concurrent calls', async () => {
  await Promise.all([driver.openDatabase('a.db'), driver.openDatabase('a.db')]);

  expect(nativeDatabase.referenceCount).toBe(1);
});

it('enables the write-ahead log', async () => {
  await driver.openDatabase('a.db');

  expect(execAsync).toHaveBeenCalledWith('PRAGMA journal_mode = WAL');
});

it('prepares one native statement for a repeated query', async () => {
  const database = await driver.openDatabase('a.db');

  for (const value of [1, 2, 3]) database.all(sql`SELECT ${value}`);

  expect(prepareSync).toHaveBeenCalledTimes(1);
});

it('executes each query with its own SQL text and parameters', async () => {
  const database = await driver.openDatabase('a.db');

  const queries = [sql`SELECT ${1}`, sql`SELECT -${2}`, sql`SELECT ${3}`];
  const rows = queries.flatMap((query) => database.all(query));

  expect(rows).toEqual([
    { source: 'SELECT ?', parameters: [1] },
    { source: 'SELECT -?', parameters: [2] },
    { source: 'SELECT ?', parameters: [3] },
  ]);
});

it('holds one connection after a failed open is retried', async () => {
  execAsync.mockRejectedValueOnce(new Error('disk is full'));
  await expect(driver.openDatabase('a.db')).rejects.toThrow('disk is full');

  await driver.openDatabase('a.db');

  expect(nativeDatabase.referenceCount).toBe(1);
});

it('deletes an open database', async () => {
  await driver.openDatabase('a.db');

  await driver.deleteDatabase('a.db');

  expect(nativeDatabase.exists).toBe(false);
});

it('accepts the deletion of a missing database', async () => {
  await driver.deleteDatabase('a.db');

  expect(nativeDatabase.exists).toBe(false);
});

it('opens a new connection after a deletion', async () => {
  await driver.deleteDatabase('a.db');

  await driver.openDatabase('a.db');

  expect(nativeDatabase).toEqual({ exists: true, referenceCount: 1 });
});

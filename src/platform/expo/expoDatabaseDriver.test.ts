import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createExpoDatabaseDriver } from './expoDatabaseDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

const execAsync = jest.fn();
let driver;
let nativeDatabase;

beforeEach(() => {
  jest.resetAllMocks();
  driver = createExpoDatabaseDriver();
  nativeDatabase = { exists: false, referenceCount: 0 };
  openDatabaseAsync.mockImplementation(async () => {
    nativeDatabase.exists = true;
    nativeDatabase.referenceCount += 1;
    return { execAsync, closeAsync: async () => (nativeDatabase.referenceCount -= 1) };
  });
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

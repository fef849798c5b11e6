import { createTestPhone } from '@dev/testing/createTestPhone';
import { sql } from 'drizzle-orm';
import { readdirSync, readFileSync } from 'node:fs';

import { migrateDatabase } from './migrateDatabase';
import migrations from './migrations/migrations';
import { findStayDetails, listVisitDetails } from './queries/detailQueries';
import { stays } from './schema/stays';

const DUMP_DIRECTORY = 'dev/data/releasedDatabases';
const STAY_ID = '7b0c1f52-3d1e-4c57-9a44-0e6f4a1b2c3d';

async function loadDump(fileName = '1.0.0.sql') {
  const database = await createTestPhone().dependencies.databaseDriver.openDatabase('test');
  const statements = readFileSync(`${DUMP_DIRECTORY}/${fileName}`, 'utf8').trim().split('\n');
  for (const statement of statements) database.run(sql.raw(statement));
  return database;
}

function appendMigration(statements: string[]) {
  const entry = { idx: 9999, when: Number.MAX_SAFE_INTEGER, tag: '9999_test', breakpoints: true };
  jest.replaceProperty(migrations.journal, 'entries', [...migrations.journal.entries, entry]);
  jest.replaceProperty(migrations, 'migrations', {
    ...migrations.migrations,
    m9999: statements.join('--> statement-breakpoint'),
  });
}

afterEach(() => jest.restoreAllMocks());

it.each(readdirSync(DUMP_DIRECTORY))('opens the records of release %s', async (fileName) => {
  const database = await loadDump(fileName);

  await migrateDatabase(database);

  expect({
    ...findStayDetails(database, STAY_ID),
    visits: listVisitDetails(database, STAY_ID),
  }).toMatchObject({
    client: { ownerName: 'Marie Roy', phone: '+15145550134' },
    pets: [{ name: 'Miso', notes: 'Hides under the bed.' }],
    stay: { startDate: '2027-01-12' },
    visits: [
      {
        visit: {
          tasks: ['fed', 'medication_given', 'custom:Plants watered'],
          note: 'Ate every bite.',
        },
        photos: [{ width: 1600 }],
        medicationRecords: [{ dose: '2 units', outcome: 'given' }],
      },
    ],
  });
});

it('keeps the child rows when a migration rebuilds their parent table', async () => {
  const database = await loadDump();
  await migrateDatabase(database);
  appendMigration([
    'CREATE TABLE new_stays (id text PRIMARY KEY)',
    'INSERT INTO new_stays SELECT id FROM stays',
    'DROP TABLE stays',
    'ALTER TABLE new_stays RENAME TO stays',
  ]);

  await migrateDatabase(database);

  expect(listVisitDetails(database, STAY_ID)).toHaveLength(1);
});

it('leaves the data unchanged when a migration fails', async () => {
  const database = await loadDump();
  await migrateDatabase(database);
  appendMigration(['DELETE FROM visits', 'DROP TABLE missing_table']);

  await expect(migrateDatabase(database)).rejects.toThrow('missing_table');

  expect(listVisitDetails(database, STAY_ID)).toHaveLength(1);
});

it('enables cascading deletes', async () => {
  const database = await loadDump();
  await migrateDatabase(database);

  database.delete(stays).run();

  expect(listVisitDetails(database, STAY_ID)).toEqual([]);
});

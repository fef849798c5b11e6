import { seedClient } from '@dev/data/seedClient';
import type { ClientSeed } from '@dev/data/seedTypes';
import { createSignedInPhone, type SignedInPhone } from '@dev/testing/createSignedInPhone';
import { launchApp } from '@dev/testing/launchApp';
import { listQueryPlanSteps } from '@dev/testing/listQueryPlanSteps';

import { deleteClient, purgeDeletedClients } from './clientDeletionService';
import { readClientSummaries } from './clientListService';

import { clients, medications, pets } from '@/database/schema/clients';
import { stays } from '@/database/schema/stays';
import { medicationRecords, photos, visits } from '@/database/schema/visits';

const SEED: ClientSeed = {
  pets: [{ photo: 'miso-1', medications: [{}] }],
  stays: [{ visits: [{ photos: ['miso-2'], medicationOutcome: 'given' }] }],
};

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

function readStoredData() {
  const tables = [clients, pets, medications, stays, visits, photos, medicationRecords];
  return {
    rows: tables.flatMap((table) => phone.scope.database.select().from(table).all()),
    files: phone.fileStorage.listAllFiles(),
  };
}

async function interruptDeletion() {
  const { client } = await seedClient(phone.scope, SEED);
  jest.spyOn(phone.fileStorage, 'deleteDirectory').mockReturnValueOnce(new Promise(() => {}));
  void deleteClient(phone.scope, client.id);
}

it('removes every row and file of the client, and none of another', async () => {
  await seedClient(phone.scope, SEED);
  const expected = readStoredData();
  const { client } = await seedClient(phone.scope, SEED);

  await deleteClient(phone.scope, client.id);

  expect(readStoredData()).toEqual(expected);
});

it('removes nothing when the database cannot be written', async () => {
  const { client } = await seedClient(phone.scope, SEED);
  const expected = readStoredData();
  phone.device.setOutcomes({ storage: 'full' });

  await expect(deleteClient(phone.scope, client.id)).rejects.toThrow();

  expect(readStoredData()).toEqual(expected);
});

it('hides the client before its files are removed', async () => {
  await interruptDeletion();

  expect(readClientSummaries(phone.scope)).toEqual([]);
});

it('completes an interrupted deletion at the next launch', async () => {
  await interruptDeletion();

  await launchApp(phone);

  expect(readStoredData()).toEqual({ rows: [], files: [] });
});

it('looks for interrupted deletions with one index search', async () => {
  const steps = await listQueryPlanSteps(() => purgeDeletedClients(phone.scope));

  expect(steps).toEqual([expect.stringMatching(/^SEARCH clients USING INDEX clients_deleted_at/)]);
});

import { seedClient, type SeedScope } from '@dev/data/seedClient';
import type { StaySeed } from '@dev/data/seedTypes';
import { createSignedInPhone } from '@dev/testing/createSignedInPhone';

import { deleteClient } from './clientDeletionService';
import { readClientProfile, saveClient } from './clientService';
import { storePetPhoto } from './petService';

import { findStayDetails } from '@/database/queries/detailQueries';
import { medications } from '@/database/schema/clients';
import { createPetValues, type PetValues } from '@/domain/clientForm';
import { deleteUnusedFiles } from '@/services/photo/orphanFileService';

const CLIENT_ID = 'client';
const MISO = { ...createPetValues('miso'), name: 'Miso' };
const PIXEL = { ...createPetValues('pixel'), name: 'Pixel' };
const EXPIRED_PLAN = { plan: 'pro_yearly', planExpiresAt: '2027-01-01T00:00:00Z' } as const;

function savePets(scope: SeedScope, pets: PetValues[], clientId = CLIENT_ID) {
  return saveClient(scope, {
    clientId,
    values: { ownerName: 'Marie Roy', phone: '+15145550134', channel: 'sms', lang: 'fr', pets },
  });
}

const readPets = (scope: SeedScope) => readClientProfile(scope, CLIENT_ID)?.pets;

async function seedTwoPets(stays: StaySeed[]) {
  const { scope } = await createSignedInPhone();
  await seedClient(scope, {
    id: CLIENT_ID,
    pets: [{ id: 'miso' }, { id: 'pixel', medications: [{ id: 'insulin' }] }],
    stays,
  });
  return scope;
}

it('saves pets with their medications, in order', async () => {
  const { scope } = await createSignedInPhone();

  await savePets(scope, [
    PIXEL,
    { ...MISO, medications: [{ medicationId: 'insulin', name: 'Insulin', dose: '2 units' }] },
  ]);

  expect(readPets(scope)).toMatchObject([
    { name: 'Pixel' },
    { name: 'Miso', medications: [{ name: 'Insulin', dose: '2 units' }] },
  ]);
});

describe('client limit', () => {
  it.each([{ plan: 'free' } as const, EXPIRED_PLAN])(
    'refuses a second client on %j',
    async (plan) => {
      const { scope } = await createSignedInPhone(plan);
      await seedClient(scope);

      expect(await savePets(scope, [MISO])).toEqual({ status: 'client_limit_reached' });
      expect(readClientProfile(scope, CLIENT_ID)).toBeNull();
    }
  );

  it('edits one of several clients after Pro has expired', async () => {
    const { scope } = await createSignedInPhone(EXPIRED_PLAN);
    await seedClient(scope);
    await seedClient(scope, { id: CLIENT_ID });

    expect(await savePets(scope, [MISO])).toEqual({ status: 'saved' });
  });

  it('accepts a new client after the free client is deleted', async () => {
    const { scope } = await createSignedInPhone({ plan: 'free' });
    const { client } = await seedClient(scope);
    await deleteClient(scope, client.id);

    expect(await savePets(scope, [MISO])).toEqual({ status: 'saved' });
  });
});

describe('a removed pet', () => {
  it('is deleted when it has no history', async () => {
    const scope = await seedTwoPets([]);

    await savePets(scope, [MISO]);

    expect(readPets(scope)).toMatchObject([{ id: 'miso' }]);
  });

  it.each<[string, StaySeed]>([
    ['a stay', { visits: [{}] }],
    ['only a medication record', { petIds: ['miso'], visits: [{ medicationOutcome: 'given' }] }],
  ])('is archived when %s refers to it', async (_description, stay) => {
    const scope = await seedTwoPets([stay]);

    await savePets(scope, [MISO]);

    expect(readPets(scope)?.[1]).toMatchObject({ id: 'pixel', archivedAt: expect.any(Number) });
  });

  it.each<[string, StaySeed, string[]]>([
    ['remains in a stay with visits', { visits: [{}] }, ['miso', 'pixel']],
    ['leaves a stay without visits', {}, ['miso']],
    ['remains in a stay that has no other pet', { petIds: ['pixel'] }, ['pixel']],
  ])('%s', async (_behavior, stay, expected) => {
    const scope = await seedTwoPets([{ id: 'stay', ...stay }]);

    await savePets(scope, [MISO]);

    expect(findStayDetails(scope.database, 'stay')?.pets.map(({ id }) => id)).toEqual(expected);
  });

  it('is restored when it is saved again', async () => {
    const scope = await seedTwoPets([{ visits: [{}] }]);
    await savePets(scope, [MISO]);

    await savePets(scope, [MISO, PIXEL]);

    expect(readPets(scope)?.[1]).toMatchObject({ id: 'pixel', archivedAt: null });
  });
});

it.each<[string, StaySeed[], object[]]>([
  ['deletes a removed medication without a record', [], []],
  [
    'archives a removed medication with a record',
    [{ visits: [{ medicationOutcome: 'given' }] }],
    [{ archivedAt: expect.any(Number) }],
  ],
])('%s', async (_behavior, stays, expected) => {
  const scope = await seedTwoPets(stays);

  await savePets(scope, [MISO, PIXEL]);

  expect(scope.database.select().from(medications).all()).toMatchObject(expected);
});

describe('a pet photo', () => {
  async function pickPhoto(scope: SeedScope) {
    const { uri } = await scope.copyDemoPhoto('miso-1');
    return storePetPhoto(scope, { clientId: CLIENT_ID, temporaryUri: uri });
  }

  it('survives the cleanup at launch once it is saved', async () => {
    const { scope, fileStorage } = await createSignedInPhone();
    const photoUri = await pickPhoto(scope);
    await savePets(scope, [{ ...MISO, photoUri }]);

    await deleteUnusedFiles(scope);

    expect(fileStorage.listAllFiles()).toEqual([photoUri]);
  });

  it('is removed at launch when its form was abandoned', async () => {
    const { scope, fileStorage } = await createSignedInPhone();
    await pickPhoto(scope);

    await deleteUnusedFiles(scope);

    expect(fileStorage.listAllFiles()).toEqual([]);
  });

  it('is removed when another one replaces it', async () => {
    const { scope, fileStorage } = await createSignedInPhone();
    await savePets(scope, [{ ...MISO, photoUri: await pickPhoto(scope) }]);
    const photoUri = await pickPhoto(scope);

    await savePets(scope, [{ ...MISO, photoUri }]);

    expect(fileStorage.listAllFiles()).toEqual([photoUri]);
  });
});

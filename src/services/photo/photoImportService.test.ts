import { createMemoryImage } from '@dev/fakes/memoryImages';
import { createPhoneWithVisit, type PhoneWithVisit } from '@dev/testing/createPhoneWithVisit';
import { dirname } from 'node:path';

import { deleteUnusedFiles } from './orphanFileService';
import { importPhoto } from './photoImportService';
import { listPhotoPaths } from './photoService';

import { deleteVisit } from '@/services/visit/visitLogService';

const IMPORT_STEPS = [
  'encoding the photo',
  'deleting the original',
  'encoding the thumbnail',
  'storing the photo',
  'storing the thumbnail',
];

function importImage({ scope, visitId, fileStorage }: PhoneWithVisit) {
  const { uri } = createMemoryImage(fileStorage, { width: 3000, height: 4000 });
  return importPhoto(scope, { visitId, temporaryUri: uri });
}

/** Runs `interruptImport` when `step` has taken effect, before the import continues. */
function interruptAfterStep(
  { scope }: PhoneWithVisit,
  step: string,
  interruptImport: () => unknown
) {
  const remainingSteps = [...IMPORT_STEPS];
  function wrapStep<Input extends unknown[], Output>(
    runStep: (...input: Input) => Promise<Output>
  ) {
    return async (...input: Input) => {
      const output = await runStep(...input);
      if (remainingSteps.shift() === step) await interruptImport();
      return output;
    };
  }
  scope.imageProcessor.encodeImage = wrapStep(scope.imageProcessor.encodeImage);
  scope.fileStorage.deleteTemporaryFile = wrapStep(scope.fileStorage.deleteTemporaryFile);
  scope.fileStorage.storeFile = wrapStep(scope.fileStorage.storeFile);
}

it('stores a 1600 px photo and a 400 px thumbnail', async () => {
  const phone = await createPhoneWithVisit();
  const { readText, getFileUri } = phone.fileStorage;

  await importImage(phone);

  const paths = phone.readDetails().photos.flatMap(listPhotoPaths);
  expect(paths.map((path) => JSON.parse(readText(getFileUri(path))))).toEqual([
    { width: 1200, height: 1600 },
    { width: 300, height: 400 },
  ]);
});

it('stores both files in the directory of the client', async () => {
  const phone = await createPhoneWithVisit();

  await importImage(phone);

  const directory = `accounts/${phone.scope.sitterId}/clients/${phone.seeded.client.id}`;
  expect(phone.fileStorage.listAllFiles().map(dirname)).toEqual([directory, directory]);
});

it('leaves no copy of the original in the cache', async () => {
  const phone = await createPhoneWithVisit();

  await importImage(phone);

  expect(phone.fileStorage.listTemporaryFiles()).toEqual([]);
});

it('refuses a seventh photo and keeps no file of it', async () => {
  const phone = await createPhoneWithVisit({ visit: { photos: Array(6).fill('miso-1') } });

  expect(await importImage(phone)).toEqual({ status: 'photo_limit_reached' });
  expect(phone.fileStorage.listAllFiles()).toHaveLength(12);
});

describe.each(IMPORT_STEPS)('after %s', (step) => {
  it('a killed app keeps exactly the acknowledged photo at the next launch', async () => {
    const phone = await createPhoneWithVisit();
    await importImage(phone);
    const acknowledgedPhotos = phone.readDetails().photos;

    await new Promise((resolve) => {
      // The inner promise never settles, so the import stops as in a killed process.
      interruptAfterStep(phone, step, () => new Promise(() => resolve(null)));
      void importImage(phone);
    });
    await deleteUnusedFiles(phone.scope);

    expect(phone.readDetails().photos).toEqual(acknowledgedPhotos);
    expect(phone.fileStorage.listAllFiles()).toEqual(acknowledgedPhotos.flatMap(listPhotoPaths));
    expect(phone.fileStorage.listTemporaryFiles()).toEqual([]);
  });

  it('a full disk leaves no row and no stored file', async () => {
    const phone = await createPhoneWithVisit();
    jest.spyOn(console, 'warn').mockImplementation();
    interruptAfterStep(phone, step, () => phone.device.setOutcomes({ storage: 'full' }));

    await expect(importImage(phone)).rejects.toThrow('storage=full');

    expect(phone.readDetails().photos).toEqual([]);
    expect(phone.fileStorage.listAllFiles()).toEqual([]);
  });

  it('discarding the visit leaves no stored file', async () => {
    const phone = await createPhoneWithVisit();
    interruptAfterStep(phone, step, () => deleteVisit(phone.scope, phone.visitId));

    expect(await importImage(phone)).toEqual({ status: 'visit_deleted' });
    expect(phone.fileStorage.listAllFiles()).toEqual([]);
  });
});

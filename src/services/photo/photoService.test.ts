import { createPhoneWithVisit } from '@dev/testing/createPhoneWithVisit';

import { deleteUnusedFiles } from './orphanFileService';
import { deletePhoto, listPhotoPaths, setCoverPhoto } from './photoService';

it('moves the cover first and keeps the order of the others', async () => {
  const { scope, readDetails } = await createPhoneWithVisit({
    visit: { photos: ['miso-1', 'miso-2', 'pixel-1'] },
  });
  const [first, second, third] = readDetails().photos;

  setCoverPhoto(scope, third!);

  expect(readDetails().photos.map(({ id }) => id)).toEqual([third!.id, first!.id, second!.id]);
});

it('deletes the files of a deleted photo only', async () => {
  const { scope, fileStorage, readDetails } = await createPhoneWithVisit({
    visit: { photos: ['miso-1', 'miso-2'] },
  });
  const [first, second] = readDetails().photos;

  await deletePhoto(scope, first!);

  expect(fileStorage.listAllFiles()).toEqual(listPhotoPaths(second!));
});

it('completes an interrupted deletion at the next launch', async () => {
  const { scope, fileStorage, readDetails } = await createPhoneWithVisit({
    visit: { photos: ['miso-1'] },
  });
  jest.spyOn(fileStorage, 'deleteFile').mockReturnValueOnce(new Promise(() => {}));
  void deletePhoto(scope, readDetails().photos[0]!);

  await deleteUnusedFiles(scope);

  expect(fileStorage.listAllFiles()).toEqual([]);
});

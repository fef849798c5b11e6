import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { expoFileStorage } from './expoFileStorage';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

const PHOTO_PATH = 'accounts/a/photos/1.jpg';

function createFile(directory, path, content = 'pixels') {
  const file = new File(directory, path);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

afterEach(() => {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
  jest.clearAllMocks();
});

it('resolves a relative path against the document directory', () => {
  expect(expoFileStorage.getFileUri(PHOTO_PATH)).toBe(`${Paths.document.uri}${PHOTO_PATH}`);
});

describe('storeFile', () => {
  it('moves the file into a directory that does not exist yet', async () => {
    const source = createFile(Paths.cache, 'picked.jpg');

    await expoFileStorage.storeFile(source.uri, PHOTO_PATH);

    expect(expoFileStorage.hasFile(PHOTO_PATH)).toBe(true);
    expect(source.exists).toBe(false);
  });

  it('replaces an existing file', async () => {
    const storedFile = createFile(Paths.document, PHOTO_PATH, 'old');

    await expoFileStorage.storeFile(createFile(Paths.cache, 'picked.jpg', 'new').uri, PHOTO_PATH);

    expect(await storedFile.text()).toBe('new');
  });

  it('rejects when the source is missing', async () => {
    const { uri } = new File(Paths.cache, 'missing.jpg');

    await expect(expoFileStorage.storeFile(uri, PHOTO_PATH)).rejects.toThrow('does not exist');
  });
});

it('reads back written bytes as base64', async () => {
  await expoFileStorage.writeFile(PHOTO_PATH, new Uint8Array([1, 2, 3]));

  expect(await expoFileStorage.readBase64(expoFileStorage.getFileUri(PHOTO_PATH))).toBe('AQID');
});

describe('deletion', () => {
  it.each([
    ['deleteFile', PHOTO_PATH],
    ['deleteDirectory', 'accounts/a'],
  ])('%s removes only its target', async (method, target) => {
    createFile(Paths.document, PHOTO_PATH);
    const otherFile = createFile(Paths.document, 'accounts/b/photos/1.jpg');

    await expoFileStorage[method](target);

    expect(expoFileStorage.hasFile(PHOTO_PATH)).toBe(false);
    expect(otherFile.exists).toBe(true);
  });

  it.each([
    ['deleteFile', PHOTO_PATH],
    ['deleteDirectory', 'accounts/a'],
    ['deleteTemporaryFile', `${Paths.cache.uri}missing.jpg`],
  ])('%s accepts a missing target', async (method, target) => {
    await expect(expoFileStorage[method](target)).resolves.toBeUndefined();
  });
});

describe('deleteAllTemporaryFiles', () => {
  it.each(['ImagePicker/1.heic', 'ImageManipulator/1.jpg', 'Print/1.pdf', 'Temporary/1/card.jpg'])(
    'removes %s',
    async (path) => {
      const file = createFile(Paths.cache, path);

      await expoFileStorage.deleteAllTemporaryFiles();

      expect(file.exists).toBe(false);
    }
  );

  it('clears the cache of displayed images', async () => {
    await expoFileStorage.deleteAllTemporaryFiles();

    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  it('keeps loaded fonts', async () => {
    const font = createFile(Paths.cache, 'ExponentAsset-1.ttf');

    await expoFileStorage.deleteAllTemporaryFiles();

    expect(font.exists).toBe(true);
  });
});

it('uploads a part with the uri, name and type that Android requires', async () => {
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementationOnce(() => {});

  await expoFileStorage.createUploadBody(PHOTO_PATH, 'image/jpeg');

  expect(append).toHaveBeenCalledWith('file', {
    uri: expoFileStorage.getFileUri(PHOTO_PATH),
    name: '1.jpg',
    type: 'image/jpeg',
  });
});

import { createStore, delMany, entries, set } from 'idb-keyval';

import { readBlob } from './readBlob';
import { assertStorageAvailable, type DeviceState } from '../fakes/deviceState';

import type { RelativePath } from '@/domain/types';
import type { FileStorage } from '@/platform/fileStorage';

const MISSING_FILE_URI = 'blob:missing';
const fileStore = createStore('visitail-files', 'files');

/** Files are object URLs. Stored files are kept in IndexedDB; temporary ones end with the page. */
export async function createBrowserFileStorage(device: DeviceState): Promise<FileStorage> {
  const storedFiles = await entries<RelativePath, Blob>(fileStore);
  const urisByPath = new Map(storedFiles.map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  const getFileUri = (path: RelativePath): string => urisByPath.get(path) ?? MISSING_FILE_URI;
  const listPaths = (): RelativePath[] => [...urisByPath.keys()];

  async function storeBlob(path: RelativePath, blob: Blob): Promise<void> {
    assertStorageAvailable(device);
    await set(path, blob, fileStore);
    urisByPath.set(path, URL.createObjectURL(blob));
  }

  async function deleteFiles(paths: RelativePath[]): Promise<void> {
    await delMany(paths, fileStore);
    for (const path of paths) urisByPath.delete(path);
  }

  return {
    getFileUri,
    hasFile: (path) => urisByPath.has(path),
    storeFile: async (temporaryUri, path) => storeBlob(path, await readBlob(temporaryUri)),
    writeFile: (path, content) => storeBlob(path, new Blob([content])),
    deleteFile: (path) => deleteFiles([path]),
    deleteDirectory: (directory) =>
      deleteFiles(listPaths().filter((path) => path.startsWith(`${directory}/`))),
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    deleteAllTemporaryFiles: async () => {},
    async readBase64(uri) {
      const bytes = new Uint8Array(await (await readBlob(uri)).arrayBuffer());
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    },
    async createUploadBody(path, mimeType) {
      const body = new FormData();
      body.append(
        'file',
        new File([await readBlob(getFileUri(path))], 'upload', { type: mimeType })
      );
      return body;
    },
  };
}

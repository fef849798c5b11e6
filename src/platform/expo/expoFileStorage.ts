import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { prepareTemporaryFile, TEMPORARY_DIRECTORY_NAMES } from './temporaryFiles';

import type { RelativePath } from '@/domain/types';
import type { FileStorage } from '@/platform/fileStorage';

declare global {
  interface FormData {
    /** React Native's overload for a part that the native layer streams from a file. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

function getStoredFile(path: RelativePath): File {
  return new File(Paths.document, path);
}

function prepareStoredFile(path: RelativePath): File {
  const file = getStoredFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const expoFileStorage: FileStorage = {
  getFileUri: (path) => getStoredFile(path).uri,

  hasFile: (path) => getStoredFile(path).exists,

  async storeFile(temporaryUri, path) {
    await new File(temporaryUri).move(prepareStoredFile(path), { overwrite: true });
  },

  async writeFile(path, content) {
    // `File.write` is not atomic; an interrupted write must not leave a truncated file at `path`.
    const temporaryFile = prepareTemporaryFile('content');
    temporaryFile.write(content);
    await expoFileStorage.storeFile(temporaryFile.uri, path);
  },

  deleteFile: async (path) => deleteIfExists(getStoredFile(path)),

  deleteDirectory: async (path) => deleteIfExists(new Directory(Paths.document, path)),

  deleteTemporaryFile: async (temporaryUri) => deleteIfExists(new File(temporaryUri)),

  async deleteAllTemporaryFiles() {
    for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
      deleteIfExists(new Directory(Paths.cache, directoryName));
    }
    await Image.clearDiskCache();
  },

  readBase64: async (uri) => await new File(uri).base64(),

  async createUploadBody(path, mimeType) {
    const file = getStoredFile(path);
    const body = new FormData();
    body.append('file', { uri: file.uri, name: file.name, type: mimeType });
    return body;
  },
};

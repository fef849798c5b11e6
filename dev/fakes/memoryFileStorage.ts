import { assertStorageAvailable, type DeviceState } from './deviceState';

import type { RelativePath } from '@/domain/types';
import type { FileStorage } from '@/platform/fileStorage';

const DOCUMENT_URI = 'file:///documents/';
const CACHE_URI = 'file:///cache/';

export interface MemoryFileStorage extends FileStorage {
  createTemporaryFile(content: string): string;
  readText(uri: string): string;
  listAllFiles(): RelativePath[];
  listTemporaryFiles(): string[];
}

export function createMemoryFileStorage(device: DeviceState): MemoryFileStorage {
  const contentsByUri = new Map<string, string>();
  let temporaryFileCount = 0;

  const getFileUri = (path: RelativePath): string => DOCUMENT_URI + path;
  const listUris = (prefix: string): string[] =>
    [...contentsByUri.keys()].filter((uri) => uri.startsWith(prefix));
  const listAllFiles = (): RelativePath[] =>
    listUris(DOCUMENT_URI).map((uri) => uri.slice(DOCUMENT_URI.length));

  function readText(uri: string): string {
    const content = contentsByUri.get(uri);
    if (content === undefined) throw new Error(`File does not exist: uri=${uri}`);
    return content;
  }

  function writeText(uri: string, content: string): string {
    assertStorageAvailable(device);
    contentsByUri.set(uri, content);
    return uri;
  }

  async function storeFile(temporaryUri: string, path: RelativePath): Promise<void> {
    // Like the native call, the move completes later, which exposes a missing await.
    await Promise.resolve();
    writeText(getFileUri(path), readText(temporaryUri));
    contentsByUri.delete(temporaryUri);
  }

  async function deleteFiles(uris: string[]): Promise<void> {
    for (const uri of uris) contentsByUri.delete(uri);
  }

  return {
    getFileUri,
    hasFile: (path) => contentsByUri.has(getFileUri(path)),
    storeFile,
    writeFile: async (path, content) =>
      void writeText(getFileUri(path), Buffer.from(content).toString()),
    deleteFile: (path) => deleteFiles([getFileUri(path)]),
    deleteDirectory: (directory) => deleteFiles(listUris(getFileUri(`${directory}/`))),
    deleteTemporaryFile: (uri) => deleteFiles([uri]),
    deleteAllTemporaryFiles: () => deleteFiles(listUris(CACHE_URI)),
    readBase64: async (uri) => Buffer.from(readText(uri)).toString('base64'),
    async createUploadBody(path) {
      const body = new FormData();
      body.append('file', readText(getFileUri(path)));
      return body;
    },
    createTemporaryFile: (content) => writeText(`${CACHE_URI}${++temporaryFileCount}`, content),
    readText,
    listAllFiles,
    listTemporaryFiles: () => listUris(CACHE_URI),
  };
}

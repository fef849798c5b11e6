import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { SharedFile } from '@/platform/sharing';

const APP_DIRECTORY_NAME = 'Temporary';

/** The cache subdirectories that hold user content. The rest of the cache holds loaded fonts. */
export const TEMPORARY_DIRECTORY_NAMES = [
  APP_DIRECTORY_NAME,
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

/**
 * Returns a nonexistent file in a new cache directory. Equal names never share a URI, because
 * another app can still be reading the earlier file.
 */
export function prepareTemporaryFile(fileName: string): File {
  const directoryUri = Paths.join(Paths.cache, APP_DIRECTORY_NAME, randomUUID());
  new Directory(directoryUri).create({ intermediates: true });
  // `Paths.join` leaves `[`, `]` and `|` unescaped, and Android's URI parser rejects them.
  return new File(`${directoryUri}/${encodeURIComponent(fileName)}`);
}

/**
 * Returns a copy of `uri` for another app, which takes the name from the file and can read it
 * after the original is deleted.
 */
export async function createSharedCopy({ uri, fileName }: SharedFile): Promise<File> {
  const sharedCopy = prepareTemporaryFile(fileName);
  await new File(uri).copy(sharedCopy);
  return sharedCopy;
}

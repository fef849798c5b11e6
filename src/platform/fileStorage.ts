import type { RelativePath } from '@/domain/types';

/** Stored files have a relative path. Temporary files, in the cache, have an absolute URI. */
export interface FileStorage {
  getFileUri(path: RelativePath): string;
  hasFile(path: RelativePath): boolean;
  /** Moves a temporary file to `path`, creating its directories. */
  storeFile(temporaryUri: string, path: RelativePath): Promise<void>;
  writeFile(path: RelativePath, content: Uint8Array<ArrayBuffer>): Promise<void>;
  /** The delete methods do nothing when their target does not exist. */
  deleteFile(path: RelativePath): Promise<void>;
  deleteDirectory(directory: RelativePath): Promise<void>;
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
  /** Removes the cards, PDFs and photo copies that remain in the cache. */
  deleteAllTemporaryFiles(): Promise<void>;
  readBase64(uri: string): Promise<string>;
  /** Returns a multipart body whose `file` field is the stored file. */
  createUploadBody(path: RelativePath, mimeType: string): Promise<FormData>;
}

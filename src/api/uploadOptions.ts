import { UPLOAD_TIMEOUT_MS } from './httpClient';

interface UploadOptions {
  body: { file: Blob };
  bodySerializer: () => FormData;
  timeout: number;
}

/**
 * Returns the options that make a generated upload function send `formData`. Its own serializer
 * accepts only a Blob, while React Native streams a file from its URI, so `body` is never sent.
 */
export function createUploadOptions(formData: FormData): UploadOptions {
  return { body: { file: new Blob() }, bodySerializer: () => formData, timeout: UPLOAD_TIMEOUT_MS };
}

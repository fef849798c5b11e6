import { create, type AxiosInstance } from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Android's timeout covers the whole call, the upload of the body included. */
export const UPLOAD_TIMEOUT_MS = 120_000;

/** Sets no default `Content-Type`: with a JSON one, axios converts multipart bodies to JSON. */
export function createHttpClient(apiUrl: string): AxiosInstance {
  return create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}

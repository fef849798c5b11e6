import { isAxiosError, type AxiosInstance } from 'axios';

import { ApiError } from './apiError';
import { createClient, type Client } from './generated/client';

/** The `client` option of the generated API functions. */
export type ApiClient = Client;

interface Credentials {
  token: string;
  onUnauthorized: (error: ApiError) => Promise<void>;
}

export function createApiClient(httpClient: AxiosInstance, credentials?: Credentials): ApiClient {
  const instance = httpClient.create();
  instance.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    const apiError = new ApiError(error);
    if (apiError.status === 401) await credentials?.onUnauthorized(apiError);
    throw apiError;
  });
  return createClient({ axios: instance, auth: credentials?.token, throwOnError: true });
}

/** Returns the current token, which changes each time the session is refreshed. */
export function getApiToken(client: ApiClient): string {
  const { auth } = client.getConfig();
  if (typeof auth !== 'string') throw new Error('The API client has no token');
  return auth;
}

export function setApiToken(client: ApiClient, token: string): void {
  client.setConfig({ auth: token });
}

import { createErrorResponse } from '@dev/fakes/api/fakeServer';
import { createTestPhone } from '@dev/testing/createTestPhone';

import { createApiClient, setApiToken } from './apiClient';
import { getAccount } from './generated';
import { createHttpClient } from './httpClient';

function createRecordedClient() {
  const httpClient = createHttpClient('http://api.test');
  const adapter = jest.fn().mockResolvedValue({ status: 200, data: {}, headers: {} });
  httpClient.defaults.adapter = adapter;
  const client = createApiClient(httpClient, { token: 'first-token', onUnauthorized: jest.fn() });
  return { client, getRequestConfig: () => adapter.mock.lastCall[0] };
}

it('sends the replaced token as the bearer header', async () => {
  const { client, getRequestConfig } = createRecordedClient();

  setApiToken(client, 'second-token');
  await getAccount({ client });

  expect(getRequestConfig().headers.Authorization).toBe('Bearer second-token');
  // With an `auth` option, axios would overwrite the header with Basic credentials.
  expect(getRequestConfig().auth).toBeUndefined();
});

it('gives each request a timeout of 15 seconds', async () => {
  const { client, getRequestConfig } = createRecordedClient();

  await getAccount({ client });

  expect(getRequestConfig().timeout).toBe(15_000);
});

it.each([
  [429, 'rate_limited', true],
  [503, 'service_unavailable', true],
  [403, 'pro_required', false],
] as const)('rejects a %i %s with isTemporary=%s', async (status, code, isTemporary) => {
  const { dependencies, server } = createTestPhone();
  server.routes['GET /account'] = () => createErrorResponse(status, code);

  const request = getAccount({ client: createApiClient(dependencies.httpClient) });

  await expect(request).rejects.toMatchObject({ status, code, isTemporary });
});

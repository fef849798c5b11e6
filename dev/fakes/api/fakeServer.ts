import { AxiosError, type AxiosAdapter } from 'axios';

import type { Account, ErrorCode, ErrorResponse } from '@/api/generated';

export interface FakeRequest {
  /** Method and path, with `{id}` in place of a UUID: `PUT /stays/{id}/snapshot`. */
  route: string;
  pathId: string;
  /** Parsed JSON, or the FormData of an upload. */
  body: any;
}

export interface FakeResponse {
  status: number;
  data?: unknown;
}

export type RouteHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

/** An in-memory API for one account. A test replaces an entry of `routes` to script a failure. */
export interface FakeServer {
  account: Account;
  routes: Record<string, RouteHandler>;
  requests: FakeRequest[];
  adapter: AxiosAdapter;
}

const UUID = /[0-9a-f-]{36}/;

export function createErrorResponse(
  status: number,
  code: ErrorCode,
  details: Partial<ErrorResponse> = {}
): FakeResponse {
  return { status, data: { code, message: code, ...details } };
}

export function createFakeServer(account: Account): FakeServer {
  const server: FakeServer = {
    account,
    routes: {},
    requests: [],
    async adapter(config) {
      const path = config.url?.replace(/^https?:\/\/[^/]+/, '') ?? '';
      const request: FakeRequest = {
        route: `${config.method?.toUpperCase()} ${path.replace(UUID, '{id}')}`,
        pathId: UUID.exec(path)?.[0] ?? '',
        body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      };
      server.requests.push(request);

      const { status, data } =
        (await server.routes[request.route]?.(request)) ?? createErrorResponse(404, 'not_found');
      const response = { status, data, statusText: '', headers: {}, config };
      if (status >= 400)
        throw new AxiosError(`HTTP ${status}`, undefined, config, undefined, response);
      return response;
    },
  };
  return server;
}

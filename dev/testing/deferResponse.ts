import type { FakeServer } from '../fakes/api/fakeServer';

interface DeferredResponse {
  /** Resolves once the server has processed the request. */
  requestReceived: Promise<void>;
  sendResponse: () => void;
}

/** Processes the next request for `route` at once, but delivers its response on demand. */
export function deferResponse(server: FakeServer, route: string): DeferredResponse {
  const handleRequest = server.routes[route];
  if (!handleRequest) throw new Error(`The fake server has no route=${route}`);

  let resolveResponse: () => void;
  const requestReceived = new Promise<void>((resolveRequest) => {
    server.routes[route] = (request) =>
      new Promise((resolve) => {
        server.routes[route] = handleRequest;
        const response = handleRequest(request);
        resolveResponse = () => resolve(response);
        resolveRequest();
      });
  });
  return { requestReceived, sendResponse: () => resolveResponse() };
}

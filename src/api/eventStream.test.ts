import { createFakeWebSockets } from '@dev/fakes/api/fakeWebSockets';

import { createEventStream } from './eventStream';
import { REQUEST_TIMEOUT_MS } from './httpClient';

function openStream() {
  const webSockets = createFakeWebSockets();
  const callbacks = {
    getToken: jest.fn(() => 'token-1'),
    onEvent: jest.fn(async () => {}),
    onUnauthorized: jest.fn(),
  };
  const stream = createEventStream({
    ...callbacks,
    openWebSocket: () => webSockets.openWebSocket('ws://api.test/events'),
  });
  stream.openConnection();
  return { ...webSockets, ...callbacks, stream };
}

async function measureNextTimerMs() {
  const startTime = jest.now();
  await jest.advanceTimersToNextTimerAsync();
  return jest.now() - startTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('authenticates each connection with the current token', () => {
  const { stream, getToken, getLastConnection } = openStream();
  getToken.mockReturnValue('token-2');

  stream.openConnection();
  getLastConnection().acceptConnection();

  expect(getLastConnection().receivedMessages).toEqual([
    { type: 'authenticate', token: 'token-2' },
  ]);
});

it('doubles the delay after each failed connection', async () => {
  const { getLastConnection } = openStream();

  getLastConnection().closeConnection();
  expect(await measureNextTimerMs()).toBe(1000);
  getLastConnection().closeConnection();
  expect(await measureNextTimerMs()).toBe(2000);
});

it('resets the delay after a successful connection', async () => {
  const { getLastConnection } = openStream();
  getLastConnection().closeConnection();
  await jest.advanceTimersToNextTimerAsync();
  getLastConnection().acceptConnection();
  await jest.advanceTimersByTimeAsync(0);

  getLastConnection().closeConnection();

  expect(await measureNextTimerMs()).toBe(1000);
});

it('replaces a connection that never becomes ready', async () => {
  const { connections } = openStream();

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 1000);

  expect(connections.map((connection) => connection.isClosed)).toEqual([true, false]);
});

it('reconnects when catching up fails', async () => {
  const { connections, onEvent, getLastConnection } = openStream();
  onEvent.mockRejectedValueOnce(new Error('Network Error'));

  getLastConnection().acceptConnection();
  await jest.advanceTimersByTimeAsync(1000);

  expect(connections).toHaveLength(2);
});

it('reports a refused token', () => {
  const { onUnauthorized, getLastConnection } = openStream();

  getLastConnection().closeConnection(4401);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it('does not reconnect after it is closed', async () => {
  const { stream, connections } = openStream();

  stream.closeConnection();
  await jest.runAllTimersAsync();

  expect(connections.map((connection) => connection.isClosed)).toEqual([true]);
});

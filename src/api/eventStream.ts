import type { AuthenticateMessage, ServerEvent } from './generated';
import { REQUEST_TIMEOUT_MS } from './httpClient';

import { getReconnectDelayMs } from '@/domain/retrySchedule';

const UNAUTHORIZED_CLOSE_CODE = 4401;

interface EventStreamOptions {
  openWebSocket: () => WebSocket;
  getToken: () => string;
  /** A rejection closes the connection, so that the next `ready` event catches up. */
  onEvent: (event: ServerEvent) => Promise<void>;
  onUnauthorized: () => void;
}

export interface EventStream {
  /** Replaces the current connection, which can be half-open after a suspension. */
  openConnection: () => void;
  closeConnection: () => void;
}

/** The client of `WS /events`. It reconnects with exponential backoff until it is closed. */
export function createEventStream(options: EventStreamOptions): EventStream {
  let currentSocket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function closeConnection(): void {
    clearTimeout(timer);
    const socket = currentSocket;
    currentSocket = null;
    socket?.close();
  }

  function scheduleReconnect(failedSocket: WebSocket): void {
    if (failedSocket !== currentSocket) return;
    closeConnection();
    failureCount += 1;
    timer = setTimeout(openConnection, getReconnectDelayMs(failureCount, Math.random()));
  }

  async function handleMessage(data: string): Promise<void> {
    clearTimeout(timer);
    await options.onEvent(JSON.parse(data));
    failureCount = 0;
  }

  function openConnection(): void {
    closeConnection();
    const socket = options.openWebSocket();
    currentSocket = socket;
    timer = setTimeout(() => scheduleReconnect(socket), REQUEST_TIMEOUT_MS);

    socket.onopen = () => {
      if (socket !== currentSocket) return;
      const message: AuthenticateMessage = { type: 'authenticate', token: options.getToken() };
      socket.send(JSON.stringify(message));
    };
    socket.onmessage = ({ data }) => {
      if (socket === currentSocket) handleMessage(data).catch(() => scheduleReconnect(socket));
    };
    socket.onclose = ({ code }) => {
      if (socket === currentSocket && code === UNAUTHORIZED_CLOSE_CODE) options.onUnauthorized();
      scheduleReconnect(socket);
    };
  }

  return { openConnection, closeConnection };
}

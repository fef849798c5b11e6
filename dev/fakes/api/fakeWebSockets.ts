import type { ServerEvent } from '@/api/generated';

/** The server's end of one connection. It stays pending until the test accepts or closes it. */
interface FakeConnection {
  url: string;
  receivedMessages: unknown[];
  isClosed: boolean;
  /** Completes the handshake and sends `ready`. */
  acceptConnection(): void;
  sendEvent(event: ServerEvent): void;
  closeConnection(code?: number): void;
}

interface FakeWebSockets {
  connections: FakeConnection[];
  getLastConnection(): FakeConnection;
  openWebSocket(url: string): WebSocket;
}

const NORMAL_CLOSE_CODE = 1000;
const ABNORMAL_CLOSE_CODE = 1006;

export function createFakeWebSockets(): FakeWebSockets {
  const connections: FakeConnection[] = [];

  function openWebSocket(url: string): WebSocket {
    const socket = {
      send: (data: string): void => void connection.receivedMessages.push(JSON.parse(data)),
      close: () => connection.closeConnection(NORMAL_CLOSE_CODE),
    } as WebSocket;
    const connection: FakeConnection = {
      url,
      receivedMessages: [],
      isClosed: false,
      acceptConnection() {
        socket.onopen?.({} as Event);
        connection.sendEvent({ type: 'ready' });
      },
      sendEvent: (event) => socket.onmessage?.({ data: JSON.stringify(event) } as MessageEvent),
      closeConnection(code = ABNORMAL_CLOSE_CODE) {
        if (connection.isClosed) return;
        connection.isClosed = true;
        socket.onclose?.({ code } as CloseEvent);
      },
    };
    connections.push(connection);
    return socket;
  }

  function getLastConnection(): FakeConnection {
    const connection = connections.at(-1);
    if (!connection) throw new Error('The app has not opened a WebSocket');
    return connection;
  }

  return { connections, getLastConnection, openWebSocket };
}

import type { ClientEvents, EventAck, ServerEvents } from '@quintet/contracts';
import { io, type Socket } from 'socket.io-client';

type ServerListeners = { [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void };
type ClientEmitters = {
  [Name in keyof ClientEvents]: (
    payload: ClientEvents[Name],
    acknowledge: (ack: EventAck) => void
  ) => void;
};

export type SocketClient = Socket<ServerListeners, ClientEmitters>;

const RETRY_DELAY_MS = 2000;

interface SocketClientOptions {
  serverUrl: string;
  token: string;
  onUnauthorized: () => void;
}

/** The socket is idle until `connect()`. It then stays connected until `disconnect()`. */
export function createSocketClient(options: SocketClientOptions): SocketClient {
  const socket: SocketClient = io(options.serverUrl, {
    auth: { token: options.token },
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: 500,
    reconnectionDelayMax: RETRY_DELAY_MS,
    transports: ['websocket'],
  });
  // socket.io does not retry after the server closes or refuses a socket. The server closes it on
  // revocation, and the next handshake tells revocation from a temporary refusal.
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('connect_error', error => {
    if (error.message === 'unauthorized') {
      options.onUnauthorized();
    } else if (!socket.active) {
      // Closing the transport hands the retry to socket.io, with its backoff.
      socket.connect();
      socket.io.engine.close();
    }
  });
  return socket;
}

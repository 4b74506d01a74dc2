import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface LinkOptions {
  roundTripMs: number;
  kilobitsPerSecond: number;
}

/** `refuse` resets every connection. `hang` accepts connections and drops their bytes. */
export type ProxyMode = 'forward' | 'refuse' | 'hang';

export type LoopbackProxy = Awaited<ReturnType<typeof startLoopbackProxy>>;

type Transmit = (byteCount: number, deliver: () => void) => void;

/** One direction of a link. All connections share its bandwidth, in order of arrival. */
function createChannel(link: LinkOptions | undefined): Transmit {
  if (!link) return (_byteCount, deliver) => deliver();
  let busyUntil = 0;
  let lastDelivery = Promise.resolve();
  return (byteCount, deliver) => {
    busyUntil = Math.max(busyUntil, performance.now()) + (byteCount * 8) / link.kilobitsPerSecond;
    const delayMs = busyUntil + link.roundTripMs / 2 - performance.now();
    const arrival = new Promise(resolve => setTimeout(resolve, delayMs));
    lastDelivery = lastDelivery.then(() => arrival).then(deliver);
  };
}

/** A TCP proxy between the app and a server on loopback: the network that a test can break. */
export async function startLoopbackProxy(serverUrl: string, link?: LinkOptions) {
  const serverPort = Number(new URL(serverUrl).port);
  const [uplink, downlink] = [createChannel(link), createChannel(link)];
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  function forward(source: Socket, destination: Socket, transmit: Transmit) {
    sockets.add(source.setNoDelay());
    source.on('error', () => destination.destroy());
    source.on('data', data => {
      if (mode === 'forward') transmit(data.length, () => destination.write(data));
    });
    source.on('close', () => {
      sockets.delete(source);
      transmit(0, () => destination.end());
    });
  }

  const proxy = createServer(client => {
    if (mode === 'refuse') return void client.resetAndDestroy();
    const server = connect(serverPort, '127.0.0.1');
    forward(client, server, uplink);
    forward(server, client, downlink);
    // The TCP handshake takes one round trip.
    if (link) setTimeout(() => client.resume(), link.roundTripMs);
    if (link) client.pause();
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const closeConnections = () => sockets.forEach(socket => socket.destroy());
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    getMode: () => mode,
    setMode(newMode: ProxyMode) {
      // A stream that has lost bytes cannot go on.
      if (newMode === 'refuse' || mode === 'hang') closeConnections();
      mode = newMode;
    },
    async stop() {
      closeConnections();
      await new Promise(resolve => proxy.close(resolve));
    },
  };
}

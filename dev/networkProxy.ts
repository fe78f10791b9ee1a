import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';

import { getEmulatorHosts, parseHost, type EmulatorHosts, type EmulatorName } from './emulators';

/** `refuse` resets every connection, as airplane mode does. `hang` accepts and never answers. */
export type NetworkMode = 'forward' | 'refuse' | 'hang';

export interface NetworkProxy {
  /** The addresses to pass to `connectEmulators`. */
  hosts: EmulatorHosts;
  /** A change of mode also applies to the connections that are already open. */
  setMode: (mode: NetworkMode) => void;
  stopProxy: () => Promise<void>;
}

const EPHEMERAL_HOST = '127.0.0.1:0';
const EPHEMERAL_HOSTS = {
  auth: EPHEMERAL_HOST,
  firestore: EPHEMERAL_HOST,
  functions: EPHEMERAL_HOST,
};

/** Starts a TCP proxy in front of each emulator. One proxy is one phone's network connection. */
export async function startNetworkProxy(
  targetHosts: EmulatorHosts = getEmulatorHosts(),
  listenHosts: EmulatorHosts = EPHEMERAL_HOSTS,
): Promise<NetworkProxy> {
  const servers: Server[] = [];
  const sockets = new Set<Socket>();
  let currentMode: NetworkMode = 'forward';

  function trackSocket(socket: Socket): Socket {
    sockets.add(socket);
    return socket.on('close', () => sockets.delete(socket)).on('error', () => socket.destroy());
  }

  function applyMode(socket: Socket): void {
    if (currentMode === 'hang') socket.unpipe().resume();
    // A socket that has discarded bytes in `hang` mode cannot resume, so `forward` closes it too.
    else socket.destroy();
  }

  function handleConnection(client: Socket, name: EmulatorName): void {
    trackSocket(client);
    if (currentMode !== 'forward') return applyMode(client);
    const { hostname, port } = parseHost(targetHosts[name]);
    const upstream = trackSocket(connect({ host: hostname, port, noDelay: true }));
    client.on('close', () => upstream.destroy());
    upstream.on('error', () => client.destroy());
    client.pipe(upstream).pipe(client);
  }

  async function startServer(name: EmulatorName): Promise<string> {
    const { hostname, port } = parseHost(listenHosts[name]);
    const server = createServer({ noDelay: true }, (client) => handleConnection(client, name));
    servers.push(server);
    await once(server.listen(port, hostname), 'listening');
    return `${hostname}:${(server.address() as AddressInfo).port}`;
  }

  return {
    hosts: {
      auth: await startServer('auth'),
      firestore: await startServer('firestore'),
      functions: await startServer('functions'),
    },
    setMode(mode) {
      if (mode === currentMode) return;
      currentMode = mode;
      sockets.forEach(applyMode);
    },
    async stopProxy() {
      sockets.forEach((socket) => socket.destroy());
      await Promise.all(servers.map((server) => once(server.close(), 'close')));
    },
  };
}

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import { parseHost, type EmulatorHosts } from '../emulators';
import type { Seed } from '../seed/seedEmulators';
import { networkRequestSchema, type DevEnvironment } from './devServerSchemas';
import { ProxyRegistry } from './ProxyRegistry';
import { listSimulatedReaders, pollAccessList } from './simulatedReaders';

interface DevServerOptions {
  seed: Seed;
  host: string;
  defaultPhoneHosts: EmulatorHosts;
  /** The web origins that may read the responses. */
  allowedOrigins: string[];
}

interface JsonResponse {
  status: number;
  body: unknown;
}

async function handleAccessListRequest(
  request: IncomingMessage,
  searchParams: URLSearchParams,
): Promise<JsonResponse> {
  const readerId = request.headers.authorization?.replace('Bearer ', '');
  const page =
    readerId && (await pollAccessList(readerId, searchParams.get('cursor') ?? undefined));
  if (!page) return { status: 401, body: { error: `readerId=${readerId}: no such reader` } };
  return { status: 200, body: page };
}

/** Starts the HTTP server from which the dev entry gets its seed data, readers and network proxy. */
export async function startDevServer({
  seed,
  host,
  defaultPhoneHosts,
  allowedOrigins,
}: DevServerOptions): Promise<void> {
  const seedId = randomUUID();
  const proxyRegistry = new ProxyRegistry(defaultPhoneHosts);

  async function getEnvironment(): Promise<DevEnvironment> {
    const readers = await listSimulatedReaders(Object.values(seed.centres).map(({ id }) => id));
    const credentials = seed.members.map(({ userId, credential }) => ({ userId, credential }));
    return { seedId, readers, credentials };
  }

  async function routeRequest(request: IncomingMessage): Promise<JsonResponse> {
    if (request.method === 'OPTIONS') return { status: 200, body: null };
    const { pathname, searchParams } = new URL(request.url ?? '/', `http://${host}`);
    const route = `${request.method} ${pathname}`;
    switch (route) {
      case 'GET /environment':
        return { status: 200, body: await getEnvironment() };
      case 'GET /accessList':
        return handleAccessListRequest(request, searchParams);
      case 'PUT /network': {
        const networkRequest = networkRequestSchema.parse(await readJson(request));
        return { status: 200, body: await proxyRegistry.setNetworkMode(networkRequest) };
      }
      default:
        return { status: 404, body: { error: `${route}: no such route` } };
    }
  }

  const server = createServer((request, response) => {
    const headers = {
      'Access-Control-Allow-Origin': allowedOrigins.filter(
        (origin) => origin === request.headers.origin,
      ),
      'Access-Control-Allow-Methods': 'GET, PUT',
      'Access-Control-Allow-Headers': 'Authorization',
      'Cache-Control': 'no-store',
      'Content-Type': 'application/json',
    };
    void routeRequest(request)
      .catch((error: unknown) => ({ status: 500, body: { error: String(error) } }))
      .then(({ status, body }) => response.writeHead(status, headers).end(JSON.stringify(body)));
  });
  const { hostname, port } = parseHost(host);
  await once(server.listen(port, hostname), 'listening');
}

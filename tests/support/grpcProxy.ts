// The Firestore emulator writes to a gRPC stream from several threads, so any test file's commit
// can corrupt a phone's Listen stream. The SDK would then wait forever for the rest of a message,
// or back off for 60 s. This proxy resets such a stream, which the SDK reopens at once.
import { once } from 'node:events';
import { connect, constants, createServer } from 'node:http2';
import type { ClientHttp2Stream, ServerHttp2Session, ServerHttp2Stream } from 'node:http2';
import type { AddressInfo } from 'node:net';

/** A compression flag, which the emulator never sets, and a 32-bit length. */
const PREFIX_BYTE_COUNT = 5;
/** A message holds one document of at most 1 MiB. */
const MAX_MESSAGE_BYTE_COUNT = 2 ** 21;
const INCOMPLETE_MESSAGE_TIMEOUT_MS = 2_000;

/** Forwards whole messages, and resets `client` at an invalid prefix or an incomplete message. */
function forwardMessages(upstream: ClientHttp2Stream, client: ServerHttp2Stream) {
  let buffer = Buffer.alloc(0);
  let timer: NodeJS.Timeout | undefined;

  function resetStream() {
    client.close(constants.NGHTTP2_INTERNAL_ERROR);
  }

  upstream.on('data', (chunk: Buffer) => {
    buffer = Buffer.concat([buffer, chunk]);
    while (buffer.length >= PREFIX_BYTE_COUNT && client.writable) {
      const byteCount = buffer.readUInt32BE(1);
      if (buffer[0] !== 0 || byteCount > MAX_MESSAGE_BYTE_COUNT) return resetStream();
      const endOffset = PREFIX_BYTE_COUNT + byteCount;
      if (buffer.length < endOffset) break;
      client.write(buffer.subarray(0, endOffset));
      buffer = buffer.subarray(endOffset);
      clearTimeout(timer);
      timer = undefined;
    }
    if (buffer.length > 0) timer ??= setTimeout(resetStream, INCOMPLETE_MESSAGE_TIMEOUT_MS);
  });
  client.on('close', () => clearTimeout(timer));
}

function forwardCall(client: ServerHttp2Stream, upstream: ClientHttp2Stream) {
  // Not cancelled: after a cancelled Listen, the emulator fails the next commit with CANCELLED.
  client.on('error', () => upstream.end()).on('close', () => upstream.end());
  upstream.on('error', (error) => client.destroy(error));
  upstream.on('response', (headers) => {
    if (!client.writable) return;
    // A call that fails before its first message has its status in the headers.
    const hasStatus = 'grpc-status' in headers;
    client.respond(headers, { endStream: hasStatus, waitForTrailers: !hasStatus });
  });
  upstream.on('trailers', (trailers) => {
    client.on('wantTrailers', () => client.sendTrailers(trailers));
  });
  upstream.on('end', () => client.end());
  forwardMessages(upstream, client);
  client.pipe(upstream);
}

function forwardSession(client: ServerHttp2Session, targetHost: string) {
  const upstream = connect(`http://${targetHost}`);
  upstream.on('error', () => client.destroy()).on('close', () => client.destroy());
  client.on('close', () => upstream.close());
  client.on('stream', (stream, headers) => forwardCall(stream, upstream.request(headers)));
}

export interface GrpcProxy {
  host: string;
  stopProxy: () => void;
}

export async function startGrpcProxy(targetHost: string): Promise<GrpcProxy> {
  const sessions: ServerHttp2Session[] = [];
  const server = createServer().on('session', (session) => {
    sessions.push(session);
    forwardSession(session, targetHost);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    host: `127.0.0.1:${(server.address() as AddressInfo).port}`,
    stopProxy() {
      server.close();
      sessions.forEach((session) => session.destroy());
    },
  };
}

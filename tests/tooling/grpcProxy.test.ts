import { once } from 'node:events';
import { connect, createServer } from 'node:http2';

import { registerCleanup } from '@/tests/support/cleanup';
import { startGrpcProxy } from '@/tests/support/grpcProxy';

const MESSAGE = Buffer.from([0, 0, 0, 0, 2, 10, 11]);

/** Returns both ends of a call through the proxy. */
async function startCall() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxy = await startGrpcProxy(`127.0.0.1:${server.address().port}`);
  const session = connect(`http://${proxy.host}`);
  const clientStream = session.request({ ':method': 'POST' });
  const [serverStream] = await once(server, 'stream');
  const serverSession = serverStream.session;
  serverStream.respond();
  registerCleanup(() => {
    session.destroy();
    proxy.stopProxy();
    serverSession.destroy();
    server.close();
  });
  return { clientStream, serverStream };
}

it('forwards a valid message', async () => {
  const { clientStream, serverStream } = await startCall();

  serverStream.write(MESSAGE);

  expect(await once(clientStream, 'data')).toEqual([MESSAGE]);
});

it.each([
  ['an invalid prefix', Buffer.from('/databases')],
  ['an incomplete message', MESSAGE.subarray(0, -1)],
])('resets the stream after %s', async (_description, bytes) => {
  const { clientStream, serverStream } = await startCall();

  serverStream.write(bytes);

  await expect(once(clientStream, 'data')).rejects.toThrow('NGHTTP2_INTERNAL_ERROR');
});

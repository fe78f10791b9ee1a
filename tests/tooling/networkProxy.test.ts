import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { parseHost } from '@/dev/emulators';
import { startNetworkProxy } from '@/dev/networkProxy';

let echoServer;
let proxy;
let receivedMessages;

beforeEach(async () => {
  receivedMessages = [];
  echoServer = createServer((socket) => {
    socket.on('data', (data) => receivedMessages.push(String(data))).pipe(socket);
  });
  await once(echoServer.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${echoServer.address().port}`;
  proxy = await startNetworkProxy({ auth: host, firestore: host, functions: host });
});

afterEach(async () => {
  await proxy.stopProxy();
  await once(echoServer.close(), 'close');
});

function connectClient() {
  const { hostname, port } = parseHost(proxy.hosts.firestore);
  return connect(port, hostname);
}

/** Resolves with the echo of `message`, or else with `closed` or `timeout`. */
function sendMessage(client, message, timeoutMs = 0) {
  return new Promise((resolve) => {
    client.once('data', (data) => resolve(String(data)));
    client.once('close', () => resolve('closed')).on('error', () => resolve('closed'));
    client.setTimeout(timeoutMs, () => resolve('timeout')).write(message);
  });
}

async function openConnection() {
  const client = connectClient();
  await sendMessage(client, 'first');
  return client;
}

it('forwards traffic by default', async () => {
  expect(await sendMessage(connectClient(), 'ping')).toBe('ping');
});

it('closes a new connection in refuse mode', async () => {
  proxy.setMode('refuse');

  expect(await sendMessage(connectClient(), 'ping')).toBe('closed');
});

it('closes an open connection on a change to refuse mode', async () => {
  const client = await openConnection();
  proxy.setMode('refuse');

  expect(await sendMessage(client, 'second')).toBe('closed');
});

it('leaves a new connection unanswered in hang mode', async () => {
  proxy.setMode('hang');

  expect(await sendMessage(connectClient(), 'ping', 200)).toBe('timeout');
});

it('stops forwarding an open connection on a change to hang mode', async () => {
  const client = await openConnection();
  proxy.setMode('hang');

  expect(await sendMessage(client, 'second', 200)).toBe('timeout');
  expect(receivedMessages).toEqual(['first']);
});

it('closes a hung connection on a change to forward mode', async () => {
  const client = await openConnection();
  proxy.setMode('hang');
  proxy.setMode('forward');

  expect(await sendMessage(client, 'second')).toBe('closed');
});

it('forwards again after refuse mode', async () => {
  proxy.setMode('refuse');
  proxy.setMode('forward');

  expect(await sendMessage(connectClient(), 'ping')).toBe('ping');
});

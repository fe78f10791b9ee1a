import { hasValidSignature } from '@varco/domain/access/credentialPacket';
import { hashSecret } from '@varco/domain/access/deviceCredential';

import { createScannerFixture } from '@/tests/support/bluetooth/createScannerFixture';
import {
  CLOCK,
  CREDENTIAL,
  DOOR,
  TURNSTILE,
  UNREGISTERED_READER,
} from '@/tests/support/bluetooth/entryFixtures';

import { DISCOVERY_TIMEOUT_MS, SNAPSHOT_INTERVAL_MS } from './readerScanner';
import { sendCredential } from './sendCredential';

let context;
let manager;
let stopScan;
let advertiseReader;

beforeEach(async () => {
  ({ context, manager, stopScan, advertiseReader } = await createScannerFixture());
});

describe('with readers listed', () => {
  beforeEach(() => {
    advertiseReader(DOOR, -60);
    advertiseReader(CLOCK, -80);
    jest.advanceTimersByTime(SNAPSHOT_INTERVAL_MS);
  });

  it('calls the transport synchronously', async () => {
    const sendPacket = jest.spyOn(context.transport, 'sendPacket');
    const outcome = sendCredential(context);
    expect(sendPacket).toHaveBeenCalledTimes(1);
    await outcome;
  });

  it('writes a packet that the secret hash verifies', async () => {
    await sendCredential(context);
    const packet = JSON.parse(manager.writtenValues[0]);
    expect(hasValidSignature(packet, hashSecret(CREDENTIAL.secret))).toBe(true);
  });

  it('uses a new nonce for each packet', async () => {
    const firstOutcome = await sendCredential(context);
    const secondOutcome = await sendCredential(context);
    expect(secondOutcome.packet.nonce).not.toBe(firstOutcome.packet.nonce);
  });

  it('selects the reader from advertisements newer than the snapshot', async () => {
    advertiseReader(CLOCK, -50);
    expect(await sendCredential(context)).toMatchObject({ reader: CLOCK });
  });

  it('sends to a reader of the preferred kind', async () => {
    const outcome = await sendCredential(context, { preferredKind: 'clock' });
    expect(outcome).toMatchObject({ reader: CLOCK });
  });

  it('leaves no timer, subscription or connection after 1,000 packets', async () => {
    const expectedTimerCount = jest.getTimerCount();
    for (let index = 0; index < 1000; index += 1) await sendCredential(context);
    expect(manager.writtenValues).toHaveLength(1000);
    expect(jest.getTimerCount()).toBe(expectedTimerCount);
    expect(manager.replyListeners.size).toBe(0);
    expect(manager.isConnected).toBe(false);
  });
});

describe('at the start of a scan', () => {
  it('waits for the nearest reader when a weaker one advertises first', async () => {
    const outcome = sendCredential(context);
    await jest.advanceTimersByTimeAsync(SNAPSHOT_INTERVAL_MS - 1);
    advertiseReader(TURNSTILE, -80);
    await jest.advanceTimersByTimeAsync(200);
    advertiseReader(DOOR, -60);
    await jest.advanceTimersByTimeAsync(SNAPSHOT_INTERVAL_MS);
    expect(await outcome).toMatchObject({ type: 'replied', reader: DOOR });
  });

  it('keeps waiting while only an unregistered reader advertises', async () => {
    const outcome = sendCredential(context);
    advertiseReader(UNREGISTERED_READER, -40);
    await jest.advanceTimersByTimeAsync(2 * SNAPSHOT_INTERVAL_MS);
    advertiseReader(DOOR, -60);
    await jest.advanceTimersByTimeAsync(SNAPSHOT_INTERVAL_MS);
    expect(await outcome).toMatchObject({ type: 'replied', reader: DOOR });
  });

  it('reports noReader at the discovery timeout', async () => {
    const outcome = sendCredential(context);
    await jest.advanceTimersByTimeAsync(DISCOVERY_TIMEOUT_MS);
    expect(await outcome).toEqual({ type: 'noReader' });
  });

  it('sends nothing when the scan stops during the wait', async () => {
    const outcome = sendCredential(context);
    advertiseReader(DOOR, -60);
    stopScan();
    expect(await outcome).toEqual({ type: 'noReader' });
  });

  it('reports a reader that advertises late and never answers within 8 s', async () => {
    manager.handleWrite = async () => undefined;
    const outcome = sendCredential(context);
    setTimeout(() => advertiseReader(DOOR, -60), DISCOVERY_TIMEOUT_MS - 1);
    await jest.advanceTimersByTimeAsync(8000);
    expect(await outcome).toEqual({ type: 'failed', reader: DOOR, failure: 'timeout' });
  });
});

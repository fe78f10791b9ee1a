import { signPacket } from '@varco/domain/access/credentialPacket';
import { BleErrorCode } from 'react-native-ble-plx';

import { ANDROID_12, createBleFixture, IOS } from '@/tests/support/bluetooth/createBleFixture';
import { CREDENTIAL } from '@/tests/support/bluetooth/entryFixtures';
import { createBleError } from '@/tests/support/bluetooth/FakeBleManager';

import { EXCHANGE_TIMEOUT_MS, MAX_CONNECT_ATTEMPT_COUNT } from './bleExchange';

const PACKET = signPacket(CREDENTIAL, new Uint8Array(8), Date.parse('2027-01-10T10:00:00Z'));
const GRANT = '{"result":"granted"}';
const DENIAL = '{"result":"denied","reason":"invalidSignature"}';

function resolveAfterDelay(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

describe.each([IOS, ANDROID_12])('sendPacket on $name', (platform) => {
  let transport;
  let manager;

  beforeEach(() => {
    ({ transport, manager } = createBleFixture(platform));
  });

  /** Resolves with the reply or the error. */
  async function sendPacket(elapsedMs = 0) {
    const result = transport.sendPacket('peripheral-1', PACKET).catch((error) => error);
    await jest.advanceTimersByTimeAsync(elapsedMs);
    return result;
  }

  it('delivers the 169-byte packet whole on a link that starts at MTU 23', async () => {
    await sendPacket();
    expect(manager.writtenValues[0]).toHaveLength(169);
    expect(JSON.parse(manager.writtenValues[0])).toEqual(PACKET);
  });

  it('receives the longest denial whole on a link that starts at MTU 23', async () => {
    manager.handleWrite = async () => manager.notifyReply(DENIAL);
    expect(await sendPacket()).toEqual({ result: 'denied', reason: 'invalidSignature' });
  });

  it('reports a denial truncated by a reader limited to MTU 23 as invalidReply', async () => {
    manager.readerMaxMtu = 23;
    manager.handleWrite = async () => manager.notifyReply(DENIAL);
    expect(await sendPacket()).toMatchObject({ failure: 'invalidReply' });
  });

  it('accepts a reply that arrives before the write resolves', async () => {
    manager.handleWrite = () => new Promise(() => manager.notifyReply(GRANT));
    expect(await sendPacket()).toEqual({ result: 'granted' });
  });

  it('accepts a reply that arrives after the write resolves', async () => {
    manager.handleWrite = async () => setTimeout(() => manager.notifyReply(GRANT), 1000);
    expect(await sendPacket(1000)).toEqual({ result: 'granted' });
  });

  it('accepts a reply from a reader that disconnects right after it', async () => {
    manager.handleWrite = async () => {
      manager.notifyReply(GRANT);
      manager.dropConnection();
    };
    expect(await sendPacket()).toEqual({ result: 'granted' });
  });

  it('retries a failed connection attempt', async () => {
    manager.connectFailureCount = MAX_CONNECT_ATTEMPT_COUNT - 1;
    expect(await sendPacket()).toEqual({ result: 'granted' });
  });

  it('reports connectionFailed after the last connection attempt', async () => {
    manager.connectFailureCount = MAX_CONNECT_ATTEMPT_COUNT;
    expect(await sendPacket()).toMatchObject({ failure: 'connectionFailed' });
  });

  it('starts no connection attempt after the timeout', async () => {
    const connectToDevice = jest.spyOn(manager, 'connectToDevice').mockImplementation(async () => {
      await resolveAfterDelay(EXCHANGE_TIMEOUT_MS + 1);
      throw createBleError(BleErrorCode.OperationCancelled);
    });
    await sendPacket(2 * EXCHANGE_TIMEOUT_MS);
    expect(connectToDevice).toHaveBeenCalledTimes(1);
  });

  it('writes nothing when service discovery completes after the timeout', async () => {
    const discoverServices = manager.discoverAllServicesAndCharacteristicsForDevice.bind(manager);
    jest
      .spyOn(manager, 'discoverAllServicesAndCharacteristicsForDevice')
      .mockImplementation(() => resolveAfterDelay(EXCHANGE_TIMEOUT_MS + 1).then(discoverServices));
    await sendPacket(2 * EXCHANGE_TIMEOUT_MS);
    expect(manager.writtenValues).toEqual([]);
  });

  describe.each([
    ['never answers', 'timeout', () => undefined],
    ['answers with bytes that are not JSON', 'invalidReply', () => manager.notifyReply([0xff, 0])],
    ['answers with an unknown result', 'invalidReply', () => manager.notifyReply('{"result":1}')],
    ['disconnects before answering', 'connectionFailed', () => manager.dropConnection()],
    [
      'fails the write',
      'connectionFailed',
      () => Promise.reject(createBleError(BleErrorCode.CharacteristicWriteFailed)),
    ],
  ])('when the reader %s', (_description, expectedFailure, handleWrite) => {
    beforeEach(() => {
      jest.spyOn(manager, 'handleWrite').mockImplementationOnce(handleWrite);
    });

    it(`rejects with ${expectedFailure}`, async () => {
      expect(await sendPacket(EXCHANGE_TIMEOUT_MS)).toMatchObject({ failure: expectedFailure });
    });

    it('does not repeat the write', async () => {
      await sendPacket(EXCHANGE_TIMEOUT_MS);
      expect(manager.writtenValues).toHaveLength(1);
    });

    it('releases the subscription and the connection', async () => {
      await sendPacket(EXCHANGE_TIMEOUT_MS);
      expect(manager.replyListeners.size).toBe(0);
      expect(manager.isConnected).toBe(false);
    });

    it('completes the next exchange', async () => {
      await sendPacket(EXCHANGE_TIMEOUT_MS);
      expect(await sendPacket()).toEqual({ result: 'granted' });
    });
  });
});

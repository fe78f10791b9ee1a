import type { CredentialPacket } from '@varco/domain/access/credentialPacket';
import type { ReaderReply } from '@varco/domain/access/readerReply';
import { SECOND_MS } from '@varco/domain/common/calendar';
import type { BleManager } from 'react-native-ble-plx';

import {
  decodeReply,
  encodePacket,
  PACKET_CHARACTERISTIC_UUID,
  READER_SERVICE_UUID,
  REPLY_CHARACTERISTIC_UUID,
  REQUESTED_MTU,
} from './bleProtocol';
import { ReaderTransportError } from './ReaderTransport';

/** Covers the whole exchange. The library's own `timeout` covers one connection attempt only. */
export const EXCHANGE_TIMEOUT_MS = 6 * SECOND_MS;
export const MAX_CONNECT_ATTEMPT_COUNT = 3;
const CONNECTION_OPTIONS = { requestMTU: REQUESTED_MTU, timeout: 3 * SECOND_MS };

interface Exchange {
  manager: BleManager;
  peripheralId: string;
  /** Aborted once the caller has a result. No connection attempt or write may start after that. */
  abortSignal: AbortSignal;
}

/** Retries, because Android often fails a first attempt with GATT status 133. */
async function connectToReader({ manager, peripheralId, abortSignal }: Exchange): Promise<void> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      await manager.connectToDevice(peripheralId, CONNECTION_OPTIONS);
      return;
    } catch (error) {
      if (abortSignal.aborted || attemptCount === MAX_CONNECT_ATTEMPT_COUNT) throw error;
    }
  }
}

/**
 * Resolves with the first notified value, which may arrive before the write resolves. A failed
 * write is not retried: the reader may have received it and opened the door.
 */
function writePacket(exchange: Exchange, packet: CredentialPacket): Promise<string> {
  const { manager, peripheralId, abortSignal } = exchange;
  return new Promise((resolve, reject) => {
    const subscription = manager.monitorCharacteristicForDevice(
      peripheralId,
      READER_SERVICE_UUID,
      REPLY_CHARACTERISTIC_UUID,
      (error, characteristic) => (error ? reject(error) : resolve(characteristic?.value ?? '')),
    );
    abortSignal.addEventListener('abort', () => subscription.remove());
    manager
      .writeCharacteristicWithResponseForDevice(
        peripheralId,
        READER_SERVICE_UUID,
        PACKET_CHARACTERISTIC_UUID,
        encodePacket(packet),
      )
      .catch(reject);
  });
}

async function requestReply(exchange: Exchange, packet: CredentialPacket): Promise<string> {
  const { manager, peripheralId, abortSignal } = exchange;
  try {
    await connectToReader(exchange);
    await manager.discoverAllServicesAndCharacteristicsForDevice(peripheralId);
    if (abortSignal.aborted) throw new Error('exchange aborted before the write');
    return await writePacket(exchange, packet);
  } catch (cause) {
    const message = `peripheralId=${peripheralId}: ${String(cause)}`;
    throw new ReaderTransportError('connectionFailed', message, { cause });
  }
}

function rejectOnTimeout({ peripheralId, abortSignal }: Exchange): Promise<never> {
  return new Promise((_resolve, reject) => {
    const timer = setTimeout(() => {
      const message = `peripheralId=${peripheralId}: no reply within ${EXCHANGE_TIMEOUT_MS} ms`;
      reject(new ReaderTransportError('timeout', message));
    }, EXCHANGE_TIMEOUT_MS);
    abortSignal.addEventListener('abort', () => clearTimeout(timer));
  });
}

export async function exchangePacket(
  manager: BleManager,
  peripheralId: string,
  packet: CredentialPacket,
): Promise<ReaderReply> {
  const abortController = new AbortController();
  const exchange = { manager, peripheralId, abortSignal: abortController.signal };
  try {
    return decodeReply(
      await Promise.race([rejectOnTimeout(exchange), requestReply(exchange, packet)]),
    );
  } finally {
    abortController.abort();
    // Also cancels a pending connection attempt. Rejects when the link is already closed.
    manager.cancelDeviceConnection(peripheralId).catch(() => undefined);
  }
}

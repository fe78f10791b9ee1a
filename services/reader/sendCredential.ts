import {
  NONCE_BYTE_COUNT,
  signPacket,
  type CredentialPacket,
} from '@varco/domain/access/credentialPacket';
import type { DeviceCredential } from '@varco/domain/access/deviceCredential';
import type { Reader } from '@varco/domain/access/reader';
import type { ReaderReply } from '@varco/domain/access/readerReply';
import { selectNearestReader, type ReaderCriteria } from '@varco/domain/access/readerSelection';

import { generateRandomBytes } from '../random';
import type { ReaderScanner } from './readerScanner';
import {
  ReaderTransportError,
  type ReaderTransport,
  type TransportFailure,
} from './ReaderTransport';

/** Everything is in memory, so sending a credential needs no network request or storage read. */
interface EntryContext {
  transport: ReaderTransport;
  scanner: ReaderScanner;
  credential: DeviceCredential;
  readers: Reader[];
}

export type EntryOutcome =
  | { type: 'replied'; reader: Reader; packet: CredentialPacket; reply: ReaderReply }
  | { type: 'failed'; reader: Reader; failure: TransportFailure }
  | { type: 'noReader' };

/**
 * Checks the snapshot, not the latest signals: the first reader to advertise is not necessarily
 * the nearest.
 */
function shouldAwaitDiscovery(
  { scanner, readers }: EntryContext,
  criteria: ReaderCriteria,
): boolean {
  const { isDiscovering, signals, snapshotAt } = scanner.store.getState();
  return isDiscovering && selectNearestReader(signals, readers, snapshotAt, criteria) === null;
}

function waitForScanUpdate(scanner: ReaderScanner): Promise<void> {
  return new Promise((resolve) => {
    const removeListener = scanner.store.subscribe(() => {
      removeListener();
      resolve();
    });
  });
}

/** Sends one signed packet to the nearest reader that meets `criteria`. */
export async function sendCredential(
  context: EntryContext,
  criteria: ReaderCriteria = {},
): Promise<EntryOutcome> {
  const { transport, scanner, credential, readers } = context;
  while (shouldAwaitDiscovery(context, criteria)) await waitForScanUpdate(scanner);

  const now = Date.now();
  const target = selectNearestReader(scanner.getLatestSignals(), readers, now, criteria);
  if (target === null) return { type: 'noReader' };

  const packet = signPacket(credential, generateRandomBytes(NONCE_BYTE_COUNT), now);
  try {
    const reply = await transport.sendPacket(target.peripheralId, packet);
    return { type: 'replied', reader: target.reader, packet, reply };
  } catch (error) {
    if (!(error instanceof ReaderTransportError)) throw error;
    return { type: 'failed', reader: target.reader, failure: error.failure };
  }
}

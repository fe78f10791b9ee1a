import type { CredentialPacket } from '@varco/domain/access/credentialPacket';
import { readerReplySchema, type ReaderReply } from '@varco/domain/access/readerReply';

import { ReaderTransportError } from './ReaderTransport';

export const READER_SERVICE_UUID = '7c1e0001-5b8a-4f63-9d27-a4c0e6b1f358';
/** Write with response: one credential packet as UTF-8 JSON. */
export const PACKET_CHARACTERISTIC_UUID = '7c1e0002-5b8a-4f63-9d27-a4c0e6b1f358';
/** Notify: one reply as UTF-8 JSON. */
export const REPLY_CHARACTERISTIC_UUID = '7c1e0003-5b8a-4f63-9d27-a4c0e6b1f358';

/**
 * A notification carries at most MTU - 3 bytes, so Android's default of 23 truncates a denial.
 * iOS negotiates its own MTU.
 */
export const REQUESTED_MTU = 247;

/** Returns base64. Every field of `packet` is ASCII, for which Latin-1 and UTF-8 are identical. */
export function encodePacket(packet: CredentialPacket): string {
  return btoa(JSON.stringify(packet));
}

export function decodeReply(base64Value: string): ReaderReply {
  try {
    return readerReplySchema.parse(JSON.parse(atob(base64Value)));
  } catch (cause) {
    const message = `base64Value=${base64Value}: not a reader reply`;
    throw new ReaderTransportError('invalidReply', message, { cause });
  }
}

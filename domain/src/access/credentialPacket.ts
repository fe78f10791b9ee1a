import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { SECOND_MS } from '../common/calendar';
import { createHexSchema, type EpochMs } from '../common/fields';
import { deviceCodeSchema } from './device';
import type { DeviceCredential } from './deviceCredential';

export const NONCE_BYTE_COUNT = 8;

export const credentialPacketSchema = z.strictObject({
  deviceCode: deviceCodeSchema,
  /** Unix time in seconds. */
  ts: z.int().nonnegative(),
  nonce: createHexSchema(NONCE_BYTE_COUNT),
  sig: createHexSchema(32),
});
export type CredentialPacket = z.infer<typeof credentialPacketSchema>;

function computeSignature(key: string, packet: Omit<CredentialPacket, 'sig'>): string {
  const message = `${packet.deviceCode}|${packet.ts}|${packet.nonce}`;
  return bytesToHex(hmac(sha256, hexToBytes(key), utf8ToBytes(message)));
}

export function signPacket(
  credential: DeviceCredential,
  nonce: Uint8Array,
  now: EpochMs,
): CredentialPacket {
  const unsignedPacket = {
    deviceCode: credential.deviceCode,
    ts: Math.floor(now / SECOND_MS),
    nonce: bytesToHex(nonce),
  };
  return { ...unsignedPacket, sig: computeSignature(credential.secret, unsignedPacket) };
}

/** Compares every character, so the duration does not reveal how many leading ones match. */
export function hasValidSignature(packet: CredentialPacket, secretHash: string): boolean {
  const expectedSignature = computeSignature(secretHash, packet);
  let difference = expectedSignature.length ^ packet.sig.length;
  for (let index = 0; index < expectedSignature.length; index += 1) {
    difference |= expectedSignature.charCodeAt(index) ^ packet.sig.charCodeAt(index);
  }
  return difference === 0;
}

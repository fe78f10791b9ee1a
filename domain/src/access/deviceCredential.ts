import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { createHexSchema } from '../common/fields';
import { deviceCodeSchema } from './device';

/**
 * Longer than the 64-byte block of SHA-256, so RFC 2104 replaces the key with its hash:
 * HMAC(secret, m) = HMAC(SHA-256(secret), m). Readers therefore verify with the hash alone.
 */
export const SECRET_BYTE_COUNT = 128;

export const deviceCredentialSchema = z.object({
  deviceCode: deviceCodeSchema,
  secret: createHexSchema(SECRET_BYTE_COUNT),
});
export type DeviceCredential = z.infer<typeof deviceCredentialSchema>;

export const secretHashSchema = createHexSchema(32);

export function createDeviceCredential(deviceCode: string, secret: Uint8Array): DeviceCredential {
  return { deviceCode, secret: bytesToHex(secret) };
}

/** The result can sign packets as `secret` can. Treat it as a key and never log it. */
export function hashSecret(secret: string): string {
  return bytesToHex(sha256(hexToBytes(secret)));
}

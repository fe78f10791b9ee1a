import { createHmac } from 'node:crypto';

import fc from 'fast-check';

import {
  credentialPacketSchema,
  hasValidSignature,
  NONCE_BYTE_COUNT,
  signPacket,
} from './credentialPacket';
import { createDeviceCredential, hashSecret, SECRET_BYTE_COUNT } from './deviceCredential';

const DEVICE_CODE = '3f2b8c1e-7a4d-4e9b-8c56-0d1e2f3a4b5c';
const NOW = 1_800_000_000_999;

function createByteSequence(length) {
  return Uint8Array.from({ length }, (_, index) => index);
}

const nonce = createByteSequence(NONCE_BYTE_COUNT);
const credential = createDeviceCredential(DEVICE_CODE, createByteSequence(SECRET_BYTE_COUNT));
const packet = signPacket(credential, nonce, NOW);
const secretArbitrary = fc.uint8Array({
  minLength: SECRET_BYTE_COUNT,
  maxLength: SECRET_BYTE_COUNT,
});

describe('test vector of docs/reader-protocol.md', () => {
  it('has the documented secretHash', () => {
    expect(hashSecret(credential.secret)).toBe(
      '471fb943aa23c511f6f72f8d1652d9c880cfa392ad80503120547703e56a2be5',
    );
  });

  it('has the documented packet', () => {
    expect(packet).toEqual({
      deviceCode: DEVICE_CODE,
      ts: 1_800_000_000,
      nonce: '0001020304050607',
      sig: '52d791f2482ee163278b067eb4dd5fc97f442a053e3aa1e1162ad2ad79a6e8fc',
    });
  });

  it('is 169 bytes as JSON', () => {
    expect(JSON.stringify(packet)).toHaveLength(169);
  });
});

describe('signPacket', () => {
  it.each([
    ['the secret', (secret) => secret],
    ['the secret hash', hashSecret],
  ])('equals the HMAC-SHA256 of node:crypto keyed with %s', (_description, deriveKey) => {
    fc.assert(
      fc.property(secretArbitrary, (secret) => {
        const randomCredential = createDeviceCredential(DEVICE_CODE, secret);
        const key = Buffer.from(deriveKey(randomCredential.secret), 'hex');
        const message = `${DEVICE_CODE}|1800000000|0001020304050607`;

        expect(signPacket(randomCredential, nonce, NOW).sig).toBe(
          createHmac('sha256', key).update(message).digest('hex'),
        );
      }),
    );
  });
});

describe('hasValidSignature', () => {
  const secretHash = hashSecret(credential.secret);

  it('accepts a packet given only the secret hash', () => {
    expect(hasValidSignature(packet, secretHash)).toBe(true);
  });

  it('rejects the hash of another secret', () => {
    expect(hasValidSignature(packet, hashSecret('ff'.repeat(SECRET_BYTE_COUNT)))).toBe(false);
  });

  it.each([
    ['another deviceCode', { deviceCode: DEVICE_CODE.replace('3f', '4f') }],
    ['another ts', { ts: packet.ts + 1 }],
    ['another nonce', { nonce: 'ffffffffffffffff' }],
    ['a truncated sig', { sig: packet.sig.slice(0, -2) }],
    ['an extended sig', { sig: `${packet.sig}00` }],
  ])('rejects a packet with %s', (_description, changes) => {
    expect(hasValidSignature({ ...packet, ...changes }, secretHash)).toBe(false);
  });
});

describe('credentialPacketSchema', () => {
  it('accepts a signed packet', () => {
    expect(credentialPacketSchema.parse(packet)).toEqual(packet);
  });

  it.each([
    ['an uppercase deviceCode', { deviceCode: DEVICE_CODE.toUpperCase() }],
    ['a fractional ts', { ts: 1.5 }],
    ['a 7-byte nonce', { nonce: '00010203040506' }],
    ['an uppercase sig', { sig: packet.sig.toUpperCase() }],
    ['an unknown field', { readerId: 'reader' }],
  ])('rejects %s', (_description, changes) => {
    expect(credentialPacketSchema.safeParse({ ...packet, ...changes }).success).toBe(false);
  });
});

import { hashSecret } from '@varco/domain/access/deviceCredential';

import { generateCredential } from '@/dev/fixtures/deviceFixture';

/** Returns a valid input of `registerDevice`. */
export function createDeviceInput({ deviceCode, secret } = generateCredential()) {
  return { deviceCode, secretHash: hashSecret(secret), platform: 'android' };
}

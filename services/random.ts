import 'react-native-get-random-values';

import { getRandomValues } from 'expo-crypto';
import { v4 as generateUuidV4 } from 'uuid';

/** Uses `getRandomValues`, because `getRandomBytes` falls back to `Math.random` in development builds. */
export function generateRandomBytes(byteCount: number): Uint8Array {
  return getRandomValues(new Uint8Array(byteCount));
}

export function generateUuid(): string {
  return generateUuidV4();
}

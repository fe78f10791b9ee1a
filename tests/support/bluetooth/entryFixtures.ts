import { createDeviceCredential, SECRET_BYTE_COUNT } from '@varco/domain/access/deviceCredential';

export const CREDENTIAL = createDeviceCredential(
  '3f2b8c1e-7a4d-4e9b-8c55-0d6f1a2b3c4d',
  new Uint8Array(SECRET_BYTE_COUNT).fill(7),
);

function createReader(kind, bleName, label) {
  return { id: kind, centreId: 'centre-1', kind, bleName, label };
}

export const DOOR = createReader('door', 'DOOR-1', 'Main entrance');
export const TURNSTILE = createReader('turnstile', 'POOL-1', 'Pool turnstile');
export const CLOCK = createReader('clock', 'CLOCK-1', 'Front desk');
export const READERS = [DOOR, TURNSTILE, CLOCK];
export const UNREGISTERED_READER = createReader('door', 'OTHER-1', 'Other centre');

export function createAdvertisement({ bleName }, rssi) {
  return { peripheralId: `peripheral-${bleName}`, bleName, rssi };
}

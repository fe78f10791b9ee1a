import type { DeviceCredential } from '@varco/domain/access/deviceCredential';

import { useSessionStore } from './useSessionStore';

export function useDeviceCredential(): DeviceCredential | null {
  return useSessionStore((state) => state.credential);
}

import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

export function useIsConnected(): boolean {
  const { networkMonitor } = useServices();
  return useSyncExternalStore(networkMonitor.addListener, networkMonitor.isConnected);
}

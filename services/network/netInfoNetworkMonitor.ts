import { addEventListener, configure } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from './NetworkMonitor';

/** Stays subscribed to NetInfo for the lifetime of the process. */
export function createNetInfoNetworkMonitor(): NetworkMonitor {
  // The app ignores `isInternetReachable`, for which NetInfo would poll a third-party host.
  configure({ reachabilityShouldRun: () => false });

  const connectionStore = createStore<boolean>(() => true);
  // `isConnected` is null while the state is unknown, which must not hold back requests.
  addEventListener((state) => connectionStore.setState(state.isConnected !== false));

  return {
    isConnected: connectionStore.getState,
    addListener: (listener) => connectionStore.subscribe((isConnected) => listener(isConnected)),
  };
}

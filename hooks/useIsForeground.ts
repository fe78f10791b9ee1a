import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function addAppStateListener(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** iOS reports `inactive` under a system prompt or Control Centre. That counts as foreground. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(addAppStateListener, () => AppState.currentState !== 'background');
}

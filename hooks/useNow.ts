import type { EpochMs } from '@varco/domain/common/fields';
import { useCallback, useSyncExternalStore } from 'react';

import { useIsForeground } from './useIsForeground';

/**
 * Returns the current time rounded down to a multiple of `intervalMs`, and renders again when that
 * changes. It reads the clock, so it is correct at once after the app was suspended.
 */
export function useNow(intervalMs: number): EpochMs {
  const isForeground = useIsForeground();

  const addTickListener = useCallback(
    (listener: () => void): (() => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function scheduleTick(): void {
        timer = setTimeout(
          () => {
            scheduleTick();
            listener();
          },
          intervalMs - (Date.now() % intervalMs),
        );
      }
      if (isForeground) scheduleTick();
      return () => clearTimeout(timer);
    },
    [intervalMs, isForeground],
  );

  return useSyncExternalStore(
    addTickListener,
    () => Math.floor(Date.now() / intervalMs) * intervalMs,
  );
}

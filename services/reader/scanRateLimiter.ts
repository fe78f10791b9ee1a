import { SECOND_MS } from '@varco/domain/common/calendar';
import { Platform } from 'react-native';

/** Android fails a sixth scan start within 30 s. The additional second covers native latency. */
const MAX_START_COUNT = 5;
const WINDOW_MS = 31 * SECOND_MS;

export interface ScanRateLimiter {
  /** Returns 0 when a scan may start now. */
  getStartDelayMs(): number;
  recordStart(): void;
  /** For a start that the library refused before it reached the system, which does not count it. */
  discardLastStart(): void;
}

export function createScanRateLimiter(): ScanRateLimiter {
  let startTimes: number[] = [];
  return {
    getStartDelayMs() {
      const oldestStartTime = startTimes.at(-MAX_START_COUNT);
      if (Platform.OS !== 'android' || oldestStartTime === undefined) return 0;
      return Math.max(0, oldestStartTime + WINDOW_MS - performance.now());
    },
    recordStart() {
      startTimes = [...startTimes, performance.now()].slice(-MAX_START_COUNT);
    },
    discardLastStart() {
      startTimes.pop();
    },
  };
}

import { MINUTE_MS, SECOND_MS } from '@varco/domain/common/calendar';

export const INITIAL_RETRY_DELAY_MS = 2 * SECOND_MS;
export const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export interface RetryingTask {
  /**
   * Runs the task now or, if it is running, once more afterwards. Resolves when it is no longer
   * running, whether it succeeded or is waiting for a retry.
   */
  requestRun(): Promise<void>;
}

/** Runs one attempt at a time, and repeats a failed one with exponential backoff until `signal` aborts. */
export function createRetryingTask(
  runAttempt: () => Promise<void>,
  signal: AbortSignal,
): RetryingTask {
  let activeRun: Promise<void> | null = null;
  let isRunRequested = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  function scheduleRetry(): void {
    if (signal.aborted) return;
    retryTimer = setTimeout(() => void startRun(), retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function runRequestedAttempts(): Promise<void> {
    do {
      isRunRequested = false;
      clearTimeout(retryTimer);
      await runAttempt().catch(scheduleRetry);
    } while (isRunRequested && !signal.aborted);
    activeRun = null;
  }

  async function startRun(): Promise<void> {
    if (signal.aborted) return;
    isRunRequested = true;
    activeRun ??= runRequestedAttempts();
    await activeRun;
  }

  return {
    requestRun() {
      // The first attempt after a reconnection often fails, and must not inherit the outage's delay.
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      return startRun();
    },
  };
}

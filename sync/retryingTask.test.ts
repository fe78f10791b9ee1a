import { createRetryingTask, INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS } from './retryingTask';

let abortController;
let runAttempt;
let task;

beforeEach(() => {
  jest.useFakeTimers();
  abortController = new AbortController();
  runAttempt = jest.fn().mockRejectedValue(new Error('attempt failed'));
  task = createRetryingTask(runAttempt, abortController.signal);
});

afterEach(() => jest.useRealTimers());

async function advanceToNextRetry() {
  const startTime = Date.now();
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - startTime;
}

it('doubles the retry delay up to five minutes', async () => {
  await task.requestRun();

  const delaysInSeconds = [];
  while (delaysInSeconds.length < 10) delaysInSeconds.push((await advanceToNextRetry()) / 1000);

  expect(delaysInSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

it('resets the retry delay when a run is requested', async () => {
  await task.requestRun();
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  await task.requestRun();

  expect(await advanceToNextRetry()).toBe(INITIAL_RETRY_DELAY_MS);
});

it('merges the requests made during an attempt into one more attempt', async () => {
  await Promise.all([task.requestRun(), task.requestRun(), task.requestRun()]);

  expect(runAttempt).toHaveBeenCalledTimes(2);
});

it('leaves no timer after a success', async () => {
  await task.requestRun();
  runAttempt.mockResolvedValue();

  await task.requestRun();

  expect(jest.getTimerCount()).toBe(0);
});

it('leaves no timer after an abort', async () => {
  await task.requestRun();

  abortController.abort();

  expect(jest.getTimerCount()).toBe(0);
});

import AsyncLock from 'async-lock';

import type { CallableContext } from '../common/context';

type Handler<Input> = (context: CallableContext, input: Input) => Promise<null>;

/**
 * Returns a handler that runs one request at a time for each lesson, in order of arrival.
 * Simultaneous transactions on one document abort each other until their retries run out. The lock
 * covers one process, so consistency still rests on the transaction in `handleRequest`.
 */
export function serializeByLesson<Input extends { lessonId: string }>(
  handleRequest: Handler<Input>,
): Handler<Input> {
  const lock = new AsyncLock();
  return (context, input) => lock.acquire(input.lessonId, () => handleRequest(context, input));
}

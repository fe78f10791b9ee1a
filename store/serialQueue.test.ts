import { createSerialQueue } from './serialQueue';

it('starts an operation only after the previous one has settled', async () => {
  const enqueueOperation = createSerialQueue();
  const events = [];

  void enqueueOperation(async () => {
    await new Promise((resolve) => setImmediate(resolve));
    events.push('first ended');
  });
  await enqueueOperation(async () => events.push('second started'));

  expect(events).toEqual(['first ended', 'second started']);
});

it('rejects only the caller of a failed operation', async () => {
  const enqueueOperation = createSerialQueue();

  const results = await Promise.allSettled([
    enqueueOperation(() => Promise.reject(new Error('write failed'))),
    enqueueOperation(() => Promise.resolve()),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

type EnqueueOperation = <Result>(runOperation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs operations one at a time. A failure rejects only its own caller. */
export function createSerialQueue(): EnqueueOperation {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (runOperation) => {
    const operation = lastOperation.then(runOperation, runOperation);
    lastOperation = operation;
    return operation;
  };
}

import type { Transaction } from 'firebase-admin/firestore';

import type { CallableContext } from './context';

export interface TransactionContext extends CallableContext {
  transaction: Transaction;
}

/** Runs `applyChanges` atomically. Firestore calls it again after contention. */
export function runTransaction<Result>(
  context: CallableContext,
  applyChanges: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return context.firestore.runTransaction((transaction) =>
    applyChanges({ ...context, transaction }),
  );
}

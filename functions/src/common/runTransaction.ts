import type { Transaction } from 'firebase-admin/firestore';

import type { CallableContext, ServerContext } from './context';

export type TransactionContext<Context = CallableContext> = Context & { transaction: Transaction };

/** The context of a transaction that needs no caller, so a scheduled function can run it too. */
export type ServerTransactionContext = TransactionContext<ServerContext>;

/** Runs `applyChanges` atomically. Firestore calls it again after contention. */
export function runTransaction<Context extends ServerContext, Result>(
  context: Context,
  applyChanges: (context: TransactionContext<Context>) => Promise<Result>,
): Promise<Result> {
  return context.firestore.runTransaction((transaction) =>
    applyChanges({ ...context, transaction }),
  );
}

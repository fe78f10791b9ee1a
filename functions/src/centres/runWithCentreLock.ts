import { FieldValue } from 'firebase-admin/firestore';

import { getCollection } from '../common/collections';
import type { CallableContext } from '../common/context';
import { RefusalError } from '../common/RefusalError';
import { runTransaction, type TransactionContext } from '../common/runTransaction';

/**
 * Serializes the transactions that change a centre's readers or reader tokens, or delete its staff:
 * each reads and writes the centre's lock document. `applyChanges` can therefore query readers and
 * tokens outside the transaction. Refuses a caller who was deleted after the request was authorized.
 */
export function runWithCentreLock(
  callableContext: CallableContext,
  applyChanges: (context: TransactionContext) => Promise<void>,
): Promise<void> {
  return runTransaction(callableContext, async (context) => {
    const { firestore, transaction, caller } = context;
    const lock = await transaction.get(
      getCollection(firestore, 'centreLocks').doc(caller.centreId),
    );
    const user = await transaction.get(getCollection(firestore, 'users').doc(caller.userId));
    if (!user.exists) {
      throw new RefusalError('permissionDenied', `userId=${caller.userId}: no user document`);
    }
    await applyChanges(context);
    transaction.set(lock.ref, { lockedAt: FieldValue.serverTimestamp() });
  });
}

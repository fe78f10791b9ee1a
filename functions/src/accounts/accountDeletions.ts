import { Timestamp } from 'firebase-admin/firestore';

import { getCollection } from '../common/collections';
import type { ServerContext } from '../common/context';
import { hasErrorCode } from '../common/hasErrorCode';
import { runTransaction, type ServerTransactionContext } from '../common/runTransaction';
import { deleteMemberData } from './deleteMemberData';

/** Ends the account's access, and records that `completeAccountDeletion` must follow. */
export function startAccountDeletion(
  { firestore, transaction, now }: ServerTransactionContext,
  userId: string,
): void {
  transaction.delete(getCollection(firestore, 'users').doc(userId));
  transaction.set(getCollection(firestore, 'accountDeletions').doc(userId), {
    startedAt: Timestamp.fromMillis(now),
  });
}

/** Does nothing unless a deletion of `userId` has started. Every step is idempotent. */
export async function completeAccountDeletion(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const deletion = await getCollection(context.firestore, 'accountDeletions').doc(userId).get();
  if (!deletion.exists) return;

  await context.auth.deleteUser(userId).catch((error: unknown) => {
    if (!hasErrorCode(error, 'auth/user-not-found')) throw error;
  });
  await deleteMemberData(context, userId);
  await runTransaction(context, async ({ transaction }) => {
    transaction.delete(deletion.ref);
  });
}

/** Completes interrupted deletions, whose owners are signed out and cannot repeat the call. */
export async function handleResumeAccountDeletions(context: ServerContext): Promise<void> {
  const deletions = await getCollection(context.firestore, 'accountDeletions').get();
  const errors: unknown[] = [];
  for (const { id } of deletions.docs) {
    await completeAccountDeletion(context, id).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `resumeAccountDeletions: ${errors.length} deletions failed`);
  }
}

import type { CallableInput } from '@varco/domain/callables';

import { completeAccountDeletion, startAccountDeletion } from '../accounts/accountDeletions';
import { runWithCentreLock } from '../centres/runWithCentreLock';
import { getCollection } from '../common/collections';
import type { CallableContext } from '../common/context';
import { RefusalError } from '../common/RefusalError';
import { isCentreStaffUserId } from './staffAccounts';

/** A centre always keeps one staff account: the caller's, which `runWithCentreLock` finds intact. */
export async function handleDeleteStaffAccount(
  callableContext: CallableContext,
  { userId }: CallableInput<'deleteStaffAccount'>,
): Promise<null> {
  const { firestore, caller } = callableContext;
  if (userId === caller.userId) {
    throw new RefusalError('permissionDenied', `userId=${userId}: is the caller's own account`);
  }
  if (!isCentreStaffUserId(userId, caller.centreId)) {
    throw new RefusalError('notFound', `userId=${userId}: no such staff account`);
  }

  await runWithCentreLock(callableContext, async (context) => {
    const issuedTokens = await getCollection(firestore, 'readerTokens')
      .where('issuedBy', '==', userId)
      .get();
    for (const token of issuedTokens.docs) context.transaction.delete(token.ref);
    startAccountDeletion(context, userId);
  });
  await completeAccountDeletion(callableContext, userId);
  return null;
}

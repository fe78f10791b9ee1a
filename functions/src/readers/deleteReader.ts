import type { CallableInput } from '@varco/domain/callables';

import { runWithCentreLock } from '../centres/runWithCentreLock';
import { getCollection } from '../common/collections';
import type { CallableContext } from '../common/context';
import { assertReaderExists } from './assertReaderExists';
import { isReaderDeleted } from './isReaderDeleted';

export async function handleDeleteReader(
  callableContext: CallableContext,
  { readerId }: CallableInput<'deleteReader'>,
): Promise<null> {
  await runWithCentreLock(callableContext, async (context) => {
    const { firestore, transaction, caller } = context;
    if (await isReaderDeleted(context, readerId)) return;
    await assertReaderExists(context, readerId);

    transaction.delete(getCollection(firestore, 'readers').doc(readerId));
    transaction.delete(getCollection(firestore, 'readerTokens').doc(readerId));
    transaction.set(getCollection(firestore, 'deletedReaders').doc(readerId), {
      centreId: caller.centreId,
    });
  });
  return null;
}

import { getCollection } from '../common/collections';
import type { TransactionContext } from '../common/runTransaction';

/** Returns true if `readerId` belonged to the caller's centre until it was deleted. */
export async function isReaderDeleted(
  { firestore, transaction, caller }: TransactionContext,
  readerId: string,
): Promise<boolean> {
  const tombstone = await transaction.get(getCollection(firestore, 'deletedReaders').doc(readerId));
  return tombstone.data()?.centreId === caller.centreId;
}

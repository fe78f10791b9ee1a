import { getAccessibleData, getCollection } from '../common/collections';
import type { TransactionContext } from '../common/runTransaction';

/** Refuses with `notFound` unless the reader belongs to the caller's centre. */
export async function assertReaderExists(
  { firestore, transaction, caller }: TransactionContext,
  readerId: string,
): Promise<void> {
  const reference = getCollection(firestore, 'readers').doc(readerId);
  getAccessibleData(await transaction.get(reference), caller);
}

import { FieldValue } from 'firebase-admin/firestore';

import { getCollection } from '../common/collections';
import type { ServerTransactionContext } from '../common/runTransaction';

/**
 * Serializes the transactions that add or move a member's bookings, add a granted presence, or
 * suspend the member: each reads and writes that member's lock document. `applyChanges` can
 * therefore query the member's bookings and presences outside the transaction, where a query locks
 * nothing that other members need.
 */
export async function runWithMemberLocks(
  { firestore, transaction }: ServerTransactionContext,
  memberIds: string[],
  applyChanges: () => Promise<void>,
): Promise<void> {
  const references = memberIds.map((id) => getCollection(firestore, 'memberLocks').doc(id));
  if (references.length > 0) await transaction.getAll(...references);
  await applyChanges();
  for (const reference of references) {
    transaction.set(reference, { lockedAt: FieldValue.serverTimestamp() });
  }
}

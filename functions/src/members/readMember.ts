import type { DocumentReference } from 'firebase-admin/firestore';

import { getAccessibleData, getCollection, type MemberDocument } from '../common/collections';
import type { TransactionContext } from '../common/runTransaction';

export interface StoredMember {
  memberReference: DocumentReference<MemberDocument, MemberDocument>;
  member: MemberDocument;
}

/** Locks the member. Refuses with `notFound` unless it belongs to the caller's centre. */
export async function readMember(
  { firestore, transaction, caller }: TransactionContext,
  memberId: string,
): Promise<StoredMember> {
  const memberReference = getCollection(firestore, 'members').doc(memberId);
  const member = getAccessibleData(await transaction.get(memberReference), caller);
  return { memberReference, member };
}

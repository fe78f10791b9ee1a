import type { DocumentReference } from 'firebase-admin/firestore';

import {
  getAccessibleData,
  getCollection,
  type DeviceDocument,
  type MemberDocument,
} from '../common/collections';
import type { TransactionContext } from '../common/runTransaction';

interface MemberWithDevices {
  memberReference: DocumentReference<MemberDocument, MemberDocument>;
  member: MemberDocument;
  devices: DeviceDocument[];
}

/**
 * Every transaction that can grant access reads through this function, so Firestore serializes
 * them per member. That keeps at most one device active and one pending.
 */
export async function readMemberWithDevices(
  { firestore, transaction, caller }: TransactionContext,
  memberId: string,
): Promise<MemberWithDevices> {
  const memberReference = getCollection(firestore, 'members').doc(memberId);
  const member = getAccessibleData(await transaction.get(memberReference), caller);
  const devices = await transaction.get(
    getCollection(firestore, 'devices').where('memberId', '==', memberId),
  );
  return { memberReference, member, devices: devices.docs.map((device) => device.data()) };
}

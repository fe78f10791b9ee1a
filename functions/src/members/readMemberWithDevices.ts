import type { DocumentReference } from 'firebase-admin/firestore';

import {
  getAccessibleData,
  getCollection,
  type DeviceDocument,
  type MemberDocument,
} from '../common/collections';
import type { TransactionContext } from '../common/runTransaction';
import { readDevice } from '../devices/readDevice';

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
  context: TransactionContext,
  memberId: string,
): Promise<MemberWithDevices> {
  const { firestore, transaction, caller } = context;
  const memberReference = getCollection(firestore, 'members').doc(memberId);
  const member = getAccessibleData(await transaction.get(memberReference), caller);
  // Read by id: a query in a transaction locks more than its results, which blocks other members.
  const devices = await Promise.all(
    member.recentDeviceIds.map((deviceId) => readDevice(context, deviceId)),
  );
  return { memberReference, member, devices };
}

import type { DeviceDocument } from '../common/collections';
import type { TransactionContext } from '../common/runTransaction';
import { readDevice } from '../devices/readDevice';
import { readMember, type StoredMember } from './readMember';

interface MemberWithDevices extends StoredMember {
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
  const { memberReference, member } = await readMember(context, memberId);
  // Read by id: a query in a transaction locks more than its results, which blocks other members.
  const devices = await Promise.all(
    member.recentDeviceIds.map((deviceId) => readDevice(context, deviceId)),
  );
  return { memberReference, member, devices };
}

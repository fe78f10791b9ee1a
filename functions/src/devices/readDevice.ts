import { getAccessibleData, getCollection, type DeviceDocument } from '../common/collections';
import type { TransactionContext } from '../common/runTransaction';

/** Refuses with `notFound` unless the caller owns the device or is staff at its centre. */
export async function readDevice(
  { firestore, transaction, caller }: TransactionContext,
  deviceId: string,
): Promise<DeviceDocument> {
  const reference = getCollection(firestore, 'devices').doc(deviceId);
  return getAccessibleData(await transaction.get(reference), caller);
}

import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { getCollection, type DeviceDocument } from '../common/collections';
import type { TransactionContext } from '../common/runTransaction';

/** Readers receive the change at their next poll. */
export function setCredentialActive(
  { firestore, transaction }: TransactionContext,
  deviceId: string,
  isActive: boolean,
): void {
  transaction.update(getCollection(firestore, 'credentials').doc(deviceId), {
    isActive,
    changedAt: FieldValue.serverTimestamp(),
  });
}

export function setDeviceDisabled(context: TransactionContext, deviceId: string): void {
  context.transaction.update(getCollection(context.firestore, 'devices').doc(deviceId), {
    state: 'disabled',
    disabledAt: Timestamp.fromMillis(context.now),
  });
  setCredentialActive(context, deviceId, false);
}

/** Replaces the active device with the pending one, if any. `devices` belong to an active member. */
export function activatePendingDevice(
  context: TransactionContext,
  devices: DeviceDocument[],
): void {
  const pendingDevice = devices.find((device) => device.state === 'pending');
  if (!pendingDevice) return;

  const activeDevice = devices.find((device) => device.state === 'active');
  if (activeDevice) setDeviceDisabled(context, activeDevice.deviceCode);

  const deviceId = pendingDevice.deviceCode;
  context.transaction.update(getCollection(context.firestore, 'devices').doc(deviceId), {
    state: 'active',
    activatedAt: Timestamp.fromMillis(context.now),
  });
  setCredentialActive(context, deviceId, true);
}

import { hasValidSignature, type CredentialPacket } from '@varco/domain/access/credentialPacket';
import { getPresenceId } from '@varco/domain/access/presence';
import type { CallableInput } from '@varco/domain/callables';
import { MINUTE_MS, SECOND_MS } from '@varco/domain/common/calendar';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { recordAttendance } from '../bookings/attendance';
import { getAccessibleData, getCollection, type DeviceDocument } from '../common/collections';
import type { CallableContext } from '../common/context';
import { RefusalError } from '../common/RefusalError';
import { runTransaction, type TransactionContext } from '../common/runTransaction';
import { readDevice } from '../devices/readDevice';
import { assertReaderExists } from '../readers/assertReaderExists';
import { isReaderDeleted } from '../readers/isReaderDeleted';

const MAX_FUTURE_OFFSET_MS = 5 * MINUTE_MS;

async function validatePacket(
  { firestore, transaction, caller, now }: TransactionContext,
  packet: CredentialPacket,
): Promise<void> {
  const reference = getCollection(firestore, 'credentials').doc(packet.deviceCode);
  const credential = getAccessibleData(await transaction.get(reference), caller);
  if (!credential.secretHash || !hasValidSignature(packet, credential.secretHash)) {
    throw new RefusalError(
      'invalidSignature',
      `packet.sig: not signed by deviceCode=${packet.deviceCode}`,
    );
  }
  if (packet.ts * SECOND_MS - now > MAX_FUTURE_OFFSET_MS) {
    throw new RefusalError(
      'invalidInput',
      `packet.ts=${packet.ts}: more than ${MAX_FUTURE_OFFSET_MS} ms after the server time`,
    );
  }
}

/** A packet from before the second of `disabledAt` passes, so entries queued offline are kept. */
function assertDeviceWasActive(device: DeviceDocument, packet: CredentialPacket): void {
  if (device.disabledAt && packet.ts >= device.disabledAt.seconds) {
    throw new RefusalError(
      'deviceDisabled',
      `packet.ts=${packet.ts}: not before disabledAt=${device.disabledAt.seconds}`,
    );
  }
  if (!device.activatedAt) {
    throw new RefusalError('deviceNotActive', `deviceCode=${device.deviceCode}: never activated`);
  }
}

export async function handleUploadPresence(
  callableContext: CallableContext,
  { packet, readerId, result, method }: CallableInput<'uploadPresence'>,
): Promise<null> {
  await runTransaction(callableContext, async (context) => {
    const { firestore, transaction, caller } = context;
    await validatePacket(context, packet);
    const reference = getCollection(firestore, 'presences').doc(getPresenceId(packet));
    if ((await transaction.get(reference)).exists) return;
    assertDeviceWasActive(await readDevice(context, packet.deviceCode), packet);
    // A presence that was queued offline can arrive after its reader has been deleted.
    if (!(await isReaderDeleted(context, readerId))) await assertReaderExists(context, readerId);

    const presenceTime = packet.ts * SECOND_MS;
    if (result === 'granted') await recordAttendance(context, caller.userId, presenceTime);
    transaction.create(reference, {
      memberId: caller.userId,
      centreId: caller.centreId,
      deviceId: packet.deviceCode,
      readerId,
      at: Timestamp.fromMillis(presenceTime),
      result,
      method,
      syncedAt: FieldValue.serverTimestamp(),
    });
  });
  return null;
}

import { cancelFutureBookings } from '../bookings/cancelFutureBookings';
import { assertRecentSignIn } from '../common/authorization';
import { getCollection } from '../common/collections';
import type { CallableContext } from '../common/context';
import { runTransaction, type TransactionContext } from '../common/runTransaction';
import { setDeviceDisabled } from '../devices/deviceWrites';
import { releaseCardNumber } from '../members/cardNumberReservations';
import { readMemberWithDevices } from '../members/readMemberWithDevices';
import { completeAccountDeletion, startAccountDeletion } from './accountDeletions';

/** Once this commits, readers deny the member, and neither member nor staff can add data. */
async function startMemberDeletion(context: TransactionContext): Promise<void> {
  const { firestore, transaction, caller } = context;
  const user = await transaction.get(getCollection(firestore, 'users').doc(caller.userId));
  if (!user.exists) return;
  assertRecentSignIn(context);

  const { memberReference, member, devices } = await readMemberWithDevices(context, caller.userId);
  await cancelFutureBookings(context, caller.userId);
  const activeDevice = devices.find((device) => device.state === 'active');
  if (activeDevice) setDeviceDisabled(context, activeDevice.deviceCode);
  if (member.cardNumber !== null) releaseCardNumber(context, member.cardNumber);
  transaction.delete(memberReference);
  startAccountDeletion(context, caller.userId);
}

export async function handleDeleteAccount(context: CallableContext): Promise<null> {
  await runTransaction(context, startMemberDeletion);
  await completeAccountDeletion(context, context.caller.userId);
  return null;
}

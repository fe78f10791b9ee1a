import { cancelFutureBookings } from '../bookings/cancelFutureBookings';
import { assertRecentSignIn } from '../common/authorization';
import { getCollection } from '../common/collections';
import type { CallableContext, SignedInCaller } from '../common/context';
import { runTransaction, type TransactionContext } from '../common/runTransaction';
import { setDeviceDisabled } from '../devices/deviceWrites';
import { releaseCardNumber } from '../members/cardNumberReservations';
import { readMemberWithDevices } from '../members/readMemberWithDevices';
import { completeAccountDeletion, startAccountDeletion } from './accountDeletions';

/** Once this commits, readers deny the member, and neither member nor staff can add data. */
async function deleteMember(context: TransactionContext): Promise<void> {
  const { transaction, caller } = context;
  const { memberReference, member, devices } = await readMemberWithDevices(context, caller.userId);
  await cancelFutureBookings(context, caller.userId);
  const activeDevice = devices.find((device) => device.state === 'active');
  if (activeDevice) setDeviceDisabled(context, activeDevice.deviceCode);
  if (member.cardNumber !== null) releaseCardNumber(context, member.cardNumber);
  transaction.delete(memberReference);
}

export async function handleDeleteAccount(
  callableContext: CallableContext<SignedInCaller>,
): Promise<null> {
  const { firestore, caller } = callableContext;
  await runTransaction(callableContext, async (context) => {
    const userReference = getCollection(firestore, 'users').doc(caller.userId);
    // Missing for an unfinished registration and for a repeated call. Neither has a member to protect.
    const user = (await context.transaction.get(userReference)).data();
    if (user) {
      const memberContext = { ...context, caller: { ...caller, ...user } };
      assertRecentSignIn(memberContext);
      await deleteMember(memberContext);
    }
    startAccountDeletion(context, caller.userId);
  });
  await completeAccountDeletion(callableContext, caller.userId);
  return null;
}

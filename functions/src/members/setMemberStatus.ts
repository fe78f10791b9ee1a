import type { MemberStatus } from '@varco/domain/accounts/member';
import type { CallableInput } from '@varco/domain/callables';

import { cancelFutureBookings } from '../bookings/cancelFutureBookings';
import type { CallableContext } from '../common/context';
import { RefusalError } from '../common/RefusalError';
import { runTransaction } from '../common/runTransaction';
import { setCredentialActive } from '../devices/deviceWrites';
import { readMemberWithDevices } from './readMemberWithDevices';

/** Pending to active is absent: it needs a card number, so only `linkMember` performs it. */
const ALLOWED_TRANSITIONS: Record<MemberStatus, MemberStatus> = {
  pending: 'rejected',
  rejected: 'pending',
  active: 'suspended',
  suspended: 'active',
};

export async function handleSetMemberStatus(
  callableContext: CallableContext,
  { memberId, status }: CallableInput<'setMemberStatus'>,
): Promise<null> {
  await runTransaction(callableContext, async (context) => {
    const { memberReference, member, devices } = await readMemberWithDevices(context, memberId);
    const isRepeat = member.status === status;
    if (!isRepeat && ALLOWED_TRANSITIONS[member.status] !== status) {
      throw new RefusalError(
        'invalidStatusTransition',
        `memberId=${memberId}: status cannot change from ${member.status} to ${status}`,
      );
    }
    if (status === 'suspended') await cancelFutureBookings(context, memberId);
    if (isRepeat) return;

    context.transaction.update(memberReference, { status });
    const activeDevice = devices.find((device) => device.state === 'active');
    if (activeDevice) setCredentialActive(context, activeDevice.deviceCode, status === 'active');
  });
  return null;
}

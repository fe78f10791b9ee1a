import type { CallableInput } from '@varco/domain/callables';

import type { CallableContext } from '../common/context';
import { RefusalError } from '../common/RefusalError';
import { runTransaction } from '../common/runTransaction';
import { readMemberWithDevices } from '../members/readMemberWithDevices';
import { activatePendingDevice } from './deviceWrites';
import { readDevice } from './readDevice';

export async function handleActivateDevice(
  callableContext: CallableContext,
  { deviceId }: CallableInput<'activateDevice'>,
): Promise<null> {
  await runTransaction(callableContext, async (context) => {
    const device = await readDevice(context, deviceId);
    if (device.state === 'active') return;
    if (device.state === 'disabled') {
      throw new RefusalError(
        'deviceDisabled',
        `deviceId=${deviceId}: state is disabled, expected pending`,
      );
    }

    const { member, devices } = await readMemberWithDevices(context, device.memberId);
    if (member.status !== 'active') {
      throw new RefusalError(
        'memberNotActive',
        `memberId=${device.memberId}: status is ${member.status}, expected active`,
      );
    }
    activatePendingDevice(context, devices);
  });
  return null;
}

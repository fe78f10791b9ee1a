import type { CallableInput } from '@varco/domain/callables';

import { assertRecentSignIn } from '../common/authorization';
import type { CallableContext } from '../common/context';
import { runTransaction } from '../common/runTransaction';
import { setDeviceDisabled } from './deviceWrites';
import { readDevice } from './readDevice';

export async function handleDisableDevice(
  callableContext: CallableContext,
  { deviceId }: CallableInput<'disableDevice'>,
): Promise<null> {
  await runTransaction(callableContext, async (context) => {
    const device = await readDevice(context, deviceId);
    // A repeat keeps `disabledAt`, which decides the presences that can still be uploaded.
    if (device.state === 'disabled') return;
    if (context.caller.role === 'member') assertRecentSignIn(context);
    setDeviceDisabled(context, deviceId);
  });
  return null;
}

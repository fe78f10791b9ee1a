import type { CallableInput } from '@varco/domain/callables';
import { DAY_MS } from '@varco/domain/common/calendar';
import type { EpochMs } from '@varco/domain/common/fields';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { assertRecentSignIn } from '../common/authorization';
import { getCollection, type DeviceDocument } from '../common/collections';
import type { CallableContext } from '../common/context';
import { RefusalError } from '../common/RefusalError';
import { runTransaction, type TransactionContext } from '../common/runTransaction';
import { readMemberWithDevices } from '../members/readMemberWithDevices';
import { generateRegistrationCode } from '../members/registrationCode';
import { setDeviceDisabled } from './deviceWrites';

const MAX_REGISTRATIONS_PER_DAY = 10;

type Input = CallableInput<'registerDevice'>;

/** Refuses a `deviceCode` that is registered with another owner or `secretHash`. */
async function isRepeatedRegistration(
  { firestore, transaction, caller }: TransactionContext,
  { deviceCode, secretHash }: Input,
): Promise<boolean> {
  const reference = getCollection(firestore, 'credentials').doc(deviceCode);
  const credential = (await transaction.get(reference)).data();
  if (!credential) return false;
  if (credential.memberId === caller.userId && credential.secretHash === secretHash) return true;
  throw new RefusalError(
    'deviceCodeInUse',
    `deviceCode=${deviceCode}: registered with another owner or secretHash`,
  );
}

function isWithinLimitWindow(device: DeviceDocument, now: EpochMs): boolean {
  return now - device.createdAt.toMillis() < DAY_MS;
}

function assertBelowDailyLimit({ caller, now }: CallableContext, devices: DeviceDocument[]): void {
  const registrationCount = devices.filter((device) => isWithinLimitWindow(device, now)).length;
  if (registrationCount >= MAX_REGISTRATIONS_PER_DAY) {
    throw new RefusalError(
      'deviceLimitReached',
      `memberId=${caller.userId}: reached the limit of ${MAX_REGISTRATIONS_PER_DAY} device registrations in 24 h`,
    );
  }
}

function createPendingDevice(
  { firestore, transaction, caller, now }: TransactionContext,
  { deviceCode, secretHash, platform, modelName }: Input,
  isRegisteredAfterLink: boolean,
): void {
  const sharedFields = { memberId: caller.userId, centreId: caller.centreId, deviceCode };
  const credentialReference = getCollection(firestore, 'credentials').doc(deviceCode);
  transaction.create(credentialReference, {
    ...sharedFields,
    secretHash,
    isActive: false,
    changedAt: FieldValue.serverTimestamp(),
  });
  transaction.create(getCollection(firestore, 'devices').doc(deviceCode), {
    ...sharedFields,
    secretRef: credentialReference.path,
    platform,
    modelName: modelName ?? null,
    state: 'pending',
    createdAt: Timestamp.fromMillis(now),
    activatedAt: null,
    disabledAt: null,
    isRegisteredAfterLink,
  });
}

export async function handleRegisterDevice(
  callableContext: CallableContext,
  input: Input,
): Promise<null> {
  await runTransaction(callableContext, async (context) => {
    if (await isRepeatedRegistration(context, input)) return;
    assertRecentSignIn(context);
    const { memberReference, member, devices } = await readMemberWithDevices(
      context,
      context.caller.userId,
    );
    assertBelowDailyLimit(context, devices);

    const pendingDevice = devices.find((device) => device.state === 'pending');
    if (pendingDevice) setDeviceDisabled(context, pendingDevice.deviceCode);
    createPendingDevice(context, input, member.cardNumber !== null);

    const retainedDeviceIds = devices
      .filter((device) => device.state === 'active' || isWithinLimitWindow(device, context.now))
      .map((device) => device.deviceCode);
    context.transaction.update(memberReference, {
      recentDeviceIds: [...retainedDeviceIds, input.deviceCode],
      // Only the pending phone shows the new code, so staff can tell which phone they activate.
      registrationCode: devices.length > 0 ? generateRegistrationCode() : member.registrationCode,
    });
  });
  return null;
}

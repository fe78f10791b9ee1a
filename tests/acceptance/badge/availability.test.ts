import { screen } from '@testing-library/react-native';
import { memberSchema } from '@varco/domain/accounts/member';

import { callFunction } from '@/api/callFunction';
import { createDeviceFixture } from '@/dev/fixtures/deviceFixture';
import { readDocument } from '@/dev/fixtures/readDocument';
import { writeCredential } from '@/store/credentialStorage';
import {
  createBadgeScenario,
  findNearestReaderRow,
  findToast,
  launchBadge,
  pressOpen,
} from '@/tests/support/badgeScenario';
import { findButton, pressButton } from '@/tests/support/steps/commonSteps';
import { signInClient } from '@/tests/support/testClients';

async function callAsStaff(centre, functionName, input) {
  await callFunction(await signInClient(centre.staff), functionName, input);
}

describe('disabled device', () => {
  it('answers a tap on Open with "This phone is disabled" and sends no packet', async () => {
    const { centre, member, transport } = await launchBadge();
    await callAsStaff(centre, 'disableDevice', { deviceId: member.credential.deviceCode });
    await screen.findByText('Disabled');
    await pressOpen();
    expect(await findToast('This phone is disabled')).toBeOnTheScreen();
    expect(transport.sentPackets).toEqual([]);
  });
});

describe('a pending phone of an active member', () => {
  async function launchPendingPhone() {
    const { centre, member, phone } = await createBadgeScenario();
    const credential = await createDeviceFixture(member);
    await writeCredential(phone.secureStorage, member.userId, credential);
    await phone.launchApp();
    await screen.findByText('Waiting for your centre');
    return { centre, member, deviceId: credential.deviceCode };
  }

  it('shows the current registration code', async () => {
    const { member } = await launchPendingPhone();
    const { registrationCode } = await readDocument(`members/${member.id}`, memberSchema);
    const expectedLabel = `Your registration code: ${[...registrationCode].join(', ')}`;
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('starts scanning once staff activate it', async () => {
    const { centre, deviceId } = await launchPendingPhone();
    await callAsStaff(centre, 'activateDevice', { deviceId });
    expect(await findNearestReaderRow()).toBeOnTheScreen();
  });
});

describe('a suspended member', () => {
  async function launchSuspendedPhone() {
    const { centre, member, phone, transport } = await createBadgeScenario();
    const startScan = jest.spyOn(transport, 'startScan');
    await callAsStaff(centre, 'setMemberStatus', { memberId: member.id, status: 'suspended' });
    await phone.launchApp();
    await screen.findByText('Your membership is suspended');
    return { centre, member, startScan };
  }

  it('has no Open button', async () => {
    await launchSuspendedPhone();
    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  it('starts no scan', async () => {
    const { startScan } = await launchSuspendedPhone();
    expect(startScan).not.toHaveBeenCalled();
  });

  it('opens the door once reinstated', async () => {
    const { centre, member } = await launchSuspendedPhone();
    await callAsStaff(centre, 'setMemberStatus', { memberId: member.id, status: 'active' });
    await pressOpen();
    expect(await findToast('Opened')).toBeOnTheScreen();
  });
});

describe('a phone whose credential cannot be read', () => {
  it('offers to get a new code', async () => {
    const { phone } = await createBadgeScenario();
    jest.spyOn(phone.secureStorage, 'getItem').mockRejectedValue(new Error('decryption failed'));
    await phone.launchApp();
    expect(await findButton('Get a new code')).toBeOnTheScreen();
  });
});

describe('the member photo', () => {
  it('opens Profile from the photo', async () => {
    await launchBadge();
    await pressButton('Open your profile');
    expect(await screen.findByText('Export my data')).toBeOnTheScreen();
  });
});

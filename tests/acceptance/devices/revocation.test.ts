import { screen } from '@testing-library/react-native';
import { doc, getDocFromServer } from 'firebase/firestore';

import { callFunction } from '@/api/callFunction';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createDeviceFixture } from '@/dev/fixtures/deviceFixture';
import { createMemberAccount } from '@/dev/fixtures/memberFixture';
import { createStaffFixture } from '@/dev/fixtures/staffFixture';
import { findToast, launchBadge, pressOpen } from '@/tests/support/badgeScenario';
import { findButton } from '@/tests/support/steps/commonSteps';
import { launchStaffApp } from '@/tests/support/steps/staffSteps';
import { signInClient } from '@/tests/support/testClients';

async function callFromOtherPhone(account, name, input) {
  await callFunction(await signInClient(account), name, input);
}

describe('a phone that stays offline', () => {
  let centre;
  let member;
  let phone;

  beforeEach(async () => {
    ({ centre, member, phone } = await launchBadge());
    phone.setNetworkMode('refuse');
    await pressOpen();
    await findToast('Opened');
  });

  async function expectDenialAfterNextPoll() {
    await phone.refreshAccessLists();
    await pressOpen();
    expect(await screen.findByText(/^The reader doesn’t recognise this phone/)).toBeOnTheScreen();
  }

  it('is denied after a new phone is activated', async () => {
    const { deviceCode } = await createDeviceFixture(member);

    await callFromOtherPhone(centre.staff, 'activateDevice', { deviceId: deviceCode });

    await expectDenialAfterNextPoll();
  });

  it('is denied after its member is suspended', async () => {
    await callFromOtherPhone(centre.staff, 'setMemberStatus', {
      memberId: member.id,
      status: 'suspended',
    });

    await expectDenialAfterNextPoll();
  });

  it('is denied after its account is deleted', async () => {
    await callFromOtherPhone(member, 'deleteAccount', {});

    await expectDenialAfterNextPoll();
  });
});

describe('a deleted staff account', () => {
  let centre;

  beforeEach(async () => {
    centre = await createCentreFixture();
  });

  async function deleteStaffAccount({ userId }) {
    await callFromOtherPhone(await createStaffFixture(centre), 'deleteStaffAccount', { userId });
  }

  it('is signed out of its open app', async () => {
    await launchStaffApp(centre);

    await deleteStaffAccount(centre.staff);

    expect(await findButton('Sign in')).toBeOnTheScreen();
  });

  it('cannot read a member with an ID token that has not expired', async () => {
    const member = await createMemberAccount(centre);
    const { firestore } = await signInClient(centre.staff);
    const memberReference = doc(firestore, 'members', member.userId);
    await getDocFromServer(memberReference);

    await deleteStaffAccount(centre.staff);

    await expect(getDocFromServer(memberReference)).rejects.toHaveProperty(
      'code',
      'permission-denied',
    );
  });
});

import { screen } from '@testing-library/react-native';
import type { MemberStatus } from '@varco/domain/accounts/member';

import { createCallerContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture, type CentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberFixture, type MemberFixture } from '@/dev/fixtures/memberFixture';
import { handleLinkMember } from '@/functions/src/members/linkMember';
import { handleSetMemberStatus } from '@/functions/src/members/setMemberStatus';
import * as sessionListeners from '@/sync/session/sessionListeners';
import { setAppState } from '@/tests/support/appState';
import { registerCleanup } from '@/tests/support/cleanup';
import { pullToRefresh } from '@/tests/support/pullToRefresh';
import { findRegistrationCode, launchApplicantPhone } from '@/tests/support/steps/accountSteps';
import { findButton } from '@/tests/support/steps/commonSteps';

let centre: CentreFixture;
let member: MemberFixture;

beforeEach(async () => {
  centre = await createCentreFixture();
  member = await createMemberFixture(centre, { status: 'pending' });
});

function linkMember() {
  return handleLinkMember(createCallerContext(centre.staff), {
    memberId: member.id,
    cardNumber: '0048 2210',
  });
}

function setMemberStatus(status: MemberStatus) {
  return handleSetMemberStatus(createCallerContext(centre.staff), { memberId: member.id, status });
}

describe('Pending', () => {
  it('spells the code for a screen reader', async () => {
    await launchApplicantPhone(member);

    const spelledCode = [...member.registrationCode].join(', ');
    expect(screen.getByLabelText(`Your registration code: ${spelledCode}`)).toBeOnTheScreen();
  });

  it('moves to Home when staff link the member', async () => {
    await launchApplicantPhone(member);

    await linkMember();

    expect(await findButton('Open')).toBeOnTheScreen();
  });

  it('moves to Rejected when staff reject the member', async () => {
    await launchApplicantPhone(member);

    await setMemberStatus('rejected');

    expect(await screen.findByText('Your registration wasn’t approved')).toBeOnTheScreen();
  });

  it('shows the code with an offline notice after a cold start with no network', async () => {
    const phone = await launchApplicantPhone(member);
    phone.setNetworkMode('refuse');

    await phone.restartApp();

    expect(await findRegistrationCode()).toBe(member.registrationCode);
    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  });
});

describe('Pending without snapshot listeners', () => {
  beforeEach(() => {
    const listenerSpy = jest
      .spyOn(sessionListeners, 'startSessionListeners')
      .mockReturnValue(jest.fn());
    registerCleanup(() => listenerSpy.mockRestore());
  });

  it('refreshes on pull-down', async () => {
    await launchApplicantPhone(member);
    await linkMember();

    await pullToRefresh();

    expect(await findButton('Open')).toBeOnTheScreen();
  });

  it('refreshes on launch', async () => {
    const phone = await launchApplicantPhone(member);
    await phone.closeApp();
    await linkMember();

    await phone.launchApp();

    expect(await findButton('Open')).toBeOnTheScreen();
  });

  it('refreshes on return to the foreground', async () => {
    await launchApplicantPhone(member);
    await setAppState('background');
    await linkMember();

    await setAppState('active');

    expect(await findButton('Open')).toBeOnTheScreen();
  });
});

describe('Rejected', () => {
  it('moves to Pending when staff reopen the registration', async () => {
    await setMemberStatus('rejected');
    await launchApplicantPhone(member);

    await setMemberStatus('pending');

    expect(await findRegistrationCode()).toBe(member.registrationCode);
  });
});

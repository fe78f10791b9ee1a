import { screen } from '@testing-library/react-native';

import { createCentreFixture, type CentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { createReaderFixture } from '@/dev/fixtures/readerFixture';
import {
  findRegistrationCode,
  signIn,
  signOut,
  signOutMember,
} from '@/tests/support/steps/accountSteps';
import {
  findButton,
  launchPhone,
  pressButton,
  pressDialogButton,
} from '@/tests/support/steps/commonSteps';
import { signOutStaff } from '@/tests/support/steps/staffSteps';

let centre: CentreFixture;

beforeAll(async () => {
  centre = await createCentreFixture();
});

describe('Sign out', () => {
  it.each([
    ['pending', signOut],
    ['rejected', signOut],
    ['active', signOutMember],
    ['suspended', signOutMember],
  ])('returns a member with status %s to Sign in', async (status, runSignOut) => {
    await launchPhone({ account: await createMemberFixture(centre, { status }) });

    await runSignOut();

    expect(await findButton('Sign in')).toBeOnTheScreen();
  });

  it('returns staff to Sign in', async () => {
    await launchPhone({ account: centre.staff });

    await signOutStaff();

    expect(await findButton('Sign in')).toBeOnTheScreen();
  });

  it('keeps the session when the confirmation is cancelled', async () => {
    const member = await createMemberFixture(centre, { status: 'pending' });
    await launchPhone({ account: member });

    await pressButton('Sign out');
    await pressDialogButton('Cancel');

    expect(await findRegistrationCode()).toBe(member.registrationCode);
  });

  it('needs no new activation after the next sign-in', async () => {
    const member = await createMemberFixture(centre);
    const reader = await createReaderFixture(centre);
    await launchPhone({ account: member, readers: [{ reader, rssi: -60 }] });
    await signOutMember();

    await signIn(member);
    await pressButton('Open');

    expect(await screen.findByText('Opened')).toBeOnTheScreen();
  });
});

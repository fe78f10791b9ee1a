import { screen, waitFor } from '@testing-library/react-native';
import { memberSchema } from '@varco/domain/accounts/member';

import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createDeviceFixture } from '@/dev/fixtures/deviceFixture';
import { createMemberFixture, type MemberFixture } from '@/dev/fixtures/memberFixture';
import { readDocument } from '@/dev/fixtures/readDocument';
import { refuseNextCall } from '@/tests/support/interceptNextCall';
import {
  CODE_LABEL_PATTERN,
  findRegistrationCode,
  launchApplicantPhone,
} from '@/tests/support/steps/accountSteps';
import { fillField, findButton, pressButton } from '@/tests/support/steps/commonSteps';

let member: MemberFixture;

beforeEach(async () => {
  member = await createMemberFixture(await createCentreFixture(), { status: 'pending' });
  await launchApplicantPhone(member);
  await createDeviceFixture(member);
  await findButton('Get a new code');
});

describe('A pending phone that another phone superseded', () => {
  it('hides the registration code', () => {
    expect(screen.queryByLabelText(CODE_LABEL_PATTERN)).not.toBeOnTheScreen();
  });

  it('shows the renewed code after requesting one', async () => {
    await pressButton('Get a new code');

    const displayedCode = await findRegistrationCode();
    const { registrationCode } = await readDocument(`members/${member.id}`, memberSchema);
    expect(displayedCode).toBe(registrationCode);
  });

  it('shows the reason when a new code is refused', async () => {
    refuseNextCall('registerDevice', 'deviceLimitReached');

    await pressButton('Get a new code');

    expect(await screen.findByText(/up to 10 phones a day/)).toBeOnTheScreen();
  });
});

describe('An action refused with recentSignInRequired', () => {
  beforeEach(async () => {
    // The emulator would refuse only 5 minutes after the sign-in.
    refuseNextCall('registerDevice', 'recentSignInRequired');
    await pressButton('Get a new code');
  });

  it('is retried after the correct password', async () => {
    await fillField('Password', member.password);
    await pressButton('Continue');

    expect(await findRegistrationCode()).toHaveLength(6);
  });

  it('keeps the prompt open after a wrong password', async () => {
    await fillField('Password', 'incorrect');
    await pressButton('Continue');

    await screen.findByText('Wrong e-mail or password');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('incorrect');
  });

  it('can be started again after the prompt is cancelled', async () => {
    await pressButton('Cancel');

    await waitFor(() => expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen());
    expect(await findButton('Get a new code')).toBeEnabled();
  });
});

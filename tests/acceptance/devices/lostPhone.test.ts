import { screen } from '@testing-library/react-native';
import { memberSchema } from '@varco/domain/accounts/member';

import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberFixture, type MemberFixture } from '@/dev/fixtures/memberFixture';
import { readDocument } from '@/dev/fixtures/readDocument';
import { fetchIssuedCodes } from '@/tests/support/fetchIssuedCodes';
import { readDeviceStates } from '@/tests/support/readDeviceStates';
import { findRegistrationCode, signIn } from '@/tests/support/steps/accountSteps';
import {
  findButton,
  launchPhone,
  pressButton,
  pressDialogButton,
} from '@/tests/support/steps/commonSteps';
import { pressTab } from '@/tests/support/steps/staffSteps';

let member: MemberFixture;

beforeEach(async () => {
  member = await createMemberFixture(await createCentreFixture(), { modelName: 'Pixel 7' });
});

describe('Report lost phone', () => {
  async function reportCurrentPhone() {
    const phone = await launchPhone({ account: member });
    await pressTab('Profile');
    await pressButton('Report lost phone');
    await pressDialogButton('Disable phone');
    await findButton('Get a new code');
    return phone;
  }

  it('disables this phone without registering it again', async () => {
    await reportCurrentPhone();

    expect(await readDeviceStates(member.id)).toEqual(['disabled']);
  });

  it('registers the phone again after a tap on Profile', async () => {
    await reportCurrentPhone();

    await pressButton('Get a new code');

    await findRegistrationCode();
    expect(await readDeviceStates(member.id)).toEqual(['disabled', 'pending']);
  });

  it('waits for a tap on Badge after a restart', async () => {
    const phone = await reportCurrentPhone();
    await phone.restartApp();

    await pressButton('Get a new code');

    await screen.findByText('Waiting for your centre');
    expect(await readDeviceStates(member.id)).toEqual(['disabled', 'pending']);
  });
});

describe('Signing in on a new phone', () => {
  beforeEach(async () => {
    await launchPhone();
    await signIn(member);
    await screen.findByText('Waiting for your centre');
  });

  async function disableOldPhone() {
    await pressTab('Profile');
    await pressButton('Disable Pixel 7');
    await pressDialogButton('Disable phone');
    await screen.findByText('Phone disabled');
  }

  it('shows a new registration code', async () => {
    const { registrationCode } = await readDocument(`members/${member.id}`, memberSchema);

    expect(await findRegistrationCode()).toBe(registrationCode);
    expect(registrationCode).not.toBe(member.registrationCode);
  });

  it('lets the member disable the old phone only', async () => {
    await disableOldPhone();

    expect(await readDeviceStates(member.id)).toEqual(['disabled', 'pending']);
  });

  it('offers a password reset once the old phone is disabled', async () => {
    await disableOldPhone();

    await pressButton(/^Reset password/);
    await pressDialogButton('Send link');

    await screen.findByText('Check your inbox');
    expect(await fetchIssuedCodes(member.email)).toMatchObject([{ requestType: 'PASSWORD_RESET' }]);
  });
});

import { screen } from '@testing-library/react-native';

import { createLogin } from '@/dev/fixtures/accountFixture';
import { getAdminContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture, type CentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberAccount } from '@/dev/fixtures/memberFixture';
import { interceptNextCall } from '@/tests/support/interceptNextCall';
import {
  fillMemberDetails,
  fillRegistration,
  findRegistrationCode,
  signIn,
  signOut,
} from '@/tests/support/steps/accountSteps';
import {
  findButton,
  launchPhone,
  NETWORK_ERROR_MESSAGE,
  pressButton,
} from '@/tests/support/steps/commonSteps';

let centre: CentreFixture;

beforeAll(async () => {
  centre = await createCentreFixture();
});

/** Submits a registration whose request to `functionName` fails with a network error. */
async function interruptRegistration(functionName: string) {
  const phone = await launchPhone();
  await fillRegistration(createLogin(), centre.id);
  interceptNextCall(functionName, () => Promise.reject(new TypeError('Network request failed')));
  await pressButton('Create account');
  return phone;
}

describe('A registration interrupted after the account was created', () => {
  it('completes on a retry with the input that was typed', async () => {
    await interruptRegistration('registerMember');
    await screen.findByText(NETWORK_ERROR_MESSAGE);

    await pressButton('Finish registration');

    expect(await findRegistrationCode()).toHaveLength(6);
  });

  it('resumes after a restart', async () => {
    const phone = await interruptRegistration('registerMember');
    await screen.findByText(NETWORK_ERROR_MESSAGE);

    await phone.restartApp();
    await fillMemberDetails(centre.id);
    await pressButton('Finish registration');

    expect(await findRegistrationCode()).toHaveLength(6);
  });

  it('omits the e-mail and password fields after a sign-in', async () => {
    const login = createLogin();
    await getAdminContext().auth.createUser(login);
    await launchPhone();

    await signIn(login);
    await findButton('Finish registration');

    expect(screen.queryAllByLabelText(/^(E-mail|Password)$/)).toHaveLength(0);
  });

  it('returns to Sign in after a sign-out', async () => {
    await interruptRegistration('registerMember');

    await signOut();

    expect(await findButton('Sign in')).toBeOnTheScreen();
  });
});

describe('A registration interrupted after the member was created', () => {
  it('registers the device on the next launch', async () => {
    await launchPhone({ account: await createMemberAccount(centre) });

    expect(await findRegistrationCode()).toHaveLength(6);
  });

  it('restores missing claims on the next launch', async () => {
    const account = await createMemberAccount(centre);
    await getAdminContext().auth.setCustomUserClaims(account.userId, null);

    await launchPhone({ account });

    expect(await findRegistrationCode()).toHaveLength(6);
  });

  it('offers a new code when the device request failed', async () => {
    await interruptRegistration('registerDevice');

    await pressButton('Get a new code');

    expect(await findRegistrationCode()).toHaveLength(6);
  });
});

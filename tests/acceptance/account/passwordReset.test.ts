import { screen } from '@testing-library/react-native';

import { createLogin } from '@/dev/fixtures/accountFixture';
import { getAdminContext } from '@/dev/fixtures/adminContext';
import { fetchIssuedCodes } from '@/tests/support/fetchIssuedCodes';
import {
  fillField,
  launchPhone,
  NETWORK_ERROR_MESSAGE,
  pressButton,
} from '@/tests/support/steps/commonSteps';

/** Types `email` on Sign in, from where the reset form takes it. */
async function requestResetLink(email: string) {
  await fillField('E-mail', email);
  await pressButton('Forgot password?');
  await pressButton('Send reset link');
}

function findConfirmation(email: string) {
  return screen.findByText(`If there’s an account for ${email}`, { exact: false });
}

describe('Password reset', () => {
  it('issues a reset code for an existing account', async () => {
    const login = createLogin();
    await getAdminContext().auth.createUser(login);
    await launchPhone();

    await requestResetLink(login.email);
    await findConfirmation(login.email);

    expect(await fetchIssuedCodes(login.email)).toMatchObject([{ requestType: 'PASSWORD_RESET' }]);
  });

  it('shows the same confirmation for an e-mail with no account', async () => {
    const { email } = createLogin();
    await launchPhone();

    await requestResetLink(email);

    expect(await findConfirmation(email)).toBeOnTheScreen();
  });

  it('keeps the e-mail when the server is unreachable', async () => {
    const { email } = createLogin();
    const phone = await launchPhone();
    phone.setNetworkMode('refuse');

    await requestResetLink(email);
    await screen.findByText(NETWORK_ERROR_MESSAGE);

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
  });
});

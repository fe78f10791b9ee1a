import { screen } from '@testing-library/react-native';
import { memberSchema } from '@varco/domain/accounts/member';

import { createLogin } from '@/dev/fixtures/accountFixture';
import { getAdminContext } from '@/dev/fixtures/adminContext';
import { createCentreFixture, type CentreFixture } from '@/dev/fixtures/centreFixture';
import { readDocument } from '@/dev/fixtures/readDocument';
import { fillRegistration, findRegistrationCode } from '@/tests/support/steps/accountSteps';
import {
  fillField,
  launchPhone,
  NETWORK_ERROR_MESSAGE,
  pressButton,
  pressDialogButton,
} from '@/tests/support/steps/commonSteps';

let centre: CentreFixture;

beforeEach(async () => {
  centre = await createCentreFixture();
});

async function registerMember(login = createLogin()) {
  await launchPhone();
  await fillRegistration(login, centre.id);
  await pressButton('Create account');
}

describe('registration', () => {
  it('shows a 6-character code on Pending and in the staff Registrations list', async () => {
    await registerMember();
    const registrationCode = await findRegistrationCode();

    await launchPhone({ account: centre.staff });

    expect(registrationCode).toMatch(/^[A-Z2-9]{6}$/);
    expect(await screen.findByText('Niccolò Ferri')).toBeOnTheScreen();
    expect(screen.getByText(registrationCode)).toBeOnTheScreen();
  });
});

describe('Register', () => {
  it('stores the typed details in a pending member', async () => {
    const login = createLogin();

    await registerMember(login);
    await findRegistrationCode();

    const { uid } = await getAdminContext().auth.getUserByEmail(login.email);
    expect(await readDocument(`members/${uid}`, memberSchema)).toMatchObject({
      name: 'Niccolò Ferri',
      birthDate: '1994-03-04',
      centreId: centre.id,
      status: 'pending',
    });
  });

  it('shows an error under each of the five empty fields', async () => {
    await launchPhone();
    await pressButton('Register');

    await pressButton('Create account');

    expect(await screen.findAllByText('Fill in this field.')).toHaveLength(5);
  });

  it('refuses a password of 7 characters', async () => {
    await registerMember(createLogin({ password: '1234567' }));

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('refuses an e-mail that already has an account', async () => {
    await registerMember(createLogin({ email: centre.staff.email }));

    expect(
      await screen.findByText('There’s already an account with this e-mail.'),
    ).toBeOnTheScreen();
  });

  it('keeps the input for a retry when the server is unreachable', async () => {
    const phone = await launchPhone();
    await fillRegistration(createLogin(), centre.id);
    phone.setNetworkMode('refuse');
    await pressButton('Create account');
    await screen.findByText(NETWORK_ERROR_MESSAGE);

    phone.setNetworkMode('forward');
    await pressButton('Create account');

    expect(await findRegistrationCode()).toHaveLength(6);
  });

  it('asks before discarding typed input', async () => {
    await launchPhone();
    await pressButton('Register');
    await fillField('Full name', 'Ada');

    await pressButton('Back');
    await pressDialogButton('Keep editing');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ada');
  });
});

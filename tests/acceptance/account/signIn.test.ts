import { screen } from '@testing-library/react-native';

import { createLogin } from '@/dev/fixtures/accountFixture';
import { createCentreFixture, type CentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { findRegistrationCode, signIn } from '@/tests/support/steps/accountSteps';
import {
  fillField,
  launchPhone,
  NETWORK_ERROR_MESSAGE,
  pressButton,
} from '@/tests/support/steps/commonSteps';

let centre: CentreFixture;

beforeAll(async () => {
  centre = await createCentreFixture();
});

describe('Sign in', () => {
  it('accepts an e-mail with capitals and surrounding spaces', async () => {
    const { email, password } = centre.staff;
    await launchPhone();

    await signIn({ email: ` ${email.toUpperCase()} `, password });

    expect(await screen.findByRole('heading', { name: 'Registrations' })).toBeOnTheScreen();
  });

  it('shows a pending member a new code on a new phone', async () => {
    const member = await createMemberFixture(centre, { status: 'pending' });
    await launchPhone();

    await signIn(member);

    expect(await findRegistrationCode()).not.toBe(member.registrationCode);
  });

  it('refuses a wrong password', async () => {
    await launchPhone();

    await signIn(createLogin({ email: centre.staff.email }));

    expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
  });

  it('refuses an unknown e-mail with the same message as a wrong password', async () => {
    await launchPhone();

    await signIn(createLogin());

    expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
  });

  it('shows a field error for a malformed e-mail', async () => {
    await launchPhone();

    await signIn(createLogin({ email: 'ada.example.com' }));

    expect(await screen.findByText('Enter an e-mail like you@example.com.')).toBeOnTheScreen();
  });

  it('keeps the input for a retry when the server is unreachable', async () => {
    const phone = await launchPhone();
    phone.setNetworkMode('refuse');
    await signIn(centre.staff);
    await screen.findByText(NETWORK_ERROR_MESSAGE);

    phone.setNetworkMode('forward');
    await pressButton('Sign in');

    expect(await screen.findByRole('tab', { name: 'Registrations' })).toBeSelected();
  });

  it('uses Italian when that is the device language', async () => {
    const member = await createMemberFixture(centre, { status: 'pending' });
    await launchPhone({ languageTag: 'it-IT' });

    await fillField('E-mail', member.email);
    await fillField('Password', member.password);
    await pressButton('Accedi');

    expect(await screen.findByText('In attesa del tuo centro')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { fillField, NETWORK_ERROR_MESSAGE } from '@/tests/support/steps/commonSteps';
import { launchStaffApp, waitForTextRemoval } from '@/tests/support/steps/staffSteps';

let centre;

beforeEach(async () => {
  centre = await createCentreFixture();
});

function createRegistration(name) {
  return createMemberFixture(centre, { name, birthDate: '1994-03-03', status: 'pending' });
}

describe('Registrations', () => {
  it('shows the name, date of birth and code of a pending member', async () => {
    const member = await createRegistration('Luca Bianchi');

    await launchStaffApp(centre);

    expect(screen.getByRole('button', { name: 'Luca Bianchi' })).toHaveTextContent(
      new RegExp(`Born 3 Mar 1994${member.registrationCode}`),
    );
  });

  it('counts only pending members', async () => {
    await Promise.all([createRegistration('Luca Bianchi'), createMemberFixture(centre)]);

    await launchStaffApp(centre);

    expect(screen.getByText('1 waiting')).toBeOnTheScreen();
  });

  it('shows a new registration without a refresh', async () => {
    await launchStaffApp(centre);

    await createRegistration('Amara Okafor');

    expect(await screen.findByText('Amara Okafor')).toBeOnTheScreen();
  });

  it.each([
    ['name', () => 'ferri nic'],
    ['code', (member) => member.registrationCode.toLowerCase()],
  ])('filters by %s', async (_, getSearchText) => {
    const member = await createRegistration('Niccolò Ferri');
    await createRegistration('Luca Bianchi');
    await launchStaffApp(centre);

    await fillField('Name or code', getSearchText(member));
    await waitForTextRemoval('Luca Bianchi');

    expect(screen.getByText('Niccolò Ferri')).toBeOnTheScreen();
  });
});

describe('Registrations with an unreachable server', () => {
  async function restartWithNetworkMode(networkMode) {
    const phone = await launchStaffApp(centre);
    phone.setNetworkMode(networkMode);
    await phone.restartApp();
    await screen.findByText(NETWORK_ERROR_MESSAGE);
    return phone;
  }

  it.each(['refuse', 'hang'])(
    'shows the retry banner and no empty state in mode %s',
    async (mode) => {
      await restartWithNetworkMode(mode);

      expect(screen.getByText('Try again')).toBeOnTheScreen();
      expect(screen.queryByText('Nobody is waiting')).not.toBeOnTheScreen();
    },
  );

  it('loads the list when the connection returns', async () => {
    const phone = await restartWithNetworkMode('refuse');
    await createRegistration('Luca Bianchi');

    phone.setNetworkMode('forward');

    expect(await screen.findByText('Luca Bianchi')).toBeOnTheScreen();
  });
});

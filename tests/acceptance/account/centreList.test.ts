import { screen } from '@testing-library/react-native';

import * as centresApi from '@/api/centres';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { launchPhone, NETWORK_ERROR_MESSAGE, pressButton } from '@/tests/support/steps/commonSteps';

describe('The centre list on Register', () => {
  it('shows a placeholder while the request is pending', async () => {
    const phone = await launchPhone();
    phone.setNetworkMode('hang');

    await pressButton('Register');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on a retry after a network failure', async () => {
    await createCentreFixture();
    const phone = await launchPhone();
    phone.setNetworkMode('refuse');
    await pressButton('Register');
    await screen.findByText(NETWORK_ERROR_MESSAGE);

    phone.setNetworkMode('forward');
    await pressButton('Try again');

    expect(await screen.findByLabelText('Centre')).toBeOnTheScreen();
  });

  it('explains an empty result', async () => {
    // Test files share the emulator, so its `centres` collection is never empty.
    jest.spyOn(centresApi, 'fetchCentres').mockResolvedValueOnce([]);
    await launchPhone();

    await pressButton('Register');

    expect(await screen.findByText(/^No centres are listed yet/)).toBeOnTheScreen();
  });
});

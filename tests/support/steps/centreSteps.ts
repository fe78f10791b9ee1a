import { screen } from '@testing-library/react-native';

import type { CentreFixture } from '@/dev/fixtures/centreFixture';

import { fillField, pressButton } from './commonSteps';
import { launchStaffApp, pressTab } from './staffSteps';

export async function openCentreTab(centre: CentreFixture) {
  const phone = await launchStaffApp(centre);
  await pressTab('Centre');
  return phone;
}

/** Starts on the Readers screen. */
export async function submitNewReader({ label, bleName }) {
  await pressButton('Add reader');
  await fillField('Name that members see', label);
  await fillField('Bluetooth name', bleName);
  await pressButton('Add reader');
}

export async function findReaderConfiguration() {
  const tokenText = await screen.findByTestId('reader-token');
  const urlText = screen.getByTestId('reader-accessListUrl');
  return { token: tokenText.props.children, accessListUrl: urlText.props.children };
}

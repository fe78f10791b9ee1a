import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { CentreFixture } from '@/dev/fixtures/centreFixture';

import { signOut } from './accountSteps';
import { fillField, launchPhone, pressButton } from './commonSteps';

export async function launchStaffApp(centre: CentreFixture) {
  const phone = await launchPhone({ account: centre.staff });
  await screen.findByText(/^\d+ waiting$/);
  return phone;
}

export async function pressTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

export async function signOutStaff() {
  await pressTab('Centre');
  await signOut();
}

export async function waitForTextRemoval(text: string | RegExp) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function submitCardNumber(cardNumber: string) {
  await fillField('Customer card number', cardNumber);
  await pressButton('Link');
}

export async function openMemberRecord(name: string) {
  await pressTab('Members');
  await pressButton(name);
  await screen.findByText('Devices');
  await screen.findByText('Recent visits');
}

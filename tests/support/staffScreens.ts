import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import type { CentreFixture } from '@/dev/fixtures/centreFixture';

import { createTestPhone } from './testPhone';

export const UNREACHABLE_MESSAGE = /^Can’t reach the server/;

export async function launchStaffApp(centre: CentreFixture) {
  const phone = await createTestPhone({ account: centre.staff });
  await phone.launchApp();
  await screen.findByText(/^\d+ waiting$/);
  return phone;
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressDialogButton(name: string) {
  const dialog = await screen.findByTestId('confirm-dialog');
  await userEvent.press(within(dialog).getByRole('button', { name }));
}

export async function pressTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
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
}

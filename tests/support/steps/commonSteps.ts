import { screen, userEvent, within } from '@testing-library/react-native';

import { createTestPhone, type TestPhoneOptions } from '@/tests/support/testPhone';

export const NETWORK_ERROR_MESSAGE = 'Can’t reach the server. Check your connection and try again.';

export async function launchPhone(options?: TestPhoneOptions) {
  const phone = await createTestPhone(options);
  await phone.launchApp();
  return phone;
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await findButton(name));
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function pressDialogButton(buttonName: string) {
  const dialog = within(await screen.findByTestId('confirm-dialog'));
  await userEvent.press(dialog.getByRole('button', { name: buttonName }));
}

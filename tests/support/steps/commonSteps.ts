import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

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

/** Sets a `SelectField`: a native dropdown on Android, and a wheel in a sheet on iOS. */
export async function selectOption(label: string, value: string) {
  if (Platform.OS === 'android') {
    fireEvent(await screen.findByLabelText(label), 'valueChange', value);
    return;
  }
  await pressButton(label);
  fireEvent(await screen.findByTestId('select-wheel'), 'valueChange', value);
  await pressButton('Done');
  await waitFor(() => expect(screen.queryAllByTestId('select-wheel').length).toBe(0));
}

export async function pressDialogButton(buttonName: string) {
  const dialog = within(await screen.findByTestId('confirm-dialog'));
  await userEvent.press(dialog.getByRole('button', { name: buttonName }));
}

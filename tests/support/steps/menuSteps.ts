import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

/** Presses a button of the open `ActionMenu`, and returns its `Modal` after the exit animation. */
export async function pressMenuButton(name: string) {
  const modal = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.onDismiss);
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  await waitFor(() => expect(screen.queryAllByRole('button').includes(button)).toBe(false));
  return modal;
}

export async function selectMenuAction(menuLabel: string, actionLabel: string) {
  fireEvent.press(await screen.findByRole('button', { name: menuLabel }));
  const modal = await pressMenuButton(actionLabel);
  // Jest's mock of `Modal` does not emit the event with which iOS reports a finished dismissal.
  if (Platform.OS === 'ios') fireEvent(modal, 'dismiss');
}

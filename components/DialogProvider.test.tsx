import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { ActionButton } from './ActionButton';
import { useConfirmDialog } from './useConfirmDialog';

const REQUEST = {
  title: 'Disable this phone?',
  message: 'This is final.',
  confirmLabel: 'Disable',
};

jest.useFakeTimers();

function RequestButton({ onRequest }) {
  const requestConfirmation = useConfirmDialog();
  return <ActionButton label="Request" onPress={() => onRequest(requestConfirmation(REQUEST))} />;
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function openDialog() {
  const onRequest = jest.fn();
  renderComponent(<RequestButton onRequest={onRequest} />);
  pressButton('Request');
  act(() => jest.runOnlyPendingTimers());
  return onRequest.mock.lastCall[0];
}

it.each([
  [true, 'Disable'],
  [false, 'Cancel'],
  [false, 'Close'],
])('resolves to %s on %s', async (expectedAnswer, buttonName) => {
  const answer = openDialog();

  pressButton(buttonName);

  await expect(answer).resolves.toBe(expectedAnswer);
});

it('closes once answered', () => {
  void openDialog();

  pressButton('Disable');

  expect(screen.queryByText(REQUEST.title)).toBeNull();
});

it("resolves to false on Android's back button", async () => {
  const answer = openDialog();

  fireEvent(screen.getByText(REQUEST.title), 'requestClose');

  await expect(answer).resolves.toBe(false);
});

it('resolves to false when a later request replaces it', async () => {
  const answer = openDialog();

  pressButton('Request');

  await expect(answer).resolves.toBe(false);
});

it('resolves to false when the provider unmounts', async () => {
  const answer = openDialog();

  screen.unmount();

  await expect(answer).resolves.toBe(false);
});

import { act, screen, within } from '@testing-library/react-native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo, Keyboard, View } from 'react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { BottomSheet } from './BottomSheet';
import { showToast } from './showToast';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
jest.useFakeTimers();

function renderToast(content = {}) {
  renderComponent(<View />);
  act(() => showToast({ tone: 'success', title: 'Opened', ...content }));
}

it('announces the title and the message', () => {
  renderToast({ message: 'Main entrance' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Opened. Main entrance',
  );
});

it.each([
  ['success', NotificationFeedbackType.Success],
  ['danger', NotificationFeedbackType.Error],
  ['warning', NotificationFeedbackType.Warning],
])('plays the haptic of the %s tone', (tone, expectedType) => {
  renderToast({ tone });

  expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
});

it('hides a short toast after 4 s', () => {
  renderToast();

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText('Opened')).toBeNull();
});

it('shows a long message for more than 4 s', () => {
  renderToast({ message: 'word '.repeat(20) });

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.getByText('Opened')).toBeOnTheScreen();
});

it("keeps a toast when the previous toast's timer expires before the next render", () => {
  renderToast();
  act(() => jest.advanceTimersByTime(3999));

  act(() => {
    showToast({ tone: 'danger', title: 'Denied' });
    jest.advanceTimersByTime(1);
  });

  expect(screen.getByText('Denied')).toBeOnTheScreen();
});

it('moves to the top while the keyboard is visible', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

  renderToast();

  expect(screen.getByTestId('toastAnimatedContainer')).toHaveStyle({ top: 0 });
});

it('shows over an open sheet after an earlier toast has expired behind it', () => {
  renderToast();
  screen.rerender(
    <BottomSheet isVisible title="Details" onClose={jest.fn()}>
      <View />
    </BottomSheet>,
  );
  act(() => jest.advanceTimersByTime(4000));

  act(() => showToast({ tone: 'danger', title: 'Denied' }));

  expect(within(screen.getByLabelText('Details')).getByText('Denied')).toBeOnTheScreen();
});

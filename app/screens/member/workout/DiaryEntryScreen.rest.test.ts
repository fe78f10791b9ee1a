import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { DeviceEventEmitter } from 'react-native';

import { setAppState } from '@/tests/support/appState';
import {
  advanceTime,
  startWorkout,
  tapButton,
  toggleSet,
} from '@/tests/support/training/workoutScreen';

jest.mock('expo-haptics');

async function startRest() {
  const app = await startWorkout({ items: [{ restSec: 90 }] });
  toggleSet(1);
  jest.mocked(notificationAsync).mockClear();
  return app;
}

/** Advances the clock without running a timer, as in a suspended app. */
async function lockPhone(durationMs) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

it('shows 30 s left after the phone was locked for 60 s', async () => {
  await startRest();

  await lockPhone(60_000);

  expect(screen.getByRole('timer')).toHaveTextContent(/0:30/);
});

it('shows 30 s left when the app is reopened 60 s after a kill', async () => {
  const app = await startRest();

  jest.setSystemTime(Date.now() + 60_000);
  await app.restartApp();
  await tapButton('Resume');

  expect(screen.getByRole('timer')).toHaveTextContent(/0:30/);
});

it('adds 15 s', async () => {
  await startRest();

  await tapButton('+15 s');

  expect(screen.getByRole('timer')).toHaveTextContent(/1:45/);
});

it('ends on Skip', async () => {
  await startRest();

  await tapButton('Skip');

  expect(screen.queryByRole('timer')).toBeNull();
});

it('ends with one haptic at the deadline', async () => {
  await startRest();

  await advanceTime(90_000);

  expect(screen.queryByRole('timer')).toBeNull();
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

it('ends without a haptic if the deadline passed while the phone was locked', async () => {
  await startRest();

  await lockPhone(600_000);

  expect(screen.queryByRole('timer')).toBeNull();
  expect(notificationAsync).not.toHaveBeenCalled();
});

describe('while the keyboard is open', () => {
  beforeEach(async () => {
    await startRest();
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  });
  afterEach(() => {
    act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  });

  it('hides the bar', () => {
    expect(screen.queryByRole('timer')).toBeNull();
  });

  it('still plays the haptic at the deadline', async () => {
    await advanceTime(90_000);

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });
});

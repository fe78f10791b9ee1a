import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const changeListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener = (eventName, listener) => {
    if (eventName === 'change') changeListeners.add(listener);
    return { remove: () => changeListeners.delete(listener) };
  };
});

/** Moves every rendered app to the background or the foreground. */
export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => changeListeners.forEach((listener) => listener(state)));
}

import { AppState } from 'react-native';

// React Native's mock defines `currentState` as a function.
AppState.currentState = 'active';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Expo's mock leaves the array filled with zeros, so every nonce would be the same.
jest.mock('expo-crypto', () => {
  const { getRandomValues, randomUUID } = jest.requireActual('node:crypto');
  return { getRandomValues, randomUUID };
});

// An icon whose font is not loaded updates its state later, outside `act`.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

jest.mock('expo-video', () => jest.requireActual('@/tests/support/fakeExpoVideo'));

import { act, renderHook } from '@testing-library/react-native';

import { useDebouncedValue } from './useDebouncedValue';

const DELAY_MS = 250;

function renderDebouncedValue() {
  return renderHook((value) => useDebouncedValue(value, DELAY_MS), { initialProps: '' });
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('returns a new value after delayMs', () => {
  const { result, rerender } = renderDebouncedValue();

  rerender('f');
  advanceTime(DELAY_MS);

  expect(result.current).toBe('f');
});

it('restarts the delay on each change', () => {
  const { result, rerender } = renderDebouncedValue();

  rerender('f');
  advanceTime(DELAY_MS - 1);
  rerender('fe');
  advanceTime(DELAY_MS - 1);

  expect(result.current).toBe('');
});

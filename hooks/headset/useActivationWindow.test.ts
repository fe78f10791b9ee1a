import { act, renderHook } from '@testing-library/react-native';
import { MINUTE_MS } from '@varco/domain/common/calendar';

import { useActivationWindow } from './useActivationWindow';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderOpenWindow() {
  const { result } = renderHook(useActivationWindow);
  act(() => result.current.openWindow());
  return result;
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

it('stays open until 10 minutes have passed', () => {
  const result = renderOpenWindow();
  advanceTime(10 * MINUTE_MS - 1);
  expect(result.current.checkDeadline()).toBe(true);
});

it('closes after 10 minutes', () => {
  const result = renderOpenWindow();
  advanceTime(10 * MINUTE_MS);
  expect(result.current.deadline).toBeNull();
});

it('closes on a check after 10 minutes in which no timer ran', () => {
  const result = renderOpenWindow();
  jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
  act(() => void result.current.checkDeadline());
  expect(result.current.deadline).toBeNull();
});

it('counts from the latest opening', () => {
  const result = renderOpenWindow();
  advanceTime(9 * MINUTE_MS);
  act(() => result.current.openWindow());
  advanceTime(9 * MINUTE_MS);
  expect(result.current.checkDeadline()).toBe(true);
});

import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { setAppState } from '@/tests/support/appState';

import { useServices } from '../useServices';
import { BLUR_GRACE_PERIOD_MS, useReaderScan } from './useReaderScan';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('../useServices');
jest.useFakeTimers();

let startScan;
let stopScan;
let rerender;

beforeEach(() => {
  stopScan = jest.fn();
  startScan = jest.fn(() => stopScan);
  jest.mocked(useServices).mockReturnValue({ readerTransport: { startScan } });
  jest.mocked(useIsFocused).mockReturnValue(true);
  ({ rerender } = renderHook(() => useReaderScan(true)));
});

function setFocus(isFocused) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  rerender();
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

it('keeps one scan running across repeated blurs within the grace period', () => {
  for (let blurCount = 0; blurCount < 6; blurCount += 1) {
    setFocus(false);
    advanceTime(BLUR_GRACE_PERIOD_MS - 1);
    setFocus(true);
  }
  expect(startScan).toHaveBeenCalledTimes(1);
  expect(stopScan).not.toHaveBeenCalled();
});

it('stops the scan at the end of the grace period', () => {
  setFocus(false);
  advanceTime(BLUR_GRACE_PERIOD_MS);
  expect(stopScan).toHaveBeenCalledTimes(1);
});

it('starts a scan on focus after the grace period', () => {
  setFocus(false);
  advanceTime(BLUR_GRACE_PERIOD_MS);
  setFocus(true);
  expect(startScan).toHaveBeenCalledTimes(2);
});

it('stops the scan in the background during the grace period', async () => {
  setFocus(false);
  await setAppState('background');
  expect(stopScan).toHaveBeenCalledTimes(1);
});

it('starts no scan on return to the foreground without focus', async () => {
  setFocus(false);
  await setAppState('background');
  await setAppState('active');
  expect(startScan).toHaveBeenCalledTimes(1);
});

import { useIsFocused } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { callFunction } from '@/api/callFunction';

import { useCallable } from './useCallable';
import { SCROLLED_STALE_TIME_MS, usePagedQuery } from './usePagedQuery';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('@/api/callFunction', () => ({ callFunction: jest.fn() }));
jest.mock('./useIsConnected', () => ({ useIsConnected: () => true }));
jest.mock('./useServices', () => ({ useServices: () => ({ firebase: {} }) }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function runAndSettle(runAction) {
  await act(async () => runAction());
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Loads `pageCount` pages and then leaves the screen. `fetchPage` records only later calls. */
async function renderBlurredList(pageCount: number) {
  const queryClient = new QueryClient();
  const fetchPage = jest.fn(async () => ({ nextCursor: {} }));
  jest.mocked(useIsFocused).mockReturnValue(false);
  const { result, rerender } = renderHook(
    () => ({ list: usePagedQuery(['rows'], fetchPage), callable: useCallable('saveProgramme') }),
    { wrapper: (props) => <QueryClientProvider client={queryClient} {...props} /> },
  );

  function setFocused(isFocused: boolean) {
    jest.mocked(useIsFocused).mockReturnValue(isFocused);
    return runAndSettle(rerender);
  }

  await setFocused(true);
  for (let index = 1; index < pageCount; index += 1) {
    await runAndSettle(result.current.list.loadNextPage);
  }
  await setFocused(false);
  fetchPage.mockClear();
  return { fetchPage, setFocused, runCallable: () => runAndSettle(result.current.callable.mutate) };
}

describe('when the screen regains focus', () => {
  it('reads a single page again', async () => {
    const { fetchPage, setFocused } = await renderBlurredList(1);

    await setFocused(true);

    expect(fetchPage).toHaveBeenCalledTimes(1);
  });

  it('does not read a scrolled list again', async () => {
    const { fetchPage, setFocused } = await renderBlurredList(3);

    await setFocused(true);

    expect(fetchPage).not.toHaveBeenCalled();
  });

  it('reads a scrolled list again after its stale time', async () => {
    const { fetchPage, setFocused } = await renderBlurredList(3);
    await act(() => jest.advanceTimersByTimeAsync(SCROLLED_STALE_TIME_MS));

    await setFocused(true);

    expect(fetchPage).toHaveBeenCalledTimes(3);
  });

  it('reads a scrolled list again after a callable succeeds', async () => {
    const { fetchPage, setFocused, runCallable } = await renderBlurredList(3);
    await runCallable();

    await setFocused(true);

    expect(fetchPage).toHaveBeenCalledTimes(3);
  });

  it('reads a scrolled list again after the response of a callable is lost', async () => {
    const { fetchPage, setFocused, runCallable } = await renderBlurredList(3);
    jest.mocked(callFunction).mockRejectedValueOnce(new Error('timeout'));
    await runCallable();

    await setFocused(true);

    expect(fetchPage).toHaveBeenCalledTimes(3);
  });
});

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { BackendError } from '@/api/BackendError';

import { useRecentSignInAction } from './useRecentSignInAction';

jest.mock('@/api/auth', () => ({ reauthenticateAccount: () => Promise.resolve() }));
jest.mock('@/hooks/useServices', () => ({ useServices: () => ({}) }));
jest.mock('@/hooks/useErrorToast', () => ({ useErrorToast: () => jest.fn() }));
jest.useFakeTimers();

/** TanStack Query delivers state changes on a timer. */
async function runAndFlush(callback: () => unknown) {
  await act(async () => {
    callback();
    await jest.advanceTimersByTimeAsync(1);
  });
}

async function renderRefusedAction() {
  const sendRequest = jest.fn().mockResolvedValue(null);
  sendRequest.mockRejectedValueOnce(new BackendError('recentSignInRequired', 'auth_time expired'));
  const queryClient = new QueryClient();
  const { result } = renderHook(() => useRecentSignInAction(sendRequest), {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });
  await runAndFlush(result.current.runAction);
  return { sendRequest, passwordPrompt: result.current.passwordPrompt };
}

describe('useRecentSignInAction', () => {
  it('retries once after reauthentication', async () => {
    const { sendRequest, passwordPrompt } = await renderRefusedAction();

    await runAndFlush(() => passwordPrompt.onSubmit({ password: 'secret' }));

    expect(sendRequest).toHaveBeenCalledTimes(2);
  });

  it('does not retry when the prompt is closed during reauthentication', async () => {
    const { sendRequest, passwordPrompt } = await renderRefusedAction();

    await runAndFlush(() => {
      void passwordPrompt.onSubmit({ password: 'secret' });
      passwordPrompt.onClose();
    });

    expect(sendRequest).toHaveBeenCalledTimes(1);
  });
});

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { reauthenticateAccount } from '@/api/auth';
import { getFailureReason } from '@/api/BackendError';

import { useErrorToast } from '../useErrorToast';
import { useServices } from '../useServices';

export interface PasswordPrompt {
  isVisible: boolean;
  /** Rejects if the password is refused, in which case the prompt stays visible. */
  onSubmit: (values: { password: string }) => Promise<void>;
  onClose: () => void;
}

interface RecentSignInAction {
  runAction: () => void;
  isPending: boolean;
  /** The props of the `PasswordPromptSheet` that the caller renders. */
  passwordPrompt: PasswordPrompt;
}

/**
 * Runs `sendRequest`. If it is refused with `recentSignInRequired`, asks for the password,
 * reauthenticates and runs it again. Any other failure is shown as a toast.
 */
export function useRecentSignInAction(sendRequest: () => Promise<unknown>): RecentSignInAction {
  const { firebase } = useServices();
  const showErrorToast = useErrorToast();
  const [isPromptVisible, setIsPromptVisible] = useState(false);

  const action = useMutation({
    mutationFn: sendRequest,
    onError: (error) => {
      if (getFailureReason(error) === 'recentSignInRequired') setIsPromptVisible(true);
      else showErrorToast(error);
    },
  });
  const reauthentication = useMutation({
    mutationFn: (password: string) => reauthenticateAccount(firebase, password),
  });

  function retryAction(): void {
    setIsPromptVisible(false);
    action.mutate();
  }

  function cancelPrompt(): void {
    setIsPromptVisible(false);
    // Detaches the `onSuccess` of a request in flight, so a cancelled action is never retried.
    reauthentication.reset();
  }

  return {
    runAction: () => action.mutate(),
    isPending: action.isPending,
    passwordPrompt: {
      isVisible: isPromptVisible,
      onSubmit: ({ password }) =>
        reauthentication.mutateAsync(password, { onSuccess: retryAction }),
      onClose: cancelPrompt,
    },
  };
}

import type { CallableInput, CallableName } from '@varco/domain/callables';

import type { ConfirmationRequest } from '@/components/ConfirmDialog';
import { showToast } from '@/components/showToast';

import { useCallable } from './useCallable';
import { useConfirmedAction } from './useConfirmedAction';

interface CallableActionOptions<Name extends CallableName> {
  input: CallableInput<Name>;
  /** Asked before the call. Omit it for an action that needs no confirmation. */
  confirmation?: ConfirmationRequest;
  successTitle: string;
}

export interface CallableAction {
  runAction: () => void;
  isPending: boolean;
}

/** Binds a callable to a button: asks for confirmation, calls it and shows the result as a toast. */
export function useCallableAction<Name extends CallableName>(
  name: Name,
  { input, confirmation, successTitle }: CallableActionOptions<Name>,
): CallableAction {
  const { mutateAsync, isPending } = useCallable(name);

  async function sendRequest(): Promise<void> {
    await mutateAsync(input);
    showToast({ tone: 'success', title: successTitle });
  }

  return { runAction: useConfirmedAction(sendRequest, confirmation), isPending };
}

import { type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { type ConfirmationRequest, ConfirmDialog } from './ConfirmDialog';
import { DialogContext, type RequestConfirmation } from './useConfirmDialog';

interface DialogProviderProps {
  /** Hides the dialog, if one is open. */
  isSuspended?: boolean;
  children: ReactNode;
}

/** Shows one dialog at a time. A request that is replaced or unmounted resolves to false. */
export function DialogProvider({ isSuspended, children }: DialogProviderProps): ReactElement {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  const resolveRequest = useRef<(isConfirmed: boolean) => void>(undefined);

  const requestConfirmation = useCallback<RequestConfirmation>((nextRequest) => {
    resolveRequest.current?.(false);
    Keyboard.dismiss();
    setRequest(nextRequest);
    return new Promise((resolve) => {
      resolveRequest.current = resolve;
    });
  }, []);

  useEffect(() => () => resolveRequest.current?.(false), []);

  function handleAnswer(isConfirmed: boolean): void {
    setRequest(null);
    resolveRequest.current?.(isConfirmed);
  }

  return (
    <DialogContext value={requestConfirmation}>
      {children}
      {request && !isSuspended && <ConfirmDialog {...request} onAnswer={handleAnswer} />}
    </DialogContext>
  );
}

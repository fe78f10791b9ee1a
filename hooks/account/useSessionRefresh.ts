import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccountActions } from '@/hooks/useAccountActions';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useIsForeground } from '@/hooks/useIsForeground';

interface SessionRefresh {
  /** Never rejects: a failure sets `errorMessage`. */
  requestRefresh: () => Promise<void>;
  errorMessage: string | null;
}

/** Reads the member and device from the server on mount, on foreground and on reconnection. */
export function useSessionRefresh(): SessionRefresh {
  const { refreshSession } = useAccountActions();
  const getErrorMessage = useErrorMessage();
  const isForeground = useIsForeground();
  const isConnected = useIsConnected();
  const { mutate, mutateAsync, error } = useMutation({ mutationFn: refreshSession });

  useEffect(() => {
    if (isForeground && isConnected) mutate();
  }, [isForeground, isConnected, mutate]);

  return {
    requestRefresh: () => mutateAsync().catch(() => undefined),
    errorMessage: error && getErrorMessage(error),
  };
}

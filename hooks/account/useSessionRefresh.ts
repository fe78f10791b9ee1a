import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { reconnectFirestore } from '@/api/firebaseClients';

import { useAccountActions } from '../useAccountActions';
import { useErrorMessage } from '../useErrorMessage';
import { useIsConnected } from '../useIsConnected';
import { useIsForeground } from '../useIsForeground';
import { useServices } from '../useServices';

interface SessionRefresh {
  /** Never rejects: a failure sets `errorMessage`. */
  requestRefresh: () => Promise<void>;
  errorMessage: string | null;
}

/** Reads the member and device from the server on mount, on foreground and on reconnection. */
export function useSessionRefresh(): SessionRefresh {
  const { firebase } = useServices();
  const { refreshSession } = useAccountActions();
  const getErrorMessage = useErrorMessage();
  const isForeground = useIsForeground();
  const isConnected = useIsConnected();
  const { mutate, mutateAsync, error } = useMutation({ mutationFn: refreshSession });

  useEffect(() => {
    if (isForeground && isConnected) mutate();
  }, [isForeground, isConnected, mutate]);

  async function requestRefresh(): Promise<void> {
    if (error !== null) void reconnectFirestore(firebase);
    await mutateAsync().catch(() => undefined);
  }

  return { requestRefresh, errorMessage: error && getErrorMessage(error) };
}

import { hashKey, skipToken, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { BackendError } from '@/api/BackendError';
import { reconnectFirestore } from '@/api/firebaseClients';
import type { Observable } from '@/api/observables';
import { PERSISTED_QUERY_OPTIONS } from '@/sync/queryPersistence';

import { useIsConnected } from './useIsConnected';
import { useServices } from './useServices';

export interface QueryState {
  /** Why the listener or the latest request failed, or null. */
  error: unknown;
  isLoading: boolean;
  retryQuery: () => void;
}

export interface LiveQuery<Data> extends QueryState {
  /** The last data that the server confirmed. It remains available after an error. */
  data: Data | undefined;
}

interface LiveQueryOptions {
  /** Keeps the data across restarts. The query needs a schema in `store/queryPersister.ts`. */
  isPersisted?: boolean;
}

export const OFFLINE_ERROR = new BackendError('networkUnavailable', 'isConnected is false');

/** Feeds `observable` into the query cache. `queryKey` must name every argument of `observable`. */
export function useLiveQuery<Data>(
  queryKey: QueryKey,
  observable: Observable<Data>,
  { isPersisted = false }: LiveQueryOptions = {},
): LiveQuery<Data> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const isConnected = useIsConnected();
  const { data } = useQuery<Data>({
    queryKey,
    queryFn: skipToken,
    ...(isPersisted && PERSISTED_QUERY_OPTIONS),
  });
  const [retryCount, setRetryCount] = useState(0);
  const [listenerError, setListenerError] = useState<unknown>(null);

  const startListener = useEffectEvent(() =>
    observable({
      onData: (nextData) => {
        queryClient.setQueryData(queryKey, nextData);
        setListenerError(null);
      },
      onError: setListenerError,
    }),
  );

  const queryHash = hashKey(queryKey);
  useEffect(() => {
    const stopListener = startListener();
    return () => {
      stopListener();
      setListenerError(null);
    };
  }, [queryHash, retryCount]);

  function retryQuery(): void {
    void reconnectFirestore(firebase);
    setRetryCount((count) => count + 1);
  }

  const error = isConnected ? listenerError : OFFLINE_ERROR;
  return { data, error, isLoading: data === undefined && error === null, retryQuery };
}

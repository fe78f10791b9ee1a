import { useQuery } from '@tanstack/react-query';
import { getReaderHealth, type ReaderHealth } from '@varco/domain/access/readerHealth';
import { SECOND_MS } from '@varco/domain/common/calendar';

import { callFunction } from '@/api/callFunction';

import { useIsConnected } from '../useIsConnected';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { OFFLINE_ERROR, type QueryState } from '../useLiveQuery';
import { useServices } from '../useServices';

export const READER_TOKENS_QUERY_KEY = ['readerTokens'];
const REFETCH_INTERVAL_MS = 15 * SECOND_MS;

interface ReaderHealthQuery extends QueryState {
  /** Returns undefined until the token statuses have loaded. */
  getHealth: (readerId: string) => ReaderHealth | undefined;
}

/** Polls while its screen is visible, because the rules allow no listener on the tokens. */
export function useReaderHealth(): ReaderHealthQuery {
  const { firebase } = useServices();
  const isConnected = useIsConnected();
  const isScreenVisible = useIsScreenVisible();
  const { data, dataUpdatedAt, isLoading, error, refetch } = useQuery({
    queryKey: READER_TOKENS_QUERY_KEY,
    queryFn: () => callFunction(firebase, 'listReaderTokens', {}),
    enabled: isConnected && isScreenVisible,
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  return {
    // Age is measured at the response, so a reader does not turn stale while this phone is offline.
    getHealth: (readerId) => data && getReaderHealth(readerId, data, dataUpdatedAt),
    isLoading,
    error: isConnected ? error : OFFLINE_ERROR,
    retryQuery: () => void refetch(),
  };
}

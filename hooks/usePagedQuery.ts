import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@varco/domain/common/calendar';

import type { PageCursor } from '@/api/documents';
import { reconnectFirestore } from '@/api/firebaseClients';

import { useIsConnected } from './useIsConnected';
import { OFFLINE_ERROR } from './useLiveQuery';
import { useServices } from './useServices';

export const PAGED_QUERY_KEY = ['paged'];

/** A refetch reads every loaded page, so a scrolled list is kept this long, or until a callable runs. */
export const SCROLLED_STALE_TIME_MS = 5 * MINUTE_MS;

export interface PagedQueryState {
  /** True until the current key has a result. Meanwhile the data is that of the previous key. */
  isLoading: boolean;
  hasNextPage: boolean;
  error: unknown;
  loadNextPage: () => Promise<void>;
  retryQuery: () => Promise<void>;
}

interface PagedQuery<Page> extends PagedQueryState {
  pages: Page[];
}

/** Reads a Firestore query one page at a time. `queryKey` must name every argument of `fetchPage`. */
export function usePagedQuery<Page extends { nextCursor: PageCursor }>(
  queryKey: QueryKey,
  fetchPage: (cursor: PageCursor, signal: AbortSignal) => Promise<Page>,
): PagedQuery<Page> {
  const { firebase } = useServices();
  const isConnected = useIsConnected();
  const isFocused = useIsFocused();

  const query = useInfiniteQuery({
    queryKey: [...PAGED_QUERY_KEY, ...queryKey],
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: null as PageCursor,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    placeholderData: keepPreviousData,
    staleTime: ({ state }) => ((state.data?.pages.length ?? 0) > 1 ? SCROLLED_STALE_TIME_MS : 0),
    // Enabling a stale query refetches it, so the list is current after going back or reconnecting.
    enabled: isFocused && isConnected,
  });

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isError) return;
    // A list reports its end only once, so wait for a running refetch instead of dropping the call.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  async function retryQuery(): Promise<void> {
    await reconnectFirestore(firebase);
    await (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
  }

  const requestError = query.isFetching ? null : query.error;
  const error = isConnected ? requestError : OFFLINE_ERROR;
  const hasResult = query.data !== undefined && !query.isPlaceholderData;
  const isLoading = !hasResult && error === null;
  const pages = hasResult || isLoading ? query.data?.pages : undefined;

  return {
    pages: pages ?? [],
    isLoading,
    hasNextPage: query.hasNextPage,
    error,
    loadNextPage,
    retryQuery,
  };
}

import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { Member, MemberStatus } from '@varco/domain/accounts/member';
import { parseSearchTerms } from '@varco/domain/accounts/memberSearch';

import { reconnectFirestore } from '@/api/firebaseClients';
import { type MemberCursor, searchMembers } from '@/api/members';

import { useDebouncedValue } from '../useDebouncedValue';
import { useIsConnected } from '../useIsConnected';
import { OFFLINE_ERROR } from '../useLiveQuery';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

const DEBOUNCE_DELAY_MS = 250;

export interface MemberSearch {
  members: Member[];
  /** Changes whenever the terms or the status do. */
  criteriaKey: string;
  hasTerms: boolean;
  /** True until the current criteria have a result. Meanwhile `members` is the previous result. */
  isLoading: boolean;
  hasNextPage: boolean;
  error: unknown;
  loadNextPage: () => Promise<void>;
  retryQuery: () => Promise<void>;
}

/** Searches the centre's members by name or card number. A null `status` includes all statuses. */
export function useMemberSearch(searchText: string, status: MemberStatus | null): MemberSearch {
  const { firebase } = useServices();
  const centreId = useSession().centre.id;
  const isConnected = useIsConnected();
  const isFocused = useIsFocused();
  const terms = parseSearchTerms(useDebouncedValue(searchText, DEBOUNCE_DELAY_MS));
  const criteria = { centreId, terms, status };

  const search = useInfiniteQuery({
    queryKey: ['memberSearch', criteria],
    queryFn: ({ pageParam, signal }) => searchMembers(firebase, criteria, pageParam, signal),
    initialPageParam: null as MemberCursor,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    placeholderData: keepPreviousData,
    // Enabling a query refetches it, so the list is current after going back or reconnecting.
    enabled: isFocused && isConnected,
  });

  async function loadNextPage(): Promise<void> {
    if (!search.hasNextPage || search.isError) return;
    // A list reports its end only once, so wait for a running refetch instead of dropping the call.
    if (search.isRefetching) await search.refetch({ cancelRefetch: false });
    await search.fetchNextPage({ cancelRefetch: false });
  }

  async function retryQuery(): Promise<void> {
    await reconnectFirestore(firebase);
    await (search.isFetchNextPageError ? search.fetchNextPage() : search.refetch());
  }

  const requestError = search.isFetching ? null : search.error;
  const error = isConnected ? requestError : OFFLINE_ERROR;
  const hasResult = search.data !== undefined && !search.isPlaceholderData;
  const isLoading = !hasResult && error === null;
  const pages = hasResult || isLoading ? search.data?.pages : undefined;

  return {
    members: pages?.flatMap((page) => page.members) ?? [],
    criteriaKey: JSON.stringify(criteria),
    hasTerms: terms.length > 0,
    isLoading,
    hasNextPage: search.hasNextPage,
    error,
    loadNextPage,
    retryQuery,
  };
}

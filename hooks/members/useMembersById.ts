import { useQuery } from '@tanstack/react-query';
import type { Member } from '@varco/domain/accounts/member';
import { useState } from 'react';

import { createMemberLoader } from '@/api/memberLoader';

import { useIsConnected } from '../useIsConnected';
import type { QueryState } from '../useLiveQuery';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

interface MembersQuery extends QueryState {
  /** The members loaded so far, with null for a deleted member. */
  data: Map<string, Member | null> | undefined;
}

/** Reads each of `memberIds` once while the component is mounted. */
export function useMembersById(memberIds: string[]): MembersQuery {
  const { firebase } = useServices();
  const centreId = useSession().centre.id;
  const isConnected = useIsConnected();
  const [loadMembers] = useState(() => createMemberLoader(firebase, centreId));
  const { data, error, isLoading, refetch } = useQuery({
    queryKey: ['membersById', memberIds],
    queryFn: () => loadMembers(memberIds),
    enabled: isConnected,
  });

  // Unlike `keepPreviousData`, this also keeps the loaded members when reading a new one fails.
  const [latestData, setLatestData] = useState(data);
  if (data && data !== latestData) setLatestData(data);

  return { data: latestData, error, isLoading, retryQuery: () => void refetch() };
}

import type { Presence } from '@varco/domain/access/presence';
import type { Member } from '@varco/domain/accounts/member';
import { addDays, getDayStart } from '@varco/domain/common/calendar';
import { useState } from 'react';

import { observeCentrePresences } from '@/api/presences';

import { combineQueryStates } from '../combineQueryStates';
import { useMembersById } from '../members/useMembersById';
import { useLiveQuery, type QueryState } from '../useLiveQuery';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
import { useToday } from '../useToday';

export interface PresenceRow {
  presence: Presence;
  /** Null for a deleted member. */
  member: Member | null;
}

interface TodayPresences extends QueryState {
  /** Newest first. A presence is listed once its member has loaded. */
  rows: PresenceRow[];
  /** True once the server has confirmed that there are no presences. */
  isEmpty: boolean;
  loadNextPage: () => void;
}

/** One listener covers every loaded page, so a presence that a phone uploads late appears in order. */
export function useTodayPresences(initialCount: number): TodayPresences {
  const { firebase } = useServices();
  const { id: centreId, timezone } = useSession().centre;
  const today = useToday();
  const [maxCount, setMaxCount] = useState(initialCount);

  const startAt = getDayStart(today, timezone);
  const endAt = getDayStart(addDays(today, 1), timezone);
  const filter = { centreId, startAt, endAt, maxCount };
  const presencesQuery = useLiveQuery(
    ['centrePresences', filter],
    observeCentrePresences(firebase, filter),
  );
  const { data } = presencesQuery;

  // The day's loaded pages stay on screen while the listener restarts with a higher limit.
  const [latestResult, setLatestResult] = useState({ startAt, data });
  if (data && data !== latestResult.data) setLatestResult({ startAt, data });
  const presences = latestResult.startAt === startAt ? (latestResult.data ?? []) : [];

  const membersQuery = useMembersById([...new Set(presences.map(({ memberId }) => memberId))]);
  const rows = presences.flatMap((presence) => {
    const member = membersQuery.data?.get(presence.memberId);
    return member === undefined ? [] : [{ presence, member }];
  });

  function loadNextPage(): void {
    // A restarted listener reads its documents again. Doubling keeps the total linear in the rows.
    if (data?.length === maxCount) setMaxCount(maxCount * 2);
  }

  const { error, retryQuery } = combineQueryStates([presencesQuery, membersQuery]);
  const isLoading = error === null && rows.length !== data?.length;
  return { rows, isEmpty: data?.length === 0, isLoading, error, loadNextPage, retryQuery };
}

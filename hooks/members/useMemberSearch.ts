import type { Member, MemberStatus } from '@varco/domain/accounts/member';
import { parseSearchTerms } from '@varco/domain/accounts/memberSearch';

import { searchMembers } from '@/api/members';

import { useDebouncedValue } from '../useDebouncedValue';
import { type PagedQueryState, usePagedQuery } from '../usePagedQuery';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

const DEBOUNCE_DELAY_MS = 250;

export interface MemberSearch extends PagedQueryState {
  members: Member[];
  /** Changes whenever the terms or the status do. */
  criteriaKey: string;
  hasTerms: boolean;
}

/** Searches the centre's members by name or card number. A null `status` includes all statuses. */
export function useMemberSearch(searchText: string, status: MemberStatus | null): MemberSearch {
  const { firebase } = useServices();
  const centreId = useSession().centre.id;
  const terms = parseSearchTerms(useDebouncedValue(searchText, DEBOUNCE_DELAY_MS));
  const criteria = { centreId, terms, status };
  const { pages, ...state } = usePagedQuery(['memberSearch', criteria], (cursor, signal) =>
    searchMembers(firebase, criteria, cursor, signal),
  );

  return {
    ...state,
    members: pages.flatMap((page) => page.members),
    criteriaKey: JSON.stringify(criteria),
    hasTerms: terms.length > 0,
  };
}

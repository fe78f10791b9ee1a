import type { Member } from '@varco/domain/accounts/member';
import { matchesTerms, parseSearchTerms } from '@varco/domain/accounts/memberSearch';

import { observePendingMembers } from '@/api/members';

import { type LiveQuery, useLiveQuery } from '../useLiveQuery';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

interface Registrations extends Omit<LiveQuery<Member[]>, 'data'> {
  /** Counts every pending member, whatever the search text. Undefined until the first result. */
  pendingCount: number | undefined;
  matchingMembers: Member[];
}

/** Observes the centre's pending members and filters them by name or registration code. */
export function useRegistrations(searchText: string): Registrations {
  const { firebase } = useServices();
  const centreId = useSession().centre.id;
  const { data: members, ...queryState } = useLiveQuery(
    ['pendingMembers', centreId],
    observePendingMembers(firebase, centreId),
  );

  const terms = parseSearchTerms(searchText);
  const matchingMembers = (members ?? []).filter(({ name, registrationCode }) =>
    matchesTerms(terms, name, registrationCode),
  );
  return { ...queryState, pendingCount: members?.length, matchingMembers };
}

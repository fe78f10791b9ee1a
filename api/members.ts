import { memberSchema, type Member, type MemberStatus } from '@varco/domain/accounts/member';
import { matchesTerms, selectLookupPrefixes } from '@varco/domain/accounts/memberSearch';
import {
  collection,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';

import { awaitResponse } from './awaitResponse';
import { parseDocuments, type PageCursor } from './documents';
import type { FirebaseClients } from './firebaseClients';
import { observeDocuments, type Observable } from './observables';

export const MEMBER_PAGE_SIZE = 25;

interface MemberSearchCriteria {
  centreId: string;
  /** The result of `parseSearchTerms`. An empty array matches every member. */
  terms: string[];
  status: MemberStatus | null;
}

interface MemberPage {
  members: Member[];
  /** Null after the last page. */
  nextCursor: PageCursor;
}

function buildSearchQuery(
  { firestore }: FirebaseClients,
  { centreId, terms, status }: MemberSearchCriteria,
  cursor: PageCursor,
): Query {
  const constraints: QueryConstraint[] = [where('centreId', '==', centreId), orderBy('sortName')];
  if (terms.length > 0) {
    constraints.push(where('searchPrefixes', 'array-contains-any', selectLookupPrefixes(terms)));
  }
  if (status) constraints.push(where('status', '==', status));
  if (cursor) constraints.push(startAfter(cursor));
  return query(collection(firestore, 'members'), ...constraints, limit(MEMBER_PAGE_SIZE));
}

/**
 * Returns the next matches after `cursor`, in name order. Firestore filters on one term only, so
 * pages in which no member matches all terms are skipped: an empty result has no `nextCursor`.
 */
export async function searchMembers(
  firebase: FirebaseClients,
  criteria: MemberSearchCriteria,
  cursor: PageCursor,
  signal?: AbortSignal,
): Promise<MemberPage> {
  const pageQuery = buildSearchQuery(firebase, criteria, cursor);
  const snapshot = await awaitResponse(getDocsFromServer(pageQuery));
  const nextCursor = snapshot.docs[MEMBER_PAGE_SIZE - 1] ?? null;
  const members = parseDocuments(snapshot, memberSchema).filter(({ name, cardNumber }) =>
    matchesTerms(criteria.terms, name, cardNumber),
  );
  if (members.length === 0 && nextCursor && !signal?.aborted) {
    return searchMembers(firebase, criteria, nextCursor, signal);
  }
  return { members, nextCursor };
}

/** Newest first, because the member who has just registered is the one at the front desk. */
export function observePendingMembers(
  { firestore }: FirebaseClients,
  centreId: string,
): Observable<Member[]> {
  const pendingMembersQuery = query(
    collection(firestore, 'members'),
    where('centreId', '==', centreId),
    where('status', '==', 'pending'),
    orderBy('createdAt', 'desc'),
  );
  return observeDocuments(pendingMembersQuery, memberSchema);
}

import type { Member } from '@varco/domain/accounts/member';
import { programmeSchema, type Programme } from '@varco/domain/training/programme';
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
import { fetchDocuments, parseDocuments, type PageCursor } from './documents';
import type { FirebaseClients } from './firebaseClients';
import { createMemberLoader } from './memberLoader';
import { mapData } from './observableOperators';
import { observeDocuments, type Observable } from './observables';

export const PROGRAMME_PAGE_SIZE = 20;

interface ProgrammeCriteria {
  centreId: string;
  isActive: boolean;
}

export interface ProgrammeRow {
  programme: Programme;
  member: Member;
}

interface ProgrammePage {
  rows: ProgrammeRow[];
  /** Null after the last page. */
  nextCursor: PageCursor;
}

function buildProgrammeQuery(
  { firestore }: FirebaseClients,
  { centreId, isActive }: ProgrammeCriteria,
): Query {
  return query(
    collection(firestore, 'programmes'),
    where('centreId', '==', centreId),
    where('active', '==', isActive),
  );
}

function buildActiveProgrammeQuery(
  firebase: FirebaseClients,
  centreId: string,
  memberId: string,
): Query {
  return query(
    buildProgrammeQuery(firebase, { centreId, isActive: true }),
    where('memberId', '==', memberId),
  );
}

/** Emits null while the member has no active programme. */
export function observeActiveProgramme(
  firebase: FirebaseClients,
  centreId: string,
  memberId: string,
): Observable<Programme | null> {
  const activeQuery = buildActiveProgrammeQuery(firebase, centreId, memberId);
  return mapData(
    observeDocuments(activeQuery, programmeSchema),
    ([programme]) => programme ?? null,
  );
}

export async function fetchActiveProgramme(
  firebase: FirebaseClients,
  centreId: string,
  memberId: string,
): Promise<Programme | null> {
  const activeQuery = buildActiveProgrammeQuery(firebase, centreId, memberId);
  const [programme] = await fetchDocuments(activeQuery, programmeSchema);
  return programme ?? null;
}

/** Returns the programmes after `cursor`, last updated first, without those of deleted members. */
export async function fetchProgrammePage(
  firebase: FirebaseClients,
  criteria: ProgrammeCriteria,
  cursor: PageCursor,
): Promise<ProgrammePage> {
  const constraints: QueryConstraint[] = [orderBy('updatedAt', 'desc'), limit(PROGRAMME_PAGE_SIZE)];
  if (cursor) constraints.push(startAfter(cursor));
  const pageQuery = query(buildProgrammeQuery(firebase, criteria), ...constraints);
  const snapshot = await awaitResponse(getDocsFromServer(pageQuery));
  const programmes = parseDocuments(snapshot, programmeSchema);

  const loadMembers = createMemberLoader(firebase, criteria.centreId);
  const membersById = await loadMembers([...new Set(programmes.map(({ memberId }) => memberId))]);
  const rows = programmes.flatMap((programme) => {
    const member = membersById.get(programme.memberId);
    return member ? [{ programme, member }] : [];
  });
  return { rows, nextCursor: snapshot.docs[PROGRAMME_PAGE_SIZE - 1] ?? null };
}

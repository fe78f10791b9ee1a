import { presenceSchema, type Presence } from '@varco/domain/access/presence';
import type { RecordPage, SyncCursor } from '@varco/domain/common/syncCursor';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import type { FirebaseClients } from './firebaseClients';
import { observeDocuments, type Observable } from './observables';
import { fetchRecordPage } from './recordPages';

const COLLECTION_NAME = 'presences';
const RECENT_PRESENCE_LIMIT = 10;

export function fetchPresencePage(
  firebase: FirebaseClients,
  memberId: string,
  cursor: SyncCursor | null,
): Promise<RecordPage<Presence>> {
  return fetchRecordPage(firebase, {
    collectionName: COLLECTION_NAME,
    schema: presenceSchema,
    memberId,
    cursor,
  });
}

/** For staff: a member's latest presences, denials included, newest first. */
export function observeRecentPresences(
  { firestore }: FirebaseClients,
  centreId: string,
  memberId: string,
): Observable<Presence[]> {
  const recentQuery = query(
    collection(firestore, COLLECTION_NAME),
    where('centreId', '==', centreId),
    where('memberId', '==', memberId),
    orderBy('at', 'desc'),
    limit(RECENT_PRESENCE_LIMIT),
  );
  return observeDocuments(recentQuery, presenceSchema);
}

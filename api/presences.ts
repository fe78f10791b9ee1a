import { presenceSchema, type Presence } from '@varco/domain/access/presence';
import type { EpochMs } from '@varco/domain/common/fields';
import type { RecordPage, SyncCursor } from '@varco/domain/common/syncCursor';
import { collection, limit, orderBy, query, Timestamp, where } from 'firebase/firestore';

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

interface CentrePresenceFilter {
  centreId: string;
  startAt: EpochMs;
  /** Exclusive. */
  endAt: EpochMs;
  maxCount: number;
}

/** For staff: the centre's latest presences of an interval, denials included, newest first. */
export function observeCentrePresences(
  { firestore }: FirebaseClients,
  { centreId, startAt, endAt, maxCount }: CentrePresenceFilter,
): Observable<Presence[]> {
  const centreQuery = query(
    collection(firestore, COLLECTION_NAME),
    where('centreId', '==', centreId),
    where('at', '>=', Timestamp.fromMillis(startAt)),
    where('at', '<', Timestamp.fromMillis(endAt)),
    orderBy('at', 'desc'),
    limit(maxCount),
  );
  return observeDocuments(centreQuery, presenceSchema);
}

import {
  getOverlapCursor,
  syncCursorSchema,
  type RecordPage,
  type SyncCursor,
} from '@varco/domain/common/syncCursor';
import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import type { z } from 'zod';

import { fetchTokenIssueTime } from './auth';
import { awaitResponse } from './awaitResponse';
import { parseDocuments } from './documents';
import type { FirebaseClients } from './firebaseClients';

export const RECORD_PAGE_SIZE = 200;

interface RecordPageRequest<Data> {
  collectionName: 'presences' | 'diaryEntries' | 'measurements';
  schema: z.ZodType<Data>;
  memberId: string;
  cursor: SyncCursor | null;
}

function createStartConstraints(cursor: SyncCursor | null): QueryConstraint[] {
  if (!cursor) return [];
  const syncedAt = new Timestamp(cursor.syncedAt.seconds, cursor.syncedAt.nanoseconds);
  return [cursor.id === null ? startAfter(syncedAt) : startAfter(syncedAt, cursor.id)];
}

/** Reads the next page of a member's documents that the server wrote after `cursor`. */
export async function fetchRecordPage<Data>(
  firebase: FirebaseClients,
  { collectionName, schema, memberId, cursor }: RecordPageRequest<Data>,
): Promise<RecordPage<Data>> {
  const serverTime = await awaitResponse(fetchTokenIssueTime(firebase));
  const pageQuery = query(
    collection(firebase.firestore, collectionName),
    where('memberId', '==', memberId),
    orderBy('syncedAt'),
    orderBy(documentId()),
    ...createStartConstraints(cursor),
    limit(RECORD_PAGE_SIZE),
  );
  const snapshot = await awaitResponse(getDocsFromServer(pageQuery));

  const lastDocument = snapshot.docs.at(-1);
  const lastPosition = lastDocument
    ? syncCursorSchema.parse({ ...lastDocument.data(), id: lastDocument.id })
    : cursor;
  const records = parseDocuments(snapshot, schema);
  return lastPosition && snapshot.size === RECORD_PAGE_SIZE
    ? { records, cursor: lastPosition, hasMore: true }
    : { records, cursor: getOverlapCursor(lastPosition, serverTime), hasMore: false };
}

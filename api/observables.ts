import {
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { z } from 'zod';

import { BackendError } from './BackendError';
import { parseDocument, parseDocuments } from './documents';
import { SERVER_SNAPSHOT_TIMEOUT_MS } from './snapshotTimeout';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

interface Observer<Data> {
  onData: (data: Data) => void;
  onError: (error: unknown) => void;
}

/**
 * Starts a listener when called, and returns the function that stops it. It emits only data that the
 * server has confirmed. After a `networkUnavailable` error it resumes when the connection does.
 */
export type Observable<Data> = (observer: Observer<Data>) => () => void;

function observeServerSnapshots<Snapshot extends DocumentSnapshot | QuerySnapshot, Data>(
  startListener: Observable<Snapshot>,
  parseSnapshot: (snapshot: Snapshot) => Data,
): Observable<Data> {
  return ({ onData, onError }) => {
    function startTimer(): ReturnType<typeof setTimeout> {
      const message = `no server snapshot within ${SERVER_SNAPSHOT_TIMEOUT_MS} ms`;
      return setTimeout(
        () => onError(new BackendError('networkUnavailable', message)),
        SERVER_SNAPSHOT_TIMEOUT_MS,
      );
    }

    let timer = startTimer();
    const stopListener = startListener({
      onData: (snapshot) => {
        clearTimeout(timer);
        if (snapshot.metadata.fromCache) {
          timer = startTimer();
          return;
        }
        try {
          onData(parseSnapshot(snapshot));
        } catch (error) {
          onError(error);
        }
      },
      onError: (error) => {
        clearTimeout(timer);
        onError(error);
      },
    });

    return () => {
      clearTimeout(timer);
      stopListener();
    };
  };
}

export function observeDocument<Data>(
  reference: DocumentReference,
  schema: z.ZodType<Data>,
): Observable<Data | null> {
  return observeServerSnapshots<DocumentSnapshot, Data | null>(
    ({ onData, onError }) => onSnapshot(reference, LISTEN_OPTIONS, onData, onError),
    (snapshot) => parseDocument(snapshot, schema),
  );
}

export function observeDocuments<Data>(query: Query, schema: z.ZodType<Data>): Observable<Data[]> {
  return observeServerSnapshots<QuerySnapshot, Data[]>(
    ({ onData, onError }) => onSnapshot(query, LISTEN_OPTIONS, onData, onError),
    (snapshot) => parseDocuments(snapshot, schema),
  );
}

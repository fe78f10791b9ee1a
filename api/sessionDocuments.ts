import { deviceSchema, type Device } from '@varco/domain/access/device';
import { readerSchema, type Reader } from '@varco/domain/access/reader';
import { centreSchema, type Centre } from '@varco/domain/accounts/centre';
import { memberSchema, type Member } from '@varco/domain/accounts/member';
import { userSchema, type User } from '@varco/domain/accounts/user';
import { collection, doc, query, where, type Query } from 'firebase/firestore';
import type { z } from 'zod';

import { getFailureReason } from './BackendError';
import { fetchDocument, fetchDocuments } from './documents';
import type { FirebaseClients } from './firebaseClients';
import { observeDocument, observeDocuments, type Observable } from './observables';

interface SessionDocuments {
  users: User;
  centres: Centre;
  members: Member;
  devices: Device;
}
type CollectionName = keyof SessionDocuments;

const SCHEMAS: { [Name in CollectionName]: z.ZodType<SessionDocuments[Name]> } = {
  users: userSchema,
  centres: centreSchema,
  members: memberSchema,
  devices: deviceSchema,
};

export function fetchSessionDocument<Name extends CollectionName>(
  { firestore }: FirebaseClients,
  collectionName: Name,
  documentId: string,
): Promise<SessionDocuments[Name] | null> {
  return fetchDocument(doc(firestore, collectionName, documentId), SCHEMAS[collectionName]);
}

/** Works signed out too: the rules let anyone read a missing user document, and deny an existing one. */
export async function isUserDeleted(firebase: FirebaseClients, userId: string): Promise<boolean> {
  try {
    return (await fetchSessionDocument(firebase, 'users', userId)) === null;
  } catch (error) {
    if (getFailureReason(error) === 'permissionDenied') return false;
    throw error;
  }
}

export function observeSessionDocument<Name extends CollectionName>(
  { firestore }: FirebaseClients,
  collectionName: Name,
  documentId: string,
): Observable<SessionDocuments[Name] | null> {
  return observeDocument(doc(firestore, collectionName, documentId), SCHEMAS[collectionName]);
}

function buildReadersQuery({ firestore }: FirebaseClients, centreId: string): Query {
  return query(collection(firestore, 'readers'), where('centreId', '==', centreId));
}

export function fetchReaders(firebase: FirebaseClients, centreId: string): Promise<Reader[]> {
  return fetchDocuments(buildReadersQuery(firebase, centreId), readerSchema);
}

export function observeReaders(firebase: FirebaseClients, centreId: string): Observable<Reader[]> {
  return observeDocuments(buildReadersQuery(firebase, centreId), readerSchema);
}

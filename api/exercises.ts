import { exerciseSchema, type Exercise } from '@varco/domain/training/exercise';
import { collection, query, where, type Query } from 'firebase/firestore';

import { fetchDocuments } from './documents';
import type { FirebaseClients } from './firebaseClients';
import { observeDocuments, type Observable } from './observables';

/** Matches the centre's whole library, archived exercises included, in no particular order. */
function buildLibraryQuery({ firestore }: FirebaseClients, centreId: string): Query {
  return query(collection(firestore, 'exercises'), where('centreId', '==', centreId));
}

export function observeExercises(
  firebase: FirebaseClients,
  centreId: string,
): Observable<Exercise[]> {
  return observeDocuments(buildLibraryQuery(firebase, centreId), exerciseSchema);
}

export function fetchExercises(firebase: FirebaseClients, centreId: string): Promise<Exercise[]> {
  return fetchDocuments(buildLibraryQuery(firebase, centreId), exerciseSchema);
}

import { exerciseSchema, type Exercise } from '@varco/domain/training/exercise';
import { collection, query, where } from 'firebase/firestore';

import type { FirebaseClients } from './firebaseClients';
import { observeDocuments, type Observable } from './observables';

/** Observes the centre's whole library, archived exercises included, in no particular order. */
export function observeExercises(
  { firestore }: FirebaseClients,
  centreId: string,
): Observable<Exercise[]> {
  const libraryQuery = query(collection(firestore, 'exercises'), where('centreId', '==', centreId));
  return observeDocuments(libraryQuery, exerciseSchema);
}

import { lessonSchema, type Lesson, type TimeInterval } from '@varco/domain/lessons/lesson';
import { collection, doc, orderBy, query, Timestamp, where } from 'firebase/firestore';

import type { FirebaseClients } from './firebaseClients';
import { observeDocument, observeDocuments, type Observable } from './observables';

/** Observes the lessons that start within `week`, cancelled ones included, earliest first. */
export function observeWeekLessons(
  { firestore }: FirebaseClients,
  centreId: string,
  week: TimeInterval,
): Observable<Lesson[]> {
  const weekQuery = query(
    collection(firestore, 'lessons'),
    where('centreId', '==', centreId),
    where('startAt', '>=', Timestamp.fromMillis(week.startAt)),
    where('startAt', '<', Timestamp.fromMillis(week.endAt)),
    orderBy('startAt'),
  );
  return observeDocuments(weekQuery, lessonSchema);
}

export function observeLesson(
  { firestore }: FirebaseClients,
  lessonId: string,
): Observable<Lesson | null> {
  return observeDocument(doc(firestore, 'lessons', lessonId), lessonSchema);
}

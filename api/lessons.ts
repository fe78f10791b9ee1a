import { lessonSchema, type Lesson, type TimeInterval } from '@varco/domain/lessons/lesson';
import { collection, doc, orderBy, query, Timestamp, where, type Query } from 'firebase/firestore';

import type { FirebaseClients } from './firebaseClients';
import { observeDocument, observeDocuments, type Observable } from './observables';

/** Matches the lessons that start within `range`, cancelled ones included, earliest first. */
export function buildLessonRangeQuery(
  { firestore }: FirebaseClients,
  centreId: string,
  range: TimeInterval,
): Query {
  return query(
    collection(firestore, 'lessons'),
    where('centreId', '==', centreId),
    where('startAt', '>=', Timestamp.fromMillis(range.startAt)),
    where('startAt', '<', Timestamp.fromMillis(range.endAt)),
    orderBy('startAt'),
  );
}

export function observeWeekLessons(
  firebase: FirebaseClients,
  centreId: string,
  week: TimeInterval,
): Observable<Lesson[]> {
  return observeDocuments(buildLessonRangeQuery(firebase, centreId, week), lessonSchema);
}

export function observeLesson(
  { firestore }: FirebaseClients,
  lessonId: string,
): Observable<Lesson | null> {
  return observeDocument(doc(firestore, 'lessons', lessonId), lessonSchema);
}

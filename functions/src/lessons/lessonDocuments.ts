import type { Lesson } from '@varco/domain/lessons/lesson';
import { Timestamp } from 'firebase-admin/firestore';

import { getAccessibleData, getCollection } from '../common/collections';
import type { ServerTransactionContext, TransactionContext } from '../common/runTransaction';

/** Locks the lesson. Refuses with `notFound` unless it belongs to the caller's centre. */
export async function readLesson(
  { firestore, transaction, caller }: TransactionContext,
  lessonId: string,
): Promise<Lesson> {
  const reference = getCollection(firestore, 'lessons').doc(lessonId);
  const lesson = getAccessibleData(await transaction.get(reference), caller);
  return { ...lesson, id: lessonId, startAt: lesson.startAt.toMillis() };
}

export function writeLesson(
  { firestore, transaction }: ServerTransactionContext,
  { id, startAt, ...fields }: Lesson,
): void {
  transaction.set(getCollection(firestore, 'lessons').doc(id), {
    ...fields,
    startAt: Timestamp.fromMillis(startAt),
  });
}

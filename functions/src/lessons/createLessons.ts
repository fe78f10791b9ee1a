import type { CallableInput, CallableOutput } from '@varco/domain/callables';
import type { Lesson } from '@varco/domain/lessons/lesson';
import { listWeeklyStarts } from '@varco/domain/lessons/weeklyRepeat';

import { readCentre } from '../centres/readCentre';
import { getCollection } from '../common/collections';
import type { CallableContext } from '../common/context';
import { hashText } from '../common/crypto';
import { runTransaction } from '../common/runTransaction';
import { writeLesson } from './lessonDocuments';

const LESSON_ID_LENGTH = 24;

/** Includes `centreId`, so that the same `requestId` at another centre addresses other documents. */
function deriveLessonId(centreId: string, requestId: string, weekIndex: number): string {
  return hashText(`${centreId}/${requestId}/${weekIndex}`).slice(0, LESSON_ID_LENGTH);
}

export async function handleCreateLessons(
  callableContext: CallableContext,
  { requestId, weekCount, ...fields }: CallableInput<'createLessons'>,
): Promise<CallableOutput<'createLessons'>> {
  const centre = await readCentre(callableContext, callableContext.caller.centreId);
  const startTimes = listWeeklyStarts(Date.parse(fields.startAt), weekCount, centre.timezone);
  const lessons = startTimes.map((startAt, weekIndex): Lesson => ({
    ...fields,
    id: deriveLessonId(centre.id, requestId, weekIndex),
    centreId: centre.id,
    startAt,
    bookedCount: 0,
    state: 'scheduled',
  }));

  return runTransaction(callableContext, async (context) => {
    const references = lessons.map(({ id }) => getCollection(context.firestore, 'lessons').doc(id));
    const snapshots = await context.transaction.getAll(...references);
    const existingIds = snapshots.filter(({ exists }) => exists).map(({ id }) => id);
    // A repeat must not overwrite the bookings and edits made since the first call.
    if (existingIds.length > 0) return { lessonIds: existingIds };

    for (const lesson of lessons) writeLesson(context, lesson);
    return { lessonIds: lessons.map(({ id }) => id) };
  });
}

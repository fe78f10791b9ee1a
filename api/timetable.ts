import type { CallableInput } from '@varco/domain/callables';
import { lessonSchema, type Lesson, type TimeInterval } from '@varco/domain/lessons/lesson';
import type { LessonDraft } from '@varco/domain/lessons/lessonForm';

import { callFunction } from './callFunction';
import { fetchDocuments } from './documents';
import type { FirebaseClients } from './firebaseClients';
import { buildLessonRangeQuery } from './lessons';

/** Returns the lessons that start in any of `ranges`, and reads none between the ranges. */
export async function fetchLessonsInRanges(
  firebase: FirebaseClients,
  centreId: string,
  ranges: readonly TimeInterval[],
): Promise<Lesson[]> {
  const queries = ranges.map((range) => buildLessonRangeQuery(firebase, centreId, range));
  const results = await Promise.all(
    queries.map((rangeQuery) => fetchDocuments(rangeQuery, lessonSchema)),
  );
  return results.flat();
}

function serializeDraft(draft: LessonDraft): Omit<CallableInput<'updateLesson'>, 'lessonId'> {
  const { title, durationMin, room, instructor, capacity } = draft;
  const startAt = new Date(draft.startAt).toISOString();
  return { title, startAt, durationMin, room, instructor, capacity };
}

/** Returns the ids, in week order, of the lessons that the first call with `requestId` created. */
export async function createLessons(
  firebase: FirebaseClients,
  requestId: string,
  draft: LessonDraft,
): Promise<string[]> {
  const input = { ...serializeDraft(draft), requestId, weekCount: draft.weekCount };
  const { lessonIds } = await callFunction(firebase, 'createLessons', input);
  return lessonIds;
}

export async function updateLesson(
  firebase: FirebaseClients,
  lessonId: string,
  draft: LessonDraft,
): Promise<void> {
  await callFunction(firebase, 'updateLesson', { ...serializeDraft(draft), lessonId });
}

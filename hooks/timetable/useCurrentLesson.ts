import type { Lesson } from '@varco/domain/lessons/lesson';

import { observeLesson } from '@/api/lessons';

import { useLiveQuery } from '../useLiveQuery';
import { useServices } from '../useServices';

/** Returns the latest known version of `lesson`, whose `bookedCount` can change during an edit. */
export function useCurrentLesson(lesson: Lesson): Lesson {
  const { firebase } = useServices();
  return useLiveQuery(['lesson', lesson.id], observeLesson(firebase, lesson.id)).data ?? lesson;
}

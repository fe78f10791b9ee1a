import type { LessonDraft } from '@varco/domain/lessons/lessonForm';
import { listWeeklyStarts } from '@varco/domain/lessons/weeklyRepeat';
import { useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { createLessons, updateLesson } from '@/api/timetable';
import { generateUuid } from '@/services/random';

import { useServices } from '../useServices';
import { useSession } from '../useSession';

/**
 * Returns a function that creates the lessons of a draft and resolves to their count. Every attempt
 * uses one `requestId`, so a retry after a lost response creates nothing twice. The count then is
 * that of the attempt that reached the server, and can differ from `draft.weekCount`.
 */
export function useLessonCreation(): (draft: LessonDraft) => Promise<number> {
  const { firebase } = useServices();
  const { timezone } = useSession().centre;
  const [requestId] = useState(generateUuid);
  const sentDrafts = useRef<LessonDraft[]>([]);

  async function overwriteLessons(lessonIds: string[], draft: LessonDraft): Promise<void> {
    const startTimes = listWeeklyStarts(draft.startAt, lessonIds.length, timezone);
    await Promise.all(
      lessonIds.map((lessonId, weekIndex) =>
        updateLesson(firebase, lessonId, {
          ...draft,
          startAt: startTimes[weekIndex] ?? draft.startAt,
        }),
      ),
    );
  }

  return async (draft) => {
    const hasChanged = sentDrafts.current.some((sentDraft) => !shallow(sentDraft, draft));
    sentDrafts.current.push(draft);
    const lessonIds = await createLessons(firebase, requestId, draft);
    // The server ignores the fields of a repeated request, so changed input is sent as an edit.
    if (hasChanged) await overwriteLessons(lessonIds, draft);
    return lessonIds.length;
  };
}

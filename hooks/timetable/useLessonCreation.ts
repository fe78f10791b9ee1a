import type { Lesson } from '@varco/domain/lessons/lesson';
import { isDraftOccurrence, type LessonDraft } from '@varco/domain/lessons/lessonForm';
import { listWeeklyStarts } from '@varco/domain/lessons/weeklyRepeat';
import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { createLessons, updateLesson } from '@/api/timetable';
import { generateUuid } from '@/services/random';

import { useServices } from '../useServices';
import { useSession } from '../useSession';

interface LessonCreation {
  /**
   * Resolves to the number of lessons. After a lost response it is that of the attempt that reached
   * the server, and can differ from `draft.weekCount`.
   */
  sendDraft: (draft: LessonDraft) => Promise<number>;
  /** Recognises a lesson by its fields, because its id is lost together with the response. */
  isFromEarlierAttempt: (lesson: Lesson) => boolean;
}

/** Every attempt uses one `requestId`, so a retry after a lost response creates nothing twice. */
export function useLessonCreation(): LessonCreation {
  const { firebase } = useServices();
  const { timezone } = useSession().centre;
  const [requestId] = useState(generateUuid);
  const [sentDrafts, setSentDrafts] = useState<LessonDraft[]>([]);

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

  async function sendDraft(draft: LessonDraft): Promise<number> {
    const hasChanged = sentDrafts.some((sentDraft) => !shallow(sentDraft, draft));
    setSentDrafts([...sentDrafts, draft]);
    const lessonIds = await createLessons(firebase, requestId, draft);
    // The server ignores the fields of a repeated request, so changed input is sent as an edit.
    if (hasChanged) await overwriteLessons(lessonIds, draft);
    return lessonIds.length;
  }

  function isFromEarlierAttempt(lesson: Lesson): boolean {
    return sentDrafts.some((draft) => isDraftOccurrence(lesson, draft, timezone));
  }

  return { sendDraft, isFromEarlierAttempt };
}

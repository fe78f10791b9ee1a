import type { Lesson } from '@varco/domain/lessons/lesson';
import type { LessonDraft } from '@varco/domain/lessons/lessonForm';
import { useTranslation } from 'react-i18next';

import { useConfirmDialog } from '@/components/useConfirmDialog';

type ConfirmSave = (draft: LessonDraft, roomWarning: string | null) => Promise<boolean>;

/** Returns a function that asks once before a save that affects members or shares a room. */
export function useSaveConfirmation(editedLesson: Lesson | undefined): ConfirmSave {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmDialog();

  return async (draft, roomWarning) => {
    if (editedLesson && editedLesson.bookedCount > 0) {
      const isMoved = draft.startAt !== editedLesson.startAt;
      const consequence = t(isMoved ? 'timetable.confirm.moved' : 'timetable.confirm.changed');
      return requestConfirmation({
        title: t('timetable.confirm.affected', { count: editedLesson.bookedCount }),
        message: roomWarning ? `${consequence}\n\n${roomWarning}` : consequence,
        confirmLabel: t('common.saveChanges'),
      });
    }
    if (roomWarning === null) return true;
    return requestConfirmation({
      title: t('timetable.confirm.roomInUse'),
      message: roomWarning,
      confirmLabel: t('timetable.confirm.saveAnyway'),
    });
  };
}

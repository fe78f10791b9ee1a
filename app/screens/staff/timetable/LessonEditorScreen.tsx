import type { Lesson } from '@varco/domain/lessons/lesson';
import {
  getDuplicateLessonValues,
  getLessonValues,
  getNewLessonValues,
} from '@varco/domain/lessons/lessonForm';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { useCurrentLesson } from '@/hooks/timetable/useCurrentLesson';
import { useSession } from '@/hooks/useSession';

import { LessonEditor } from './LessonEditor';

interface ExistingLessonEditorProps {
  lesson: Lesson;
}

function ExistingLessonEditor({ lesson }: ExistingLessonEditorProps): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useSession().centre;
  const currentLesson = useCurrentLesson(lesson);

  return (
    <LessonEditor
      title={t('timetable.editor.editTitle')}
      initialValues={getLessonValues(lesson, timezone)}
      editedLesson={currentLesson}
    />
  );
}

export function LessonEditorScreen({
  route: { params },
}: ScreenProps<'LessonEditor'>): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useSession().centre;
  const [openedAt] = useState(Date.now);

  if (params.mode === 'edit') return <ExistingLessonEditor lesson={params.lesson} />;
  const initialValues =
    params.mode === 'create'
      ? getNewLessonValues(params.date, openedAt, timezone)
      : getDuplicateLessonValues(params.lesson, openedAt, timezone);
  return (
    <LessonEditor title={t(`timetable.editor.${params.mode}Title`)} initialValues={initialValues} />
  );
}

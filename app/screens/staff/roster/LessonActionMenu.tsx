import type { Lesson } from '@varco/domain/lessons/lesson';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/ActionMenu';
import { useLessonActions } from '@/hooks/roster/useLessonActions';

interface LessonActionMenuProps {
  lesson: Lesson;
  hasAttendance: boolean;
}

export function LessonActionMenu({ lesson, hasAttendance }: LessonActionMenuProps): ReactElement {
  const { t } = useTranslation();
  const menu = useLessonActions(lesson, hasAttendance);

  return <ActionMenu label={t('roster.lessonActions')} title={lesson.title} {...menu} />;
}

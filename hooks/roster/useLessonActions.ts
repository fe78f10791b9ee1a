import { useNavigation } from '@react-navigation/native';
import type { Lesson } from '@varco/domain/lessons/lesson';
import { useTranslation } from 'react-i18next';

import type { MenuAction, MenuActions } from '@/components/ActionMenu';

import { useCallableAction } from '../useCallableAction';

export function useLessonActions(lesson: Lesson, hasAttendance: boolean): MenuActions {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const consequences = [
    t('roster.cancellation.affectedMembers', { count: lesson.bookedCount }),
    hasAttendance && t('roster.cancellation.attendanceLoss'),
    t('roster.cancellation.irreversible'),
  ];
  const cancellation = useCallableAction('cancelTimetableLesson', {
    input: { lessonId: lesson.id },
    confirmation: {
      title: t('roster.cancellation.title', { title: lesson.title }),
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: t('roster.cancellation.action'),
      cancelLabel: t('roster.cancellation.decline'),
      isDestructive: true,
    },
    successTitle: t('roster.cancellation.success'),
  });

  const editAction: MenuAction = {
    label: t('roster.edit'),
    icon: 'pencil-outline',
    onSelect: () => navigation.navigate('LessonEditor', { mode: 'edit', lesson }),
  };
  const duplicateAction: MenuAction = {
    label: t('roster.duplicate'),
    icon: 'content-copy',
    onSelect: () => navigation.navigate('LessonEditor', { mode: 'duplicate', lesson }),
  };
  const cancelAction: MenuAction = {
    label: t('roster.cancellation.action'),
    icon: 'calendar-remove-outline',
    tone: 'danger',
    onSelect: cancellation.runAction,
  };

  return {
    actions:
      lesson.state === 'cancelled'
        ? [duplicateAction]
        : [editAction, duplicateAction, cancelAction],
    isPending: cancellation.isPending,
  };
}

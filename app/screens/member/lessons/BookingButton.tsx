import type { Lesson } from '@varco/domain/lessons/lesson';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import type { BookingAction } from '@/hooks/lessons/useBookingAction';
import { useFormatter } from '@/hooks/useFormatter';

const VARIANTS_BY_TYPE = { book: 'primary', cancel: 'secondary' } as const;

interface BookingButtonProps {
  lesson: Lesson;
  action: BookingAction;
}

export function BookingButton({ lesson, action }: BookingButtonProps): ReactElement {
  const { t } = useTranslation();
  const time = useFormatter().formatTime(lesson.startAt);
  const { type, isBlocked, isPending, runAction } = action;

  return (
    <ActionButton
      size="compact"
      variant={isBlocked ? 'muted' : VARIANTS_BY_TYPE[type]}
      label={t(`lessons.${type}.label`)}
      accessibilityLabel={t(`lessons.${type}.accessibilityLabel`, { title: lesson.title, time })}
      isLoading={isPending}
      onPress={runAction}
    />
  );
}

import type { Lesson } from '@varco/domain/lessons/lesson';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { showToast } from '@/components/showToast';

interface StaffBookingButtonProps {
  lesson: Pick<Lesson, 'bookedCount' | 'capacity'>;
  /** Not called for a full lesson: the button then explains the refusal. */
  onPress: () => void;
}

export function StaffBookingButton({ lesson, onPress }: StaffBookingButtonProps): ReactElement {
  const { t } = useTranslation();
  const isFull = lesson.bookedCount >= lesson.capacity;

  function showRefusal(): void {
    showToast({
      tone: 'warning',
      title: t('errors.lessonFull'),
      message: t('roster.booking.fullHint'),
    });
  }

  return (
    <ActionButton
      icon="account-plus-outline"
      label={t('roster.booking.action')}
      variant={isFull ? 'muted' : 'primary'}
      onPress={isFull ? showRefusal : onPress}
    />
  );
}

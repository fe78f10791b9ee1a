import type { Lesson } from '@varco/domain/lessons/lesson';
import type { LessonStatus } from '@varco/domain/lessons/lessonStatus';
import type { RefusalReason } from '@varco/domain/refusalReason';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/showToast';

import { useCallableAction, type CallableAction } from '../useCallableAction';
import { useFormatter } from '../useFormatter';
import { useLessonHint } from './useLessonHint';

export interface BookingAction extends CallableAction {
  type: 'book' | 'cancel';
  /** A blocked action shows its reason and sends no request. */
  isBlocked: boolean;
}

/** Returns what the lesson's button does, or null for a `status` that has no button. */
export function useBookingAction(lesson: Lesson, status: LessonStatus): BookingAction | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const hint = useLessonHint(status);
  const { id: lessonId, title, startAt } = lesson;

  const isFinalBooking = status.kind === 'bookable' && !status.isCancellable;
  const finalBookingConfirmation = {
    title: t('lessons.book.dialogTitle', { title }),
    message: t('lessons.book.dialogMessage'),
    confirmLabel: t('lessons.book.label'),
    cancelLabel: t('lessons.book.decline'),
  };

  const bookAction = useCallableAction('bookLesson', {
    input: { lessonId },
    successTitle: t('lessons.book.success', { title }),
    confirmation: isFinalBooking ? finalBookingConfirmation : undefined,
  });
  const cancelAction = useCallableAction('cancelLesson', {
    input: { lessonId },
    successTitle: t('lessons.cancel.success'),
    confirmation: {
      title: t('lessons.cancel.dialogTitle'),
      message: t('lessons.cancel.dialogMessage', { title, dateTime: formatDateTime(startAt) }),
      confirmLabel: t('lessons.cancel.confirm'),
      cancelLabel: t('lessons.cancel.keep'),
      isDestructive: true,
    },
  });

  function createBlockedAction(
    type: BookingAction['type'],
    reason: RefusalReason,
    message: string | undefined,
  ): BookingAction {
    return {
      type,
      isBlocked: true,
      isPending: false,
      runAction: () => showToast({ tone: 'warning', title: t(`errors.${reason}`), message }),
    };
  }

  switch (status.kind) {
    case 'bookable':
      return { type: 'book', isBlocked: false, ...bookAction };
    case 'booked':
      return { type: 'cancel', isBlocked: false, ...cancelAction };
    case 'lessonFull':
      return createBlockedAction('book', status.kind, t('lessons.refusal.lessonFull'));
    case 'bookingNotOpen':
    case 'bookingOverlap':
    case 'memberNotActive':
      return createBlockedAction('book', status.kind, hint);
    case 'cancelWindowClosed':
      return createBlockedAction(
        'cancel',
        status.kind,
        t('lessons.refusal.cancelWindowClosed', { count: status.cancelHours }),
      );
    default:
      return null;
  }
}

import type { LessonStatus } from '@varco/domain/lessons/lessonStatus';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../useFormatter';

/** Returns the line that details `status`, if it has one. */
export function useLessonHint(status: LessonStatus): string | undefined {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormatter();

  switch (status.kind) {
    case 'booked':
      return t('lessons.hint.cancelDeadline', { dateTime: formatDateTime(status.cancelDeadline) });
    case 'bookingNotOpen':
      return t('lessons.hint.bookingNotOpen', { dateTime: formatDateTime(status.opensAt) });
    case 'bookingOverlap':
      return status.overlappingBookings
        .map(({ title, startAt }) =>
          t('lessons.hint.bookingOverlap', { title, time: formatTime(startAt) }),
        )
        .join('\n');
    case 'cancelWindowClosed':
    case 'memberNotActive':
      return t(`lessons.hint.${status.kind}`);
    case 'lessonStarted':
      return status.isBooked ? t('lessons.hasBooking') : undefined;
    default:
      return undefined;
  }
}

import type { Booking } from '@varco/domain/lessons/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '@/components/NoticeBanner';
import { useLessonNotices } from '@/hooks/lessons/useLessonNotices';
import { useFormatter } from '@/hooks/useFormatter';

interface LessonNoticesProps {
  bookings: Booking[];
}

export function LessonNotices({ bookings }: LessonNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { notices, dismissNotice } = useLessonNotices(bookings);

  return (
    <>
      {notices.map(({ id, kind, title, startAt, previousStartAt }) => (
        <NoticeBanner
          key={id}
          tone="warning"
          icon={kind === 'cancelled' ? 'calendar-remove' : 'calendar-clock'}
          message={t(`lessons.notice.${kind}`, {
            title,
            dateTime: formatDateTime(startAt),
            previousDateTime: formatDateTime(previousStartAt),
          })}
          emphasis={title}
          onDismiss={() => dismissNotice(id)}
        />
      ))}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';

interface LessonsEmptyViewProps {
  isWeekEmpty: boolean;
  isBookingList: boolean;
  onShowAll: () => void;
}

export function LessonsEmptyView({
  isWeekEmpty,
  isBookingList,
  onShowAll,
}: LessonsEmptyViewProps): ReactElement {
  const { t } = useTranslation();

  if (isBookingList && !isWeekEmpty) {
    return (
      <EmptyView
        icon="calendar-check-outline"
        title={t('lessons.emptyBookings.title')}
        message={t('lessons.emptyBookings.message')}
        action={{ label: t('lessons.emptyBookings.action'), onPress: onShowAll }}
      />
    );
  }
  const messageGroup = isWeekEmpty ? 'emptyWeek' : 'emptyDay';
  return (
    <EmptyView
      icon="calendar-blank-outline"
      title={t(`lessons.${messageGroup}.title`)}
      message={t(`lessons.${messageGroup}.message`)}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { ListPlaceholder } from '@/components/ListPlaceholder';
import type { LessonRoster } from '@/hooks/roster/useLessonRoster';

type RosterEmptyViewProps = Pick<LessonRoster, 'lesson' | 'isEmpty' | 'error'>;

/** Renders nothing after a failed load, which must not look like a lesson without bookings. */
export function RosterEmptyView({
  lesson,
  isEmpty,
  error,
}: RosterEmptyViewProps): ReactElement | null {
  const { t } = useTranslation();

  if (lesson === null) {
    return (
      <EmptyView
        icon="calendar-question"
        tone="neutral"
        title={t('roster.notFoundTitle')}
        message={t('roster.notFoundMessage')}
      />
    );
  }
  if (lesson?.state === 'cancelled') {
    return (
      <EmptyView
        icon="calendar-remove-outline"
        tone="danger"
        title={t('roster.cancelledTitle')}
        message={t('roster.cancelledMessage')}
      />
    );
  }
  if (lesson && isEmpty) {
    return (
      <EmptyView
        icon="account-group-outline"
        title={t('roster.emptyTitle')}
        message={t('roster.emptyMessage')}
      />
    );
  }
  return error === null ? <ListPlaceholder rowCount={5} leadingShape="circle" /> : null;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '@/components/NoticeBanner';
import { RetryBanner } from '@/components/RetryBanner';
import type { RoomCheck } from '@/hooks/timetable/useRoomCheck';

export function RoomCheckBanner({
  warning,
  hasFailed,
  refreshWarning,
}: RoomCheck): ReactElement | null {
  const { t } = useTranslation();

  if (warning !== null) return <NoticeBanner tone="warning" message={warning} />;
  if (!hasFailed) return null;
  return (
    <RetryBanner message={t('timetable.roomCheck.failed')} onRetry={() => void refreshWarning()} />
  );
}

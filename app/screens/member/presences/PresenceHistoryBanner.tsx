import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '@/components/NoticeBanner';
import { RetryBanner } from '@/components/RetryBanner';
import { useIsConnected } from '@/hooks/useIsConnected';

interface PresenceHistoryBannerProps {
  hasFullHistory: boolean;
  onRetry: () => void;
}

/** Explains a failed download. Being offline with the history on the phone is not an error. */
export function PresenceHistoryBanner({
  hasFullHistory,
  onRetry,
}: PresenceHistoryBannerProps): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();

  if (!hasFullHistory) return <RetryBanner message={t('visits.loadError')} onRetry={onRetry} />;
  if (isConnected) return <RetryBanner message={t('visits.refreshError')} onRetry={onRetry} />;
  return <NoticeBanner tone="info" icon="cloud-off-outline" message={t('visits.offline')} />;
}

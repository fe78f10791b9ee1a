import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '@/components/NoticeBanner';
import { RetryBanner } from '@/components/RetryBanner';
import { useIsConnected } from '@/hooks/useIsConnected';

interface StoredDataBannerProps {
  /** The translation group that has the keys `loadError`, `refreshError` and `offline`. */
  keyPrefix: 'visits' | 'progress' | 'diary' | 'training.banner';
  hasStoredData: boolean;
  onRetry: () => void;
}

/** Explains a failed download. Being offline with the data on the phone is not an error. */
export function StoredDataBanner({
  keyPrefix,
  hasStoredData,
  onRetry,
}: StoredDataBannerProps): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();

  if (hasStoredData && !isConnected) {
    return (
      <NoticeBanner tone="info" icon="cloud-off-outline" message={t(`${keyPrefix}.offline`)} />
    );
  }
  const errorKey = hasStoredData ? 'refreshError' : 'loadError';
  return <RetryBanner message={t(`${keyPrefix}.${errorKey}`)} onRetry={onRetry} />;
}

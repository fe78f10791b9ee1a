import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBanner, type NoticeBannerProps } from './NoticeBanner';

interface RetryBannerProps extends Pick<NoticeBannerProps, 'message' | 'icon' | 'style'> {
  onRetry: () => void;
}

export function RetryBanner({ onRetry, ...bannerProps }: RetryBannerProps): ReactElement {
  const { t } = useTranslation();

  return (
    <NoticeBanner
      tone="danger"
      action={{ label: t('common.retry'), onPress: onRetry }}
      {...bannerProps}
    />
  );
}

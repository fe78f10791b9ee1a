import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useErrorMessage } from '@/hooks/useErrorMessage';

interface LoadFailureViewProps {
  error: unknown;
  onRetry: () => void;
}

/** Fills a screen whose first load failed. Above loaded content, use `QueryErrorBanner`. */
export function LoadFailureView({ error, onRetry }: LoadFailureViewProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const message = getErrorMessage(error);
  useAnnouncement(message);

  return (
    <EmptyView
      icon="cloud-off-outline"
      tone="danger"
      title={t('common.loadFailure')}
      message={message}
      action={{ label: t('common.retry'), icon: 'refresh', variant: 'secondary', onPress: onRetry }}
    />
  );
}

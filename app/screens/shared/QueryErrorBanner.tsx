import type { ReactElement } from 'react';

import { RetryBanner } from '@/components/RetryBanner';
import { useErrorMessage } from '@/hooks/useErrorMessage';

interface QueryErrorBannerProps {
  /** Nothing is rendered while this is null. */
  error: unknown;
  onRetry: () => void;
}

export function QueryErrorBanner({ error, onRetry }: QueryErrorBannerProps): ReactElement | null {
  const getErrorMessage = useErrorMessage();

  if (error === null) return null;
  return <RetryBanner message={getErrorMessage(error)} onRetry={onRetry} />;
}

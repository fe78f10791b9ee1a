import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureReason } from '@/api/BackendError';

/** Returns a function that explains any thrown value in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => t(`errors.${getFailureReason(error)}`), [t]);
}

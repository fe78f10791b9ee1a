import { useCallback } from 'react';

import { showToast } from '@/components/showToast';

import { useErrorMessage } from './useErrorMessage';

/** Returns a function that shows the reason of a failed action as a toast. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (error) => showToast({ tone: 'danger', title: getErrorMessage(error) }),
    [getErrorMessage],
  );
}

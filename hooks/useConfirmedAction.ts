import type { ConfirmationRequest } from '@/components/ConfirmDialog';
import { useConfirmDialog } from '@/components/useConfirmDialog';

import { useErrorToast } from './useErrorToast';

/**
 * Returns a press handler that calls `runAction` once the user accepts `confirmation`, or at once
 * if that is undefined. A failure is shown as a toast.
 */
export function useConfirmedAction(
  runAction: () => Promise<void> | void,
  confirmation: ConfirmationRequest | undefined,
): () => void {
  const requestConfirmation = useConfirmDialog();
  const showErrorToast = useErrorToast();

  async function runIfConfirmed(): Promise<void> {
    if (!confirmation || (await requestConfirmation(confirmation))) await runAction();
  }

  return () => void runIfConfirmed().catch(showErrorToast);
}

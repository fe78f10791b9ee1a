import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmDialog } from './useConfirmDialog';

/** Returns a function that asks whether to discard unsaved edits and resolves to the answer. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmDialog();

  return useCallback(
    () =>
      requestConfirmation({
        title: t('common.discardDialog.title'),
        message: t('common.discardDialog.message'),
        confirmLabel: t('common.discardDialog.confirm'),
        cancelLabel: t('common.discardDialog.cancel'),
        isDestructive: true,
      }),
    [requestConfirmation, t],
  );
}

import { useTranslation } from 'react-i18next';

import { useConfirmDialog } from '@/components/useConfirmDialog';

import { useAccountActions } from '../useAccountActions';
import { useErrorToast } from '../useErrorToast';

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const { signOut, countPendingRecords } = useAccountActions();
  const requestConfirmation = useConfirmDialog();
  const showErrorToast = useErrorToast();

  async function signOutIfConfirmed(): Promise<void> {
    const pendingCount = await countPendingRecords();
    const isConfirmed = await requestConfirmation({
      title: t('account.signOut.title'),
      message:
        pendingCount > 0
          ? t('account.signOut.pendingMessage', { count: pendingCount })
          : t('account.signOut.message'),
      confirmLabel: t('common.signOut'),
    });
    if (isConfirmed) await signOut();
  }

  return () => void signOutIfConfirmed().catch(showErrorToast);
}

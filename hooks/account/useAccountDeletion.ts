import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/showToast';
import { useConfirmDialog } from '@/components/useConfirmDialog';

import { useAccountActions } from '../useAccountActions';
import { useRecentSignInAction, type PasswordPrompt } from './useRecentSignInAction';

/** How far the account's registration got, which decides what a deletion removes. */
export type AccountStage = 'unregistered' | 'applicant' | 'member';

interface AccountDeletion {
  requestDeletion: () => void;
  isDeleting: boolean;
  passwordPrompt: PasswordPrompt;
}

export function useAccountDeletion(stage: AccountStage): AccountDeletion {
  const { t } = useTranslation();
  const { deleteAccount } = useAccountActions();
  const requestConfirmation = useConfirmDialog();
  const { runAction, isRunning, passwordPrompt } = useRecentSignInAction(async () => {
    await deleteAccount();
    showToast({ tone: 'success', title: t('account.deletion.done') });
  });

  async function deleteIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('account.deletion.title'),
      message: t(`account.deletion.message.${stage}`),
      confirmLabel: t('account.deletion.action'),
      isDestructive: true,
    });
    if (isConfirmed) runAction();
  }

  return { requestDeletion: () => void deleteIfConfirmed(), isDeleting: isRunning, passwordPrompt };
}

import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/showToast';

import { useAccountActions } from '../useAccountActions';
import { useConfirmedAction } from '../useConfirmedAction';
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
  const { runAction, isPending, passwordPrompt } = useRecentSignInAction(async () => {
    await deleteAccount();
    showToast({ tone: 'success', title: t('account.deletion.done') });
  });
  const requestDeletion = useConfirmedAction(runAction, {
    title: t('account.deletion.title'),
    message: t(`account.deletion.message.${stage}`),
    confirmLabel: t('account.deletion.action'),
    isDestructive: true,
  });

  return { requestDeletion, isDeleting: isPending, passwordPrompt };
}

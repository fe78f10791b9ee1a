import { useMutation } from '@tanstack/react-query';
import { listReadersByIssuer } from '@varco/domain/access/readerHealth';
import type { User } from '@varco/domain/accounts/user';
import { useTranslation } from 'react-i18next';

import { sendPasswordReset } from '@/api/auth';
import { callFunction } from '@/api/callFunction';
import type { MenuActions } from '@/components/ActionMenu';
import { showToast } from '@/components/showToast';
import { useConfirmDialog } from '@/components/useConfirmDialog';

import { useErrorToast } from '../useErrorToast';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

export function useStaffAccountActions({ id: userId, email }: User): MenuActions {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { readers } = useSession();
  const requestConfirmation = useConfirmDialog();
  const showErrorToast = useErrorToast();

  async function resendEmail(): Promise<void> {
    await sendPasswordReset(firebase, email);
    const message = t('centre.staff.emailHint', { email });
    showToast({ tone: 'success', title: t('centre.staff.emailSent'), message });
  }

  async function fetchRemovalMessage(): Promise<string> {
    const tokenStatuses = await callFunction(firebase, 'listReaderTokens', {});
    const labels = listReadersByIssuer(readers, tokenStatuses, userId).map(({ label }) => label);
    const paragraphs: string[] = [t('centre.staffRemoval.message', { email })];
    if (labels.length > 0) {
      paragraphs.push(
        t('centre.staffRemoval.revokedTokens', { count: labels.length, labels: labels.join(', ') }),
      );
    }
    return paragraphs.join('\n\n');
  }

  async function confirmAndRemove(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('centre.staffRemoval.title'),
      message: await fetchRemovalMessage(),
      confirmLabel: t('centre.staffRemoval.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callFunction(firebase, 'deleteStaffAccount', { userId });
    showToast({ tone: 'success', title: t('centre.staffRemoval.done') });
  }

  const emailRequest = useMutation({ mutationFn: resendEmail, onError: showErrorToast });
  const removal = useMutation({ mutationFn: confirmAndRemove, onError: showErrorToast });

  return {
    actions: [
      {
        label: t('centre.staff.resend'),
        icon: 'email-sync-outline',
        onSelect: emailRequest.mutate,
      },
      {
        label: t('centre.staffRemoval.action'),
        icon: 'account-remove-outline',
        tone: 'danger',
        onSelect: removal.mutate,
      },
    ],
    isPending: emailRequest.isPending || removal.isPending,
  };
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { sendPasswordReset } from '@/api/auth';
import { showToast } from '@/components/showToast';
import { useConfirmDialog } from '@/components/useConfirmDialog';

import type { CallableAction } from '../useCallableAction';
import { useErrorToast } from '../useErrorToast';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

/** A password change revokes the account's refresh tokens, which signs a lost phone out. */
export function usePasswordResetOffer(): CallableAction {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { email } = useSession().user;
  const requestConfirmation = useConfirmDialog();
  const showErrorToast = useErrorToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => sendPasswordReset(firebase, email),
    onSuccess: () =>
      showToast({
        tone: 'success',
        title: t('devices.passwordReset.sentTitle'),
        message: t('devices.passwordReset.sentMessage', { email }),
      }),
    onError: (error) => showErrorToast(error),
  });

  async function sendLinkIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('devices.passwordReset.title'),
      message: t('devices.passwordReset.message', { email }),
      confirmLabel: t('devices.passwordReset.confirm'),
    });
    if (isConfirmed) mutate();
  }

  return { runAction: () => void sendLinkIfConfirmed(), isPending };
}

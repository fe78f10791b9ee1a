import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { sendPasswordReset } from '@/api/auth';
import { showToast } from '@/components/showToast';

import type { CallableAction } from '../useCallableAction';
import { useConfirmedAction } from '../useConfirmedAction';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

/** A password change revokes the account's refresh tokens, which signs a lost phone out. */
export function usePasswordResetOffer(): CallableAction {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { email } = useSession().user;
  const { mutateAsync: sendResetLink, isPending } = useMutation({
    mutationFn: () => sendPasswordReset(firebase, email),
    onSuccess: () =>
      showToast({
        tone: 'success',
        title: t('devices.passwordReset.sentTitle'),
        message: t('devices.passwordReset.sentMessage', { email }),
      }),
  });
  const runAction = useConfirmedAction(sendResetLink, {
    title: t('devices.passwordReset.title'),
    message: t('devices.passwordReset.message', { email }),
    confirmLabel: t('devices.passwordReset.confirm'),
  });

  return { runAction, isPending };
}

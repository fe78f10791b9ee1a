import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Reader } from '@varco/domain/access/reader';
import { useTranslation } from 'react-i18next';

import { callFunction } from '@/api/callFunction';
import { useConfirmDialog } from '@/components/useConfirmDialog';

import { useCallable } from '../useCallable';
import { useErrorToast } from '../useErrorToast';
import { useExitGuard } from '../useExitGuard';
import { useServices } from '../useServices';
import { READER_TOKENS_QUERY_KEY } from './useReaderHealth';

/** What an installer enters in a reader. */
export interface ReaderConfiguration {
  accessListUrl: string;
  token: string;
}

interface TokenRotation {
  /** Held only in memory. The server cannot return the token again. */
  configuration: ReaderConfiguration | undefined;
  isPending: boolean;
  issueToken: () => void;
  clearToken: () => void;
}

export function useTokenRotation(reader: Reader): TokenRotation {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmDialog();
  const showErrorToast = useErrorToast();
  const rotation = useCallable('rotateReaderToken');

  function confirmReplacement(): Promise<boolean> {
    return requestConfirmation({
      title: t('centre.token.replaceTitle'),
      message: t('centre.token.replaceMessage', { label: reader.label }),
      confirmLabel: t('centre.token.replace'),
      isDestructive: true,
    });
  }

  async function confirmAndRotate(): Promise<void> {
    // The cached statuses can lack a token that a colleague has just issued.
    const tokenStatuses = await callFunction(firebase, 'listReaderTokens', {});
    const hasToken = tokenStatuses.some(({ readerId }) => readerId === reader.id);
    if (!navigation.isFocused()) return;
    if (hasToken && !(await confirmReplacement())) return;
    await rotation.mutateAsync({ readerId: reader.id });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: confirmAndRotate,
    onError: showErrorToast,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: READER_TOKENS_QUERY_KEY }),
  });

  useExitGuard(rotation.isPending || rotation.isSuccess, () =>
    requestConfirmation({
      title: t('centre.token.leaveTitle'),
      message: t('centre.token.leaveMessage'),
      confirmLabel: t('centre.token.leave'),
    }),
  );

  const accessListUrl = `${firebase.functionsUrl}/getAccessList`;
  return {
    configuration: rotation.data && { accessListUrl, token: rotation.data.token },
    isPending,
    issueToken: mutate,
    clearToken: rotation.reset,
  };
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirmDialog } from '@/components/useConfirmDialog';

import { useStoredDraftUpdate } from './useStoredDraftUpdate';

/** Returns a function that asks, then removes the workout in progress and closes the screen. */
export function useWorkoutDiscard(): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmDialog();
  const updateStoredDraft = useStoredDraftUpdate();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('workout.discardDialog.title'),
      message: t('workout.discardDialog.message'),
      confirmLabel: t('workout.discardDialog.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    updateStoredDraft(() => null);
    navigation.goBack();
  };
}

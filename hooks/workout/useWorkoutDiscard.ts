import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirmedAction } from '../useConfirmedAction';
import { useStoredDraftUpdate } from './useStoredDraftUpdate';

/** Returns a function that asks, then removes the workout in progress and closes the screen. */
export function useWorkoutDiscard(): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateStoredDraft = useStoredDraftUpdate();

  function discardWorkout(): void {
    updateStoredDraft(() => null);
    navigation.goBack();
  }

  return useConfirmedAction(discardWorkout, {
    title: t('workout.discardDialog.title'),
    message: t('workout.discardDialog.message'),
    confirmLabel: t('workout.discardDialog.confirm'),
    isDestructive: true,
  });
}

import { exerciseSchema, type Exercise } from '@varco/domain/training/exercise';
import { useTranslation } from 'react-i18next';

import { useCallableAction, type CallableAction } from '../useCallableAction';

const exerciseInputSchema = exerciseSchema.omit({ centreId: true });

/** Archives `exercise` after a confirmation, or restores it if it is archived. */
export function useArchiveToggle(exercise: Exercise): CallableAction {
  const { t } = useTranslation();
  const { name, isArchived } = exercise;
  const archiveConfirmation = {
    title: t('exercises.archive.dialogTitle', { name }),
    message: t('exercises.archive.dialogMessage'),
    confirmLabel: t('exercises.archive.confirm'),
    isDestructive: true,
  };

  return useCallableAction('saveExercise', {
    input: { ...exerciseInputSchema.parse(exercise), isArchived: !isArchived },
    confirmation: isArchived ? undefined : archiveConfirmation,
    successTitle: t(isArchived ? 'exercises.restore.done' : 'exercises.archive.done'),
  });
}

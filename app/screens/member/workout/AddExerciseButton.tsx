import type { DiaryEntry } from '@varco/domain/training/diaryEntry';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ExercisePickerSheet } from '@/app/screens/shared/exercises/ExercisePickerSheet';
import { ActionButton } from '@/components/ActionButton';
import { useDraftAdditions } from '@/hooks/workout/useDraftAdditions';

interface AddExerciseButtonProps {
  earlierEntries: DiaryEntry[];
}

export function AddExerciseButton({ earlierEntries }: AddExerciseButtonProps): ReactElement {
  const { t } = useTranslation();
  const { checkSetLimit, appendExercise } = useDraftAdditions();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function handleOpen(): void {
    Keyboard.dismiss();
    if (checkSetLimit()) setIsPickerVisible(true);
  }

  return (
    <>
      <ActionButton
        variant="secondary"
        icon="plus"
        label={t('workout.addExercise')}
        onPress={handleOpen}
      />
      <ExercisePickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={(exercise) => appendExercise(exercise.id, earlierEntries)}
      />
    </>
  );
}

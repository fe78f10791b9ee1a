import { muscleGroupSchema } from '@varco/domain/training/exercise';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/SelectField';
import type { ExerciseForm } from '@/hooks/exercises/useExerciseEditor';

export function MuscleGroupField({ control }: Pick<ExerciseForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'muscleGroup' });

  return (
    <SelectField
      label={t('exercises.fields.muscleGroup')}
      placeholder={t('exercises.fields.muscleGroupPlaceholder')}
      icon="arm-flex-outline"
      options={muscleGroupSchema.options.map((value) => ({
        value,
        label: t(`exercises.muscleGroups.${value}`),
      }))}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

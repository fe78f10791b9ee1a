import type { Exercise } from '@varco/domain/training/exercise';
import { getStarterVideoName } from '@varco/domain/training/exerciseForm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseVideo } from '@/app/screens/shared/exercises/ExerciseVideo';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { FormTextField } from '@/components/FormTextField';
import type { ExerciseForm } from '@/hooks/exercises/useExerciseEditor';
import { useVideoPreview } from '@/hooks/exercises/useVideoPreview';

interface VideoUrlFieldProps {
  form: ExerciseForm;
  editedExercise?: Exercise;
}

export function VideoUrlField({ form, editedExercise }: VideoUrlFieldProps): ReactElement {
  const { t } = useTranslation();
  const { previewUrl, isVisible, showPreview, hidePreview } = useVideoPreview(form, editedExercise);
  const labelKey = getStarterVideoName(editedExercise) ? 'replacementVideoUrl' : 'videoUrl';

  return (
    <>
      <FormTextField
        control={form.control}
        name="videoUrl"
        label={t(`exercises.fields.${labelKey}`)}
        placeholder={t('exercises.fields.videoUrlExample')}
        icon="link-variant"
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={showPreview}
      />
      <AppText variant="caption" color="textMuted">
        {t(`exercises.fields.${labelKey}Hint`)}
      </AppText>
      <ActionButton
        variant="secondary"
        icon="play"
        label={t('exercises.fields.preview')}
        onPress={showPreview}
      />
      <BottomSheet
        title={t('exercises.editor.previewTitle')}
        isVisible={isVisible}
        onClose={hidePreview}
      >
        <ExerciseVideo videoUrl={previewUrl} />
        <ActionButton variant="secondary" label={t('common.close')} onPress={hidePreview} />
      </BottomSheet>
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { EditorScreen } from '@/app/screens/shared/EditorScreen';
import { FormTextField } from '@/components/FormTextField';
import { NoticeBanner } from '@/components/NoticeBanner';
import { useExerciseEditor } from '@/hooks/exercises/useExerciseEditor';
import { useExercises } from '@/hooks/exercises/useExercises';

import { ArchiveButton } from './ArchiveButton';
import { MuscleGroupField } from './MuscleGroupField';
import { VideoUrlField } from './VideoUrlField';

export function ExerciseEditorScreen({
  route: { params },
}: ScreenProps<'ExerciseEditor'>): ReactElement {
  const { t } = useTranslation();
  const { exercisesById } = useExercises();
  const exercise = params.exercise && (exercisesById.get(params.exercise.id) ?? params.exercise);
  const { form, submission } = useExerciseEditor(exercise);
  const title = t(exercise ? 'exercises.editor.editTitle' : 'exercises.editor.createTitle');
  const submitLabel = t(exercise ? 'common.saveChanges' : 'exercises.editor.create');

  return (
    <EditorScreen title={title} submitLabel={submitLabel} submission={submission}>
      {exercise?.isArchived && (
        <NoticeBanner
          tone="warning"
          icon="archive-outline"
          message={t('exercises.archive.notice')}
        />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label={t('exercises.fields.name')}
        placeholder={t('exercises.fields.nameExample')}
        autoComplete="off"
        returnKeyType="done"
      />
      <MuscleGroupField control={form.control} />
      <FormTextField
        control={form.control}
        name="cues"
        label={t('exercises.fields.cues')}
        placeholder={t('exercises.fields.cuesPlaceholder')}
        multiline
        minLineCount={7}
      />
      <VideoUrlField form={form} editedExercise={exercise} />
      {exercise && <ArchiveButton exercise={exercise} />}
    </EditorScreen>
  );
}

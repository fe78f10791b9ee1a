import { useIsMutating } from '@tanstack/react-query';
import type { Exercise } from '@varco/domain/training/exercise';
import {
  createExerciseFormSchema,
  getExerciseFormValues,
  type ExerciseContent,
  type ExerciseFormValues,
} from '@varco/domain/training/exerciseForm';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/showToast';
import { generateUuid } from '@/services/random';

import { useCallable } from '../useCallable';
import { useEditorExit } from '../useEditorExit';
import { useFormSubmission, type SubmittableForm } from '../useFormSubmission';
import { useSchemaForm } from '../useSchemaForm';

export type ExerciseForm = UseFormReturn<ExerciseFormValues, unknown, ExerciseContent>;

/** Saves to `editedExercise`, or creates an exercise without one, and then closes the screen. */
export function useExerciseEditor(
  editedExercise?: Exercise,
): SubmittableForm<ExerciseFormValues, ExerciseContent> {
  const { t } = useTranslation();
  const { mutateAsync: saveExercise, isSuccess: isSaved } = useCallable('saveExercise');
  // Every attempt sends the same id, so a retry after a lost reply creates no duplicate.
  const [id] = useState(() => editedExercise?.id ?? generateUuid());
  const form = useSchemaForm(
    createExerciseFormSchema(editedExercise),
    getExerciseFormValues(editedExercise),
  );

  useEditorExit({ isDirty: form.formState.isDirty, isSaved });

  async function saveContent(content: ExerciseContent): Promise<void> {
    await saveExercise({ ...content, id, isArchived: editedExercise?.isArchived ?? false });
    const title = t(editedExercise ? 'exercises.editor.updated' : 'exercises.editor.created');
    showToast({ tone: 'success', title });
  }

  const submission = useFormSubmission(form, saveContent);
  // Archiving also writes the whole exercise, so a save must not overlap that request.
  const isSubmitting = useIsMutating() > 0;
  return { form, submission: { ...submission, isSubmitting } };
}

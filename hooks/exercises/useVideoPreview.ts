import type { Exercise } from '@varco/domain/training/exercise';
import { createVideoFieldSchema } from '@varco/domain/training/exerciseForm';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { ExerciseForm } from './useExerciseEditor';

interface VideoPreview {
  /** Null from an edit of the field until `showPreview`, so a half-typed URL is never requested. */
  previewUrl: string | null;
  showPreview: () => void;
}

export function useVideoPreview(form: ExerciseForm, editedExercise?: Exercise): VideoPreview {
  const fieldText = useWatch({ control: form.control, name: 'videoUrl' });
  const [requestedUrl, setRequestedUrl] = useState(editedExercise?.videoUrl ?? null);
  const fieldUrl = createVideoFieldSchema(editedExercise).safeParse(fieldText).data ?? null;

  function showPreview(): void {
    Keyboard.dismiss();
    void form.trigger('videoUrl');
    setRequestedUrl(fieldUrl);
  }

  return { previewUrl: fieldUrl === requestedUrl ? fieldUrl : null, showPreview };
}

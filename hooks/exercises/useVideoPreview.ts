import type { Exercise } from '@varco/domain/training/exercise';
import { createVideoFieldSchema } from '@varco/domain/training/exerciseForm';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { ExerciseForm } from './useExerciseEditor';

interface VideoPreview {
  previewUrl: string;
  isVisible: boolean;
  /** Shows the field's error instead when its value is invalid. */
  showPreview: () => void;
  hidePreview: () => void;
}

export function useVideoPreview(form: ExerciseForm, editedExercise?: Exercise): VideoPreview {
  const [previewUrl, setPreviewUrl] = useState('');
  const [isVisible, setIsVisible] = useState(false);

  function showPreview(): void {
    void form.trigger('videoUrl', { shouldFocus: true });
    const result = createVideoFieldSchema(editedExercise).safeParse(form.getValues('videoUrl'));
    if (!result.success) return;
    Keyboard.dismiss();
    setPreviewUrl(result.data);
    setIsVisible(true);
  }

  return { previewUrl, isVisible, showPreview, hidePreview: () => setIsVisible(false) };
}

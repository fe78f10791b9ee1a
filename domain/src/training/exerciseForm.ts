import { z } from 'zod';

import { exerciseSchema, muscleGroupSchema, type Exercise } from './exercise';
import { STARTER_VIDEO_NAMES, videoUrlSchema } from './mediaUrl';

export type ExerciseFormValues = Record<'name' | 'muscleGroup' | 'videoUrl' | 'cues', string>;
export type ExerciseContent = Omit<Exercise, 'id' | 'centreId' | 'isArchived'>;

/** Returns the name of the starter video that `exercise` uses, or null. */
export function getStarterVideoName(exercise?: Exercise): string | null {
  return STARTER_VIDEO_NAMES.find((name) => name === exercise?.videoUrl) ?? null;
}

/** A starter file name means nothing to staff, so its `videoUrl` field is blank. */
export function getExerciseFormValues(exercise?: Exercise): ExerciseFormValues {
  if (!exercise) return { name: '', muscleGroup: '', videoUrl: '', cues: '' };
  const { name, muscleGroup, videoUrl, cues } = exercise;
  return { name, muscleGroup, cues, videoUrl: getStarterVideoName(exercise) ? '' : videoUrl };
}

/** A blank field keeps the starter video of `editedExercise`, and is otherwise an error. */
export function createVideoFieldSchema(editedExercise?: Exercise): z.ZodType<string, string> {
  const blankValue = getStarterVideoName(editedExercise) ?? '';
  return z
    .string()
    .overwrite((text) => text.trim() || blankValue)
    .pipe(videoUrlSchema);
}

/** A thumbnail is a frame of its video, so another `videoUrl` removes it. */
export function createExerciseFormSchema(
  editedExercise?: Exercise,
): z.ZodType<ExerciseContent, ExerciseFormValues> {
  return exerciseSchema
    .pick({ name: true, cues: true })
    .extend({
      muscleGroup: z.string().pipe(muscleGroupSchema),
      videoUrl: createVideoFieldSchema(editedExercise),
    })
    .transform((content) => ({
      ...content,
      thumbnailUrl:
        content.videoUrl === editedExercise?.videoUrl ? editedExercise.thumbnailUrl : null,
    }));
}

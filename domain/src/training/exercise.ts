import { z } from 'zod';

import { documentIdSchema, longTextSchema, shortTextSchema } from '../common/fields';
import { thumbnailUrlSchema, videoUrlSchema } from './mediaUrl';

export const muscleGroupSchema = z.enum([
  'legs',
  'glutes',
  'chest',
  'back',
  'shoulders',
  'arms',
  'core',
  'fullBody',
]);
export type MuscleGroup = z.infer<typeof muscleGroupSchema>;

export const exerciseSchema = z.object({
  id: documentIdSchema,
  centreId: documentIdSchema,
  name: shortTextSchema,
  muscleGroup: muscleGroupSchema,
  /** An https URL, or the name of a starter file that `getExerciseMedia` serves. */
  videoUrl: videoUrlSchema,
  thumbnailUrl: thumbnailUrlSchema.nullable(),
  /** One cue on each line. */
  cues: longTextSchema,
  /** An exercise is never deleted, because diary entries refer to it. */
  isArchived: z.boolean(),
});
export type Exercise = z.infer<typeof exerciseSchema>;

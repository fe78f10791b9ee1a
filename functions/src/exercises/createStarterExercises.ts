import { exerciseSchema, type Exercise } from '@varco/domain/training/exercise';
import { z } from 'zod';

import starterExercises from './starterExercises.json';

export const starterLanguageSchema = z.enum(['en', 'it']);
export type StarterLanguage = z.infer<typeof starterLanguageSchema>;

export function getStarterExerciseId(centreId: string, key: string): string {
  return `${centreId}_${key}`;
}

/** Returns a centre's own copy of the starter list. Only the media files are shared. */
export function createStarterExercises(centreId: string, language: StarterLanguage): Exercise[] {
  return starterExercises.map(({ id: key, muscleGroup, name, cues }) =>
    exerciseSchema.parse({
      id: getStarterExerciseId(centreId, key),
      centreId,
      name: name[language],
      muscleGroup,
      videoUrl: `${key}.mp4`,
      thumbnailUrl: `${key}.jpg`,
      cues: cues[language],
      isArchived: false,
    }),
  );
}

import type { Language } from '@varco/domain/accounts/centre';
import { exerciseSchema, type Exercise } from '@varco/domain/training/exercise';

import starterExercises from './starterExercises.json';

export function getStarterExerciseId(centreId: string, key: string): string {
  return `${centreId}_${key}`;
}

/** Returns a centre's own copy of the starter list. Only the media files are shared. */
export function createStarterExercises(centreId: string, language: Language): Exercise[] {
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

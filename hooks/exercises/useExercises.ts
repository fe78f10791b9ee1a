import type { Exercise } from '@varco/domain/training/exercise';
import { useMemo } from 'react';

import { observeExercises } from '@/api/exercises';
import { getExercisesKey } from '@/sync/trainingPrefetch';

import { useLiveQuery, type LiveQuery } from '../useLiveQuery';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

interface ExercisesQuery extends LiveQuery<Exercise[]> {
  exercisesById: Map<string, Exercise>;
}

/** Returns the centre's library, archived exercises included. It is persisted for offline use. */
export function useExercises(): ExercisesQuery {
  const { firebase } = useServices();
  const { centre } = useSession();
  const query = useLiveQuery(getExercisesKey(centre.id), observeExercises(firebase, centre.id), {
    isPersisted: true,
  });
  const exercisesById = useMemo(
    () => new Map(query.data?.map((exercise) => [exercise.id, exercise])),
    [query.data],
  );
  return { ...query, exercisesById };
}

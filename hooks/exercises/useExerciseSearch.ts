import type { Exercise, MuscleGroup } from '@varco/domain/training/exercise';
import { searchExercises, type ExerciseCriteria } from '@varco/domain/training/exerciseSearch';
import { useMemo, useState } from 'react';

import type { LiveQuery } from '../useLiveQuery';
import { useExercises } from './useExercises';

/** `data` holds the exercises that match `criteria`. */
export interface ExerciseSearch extends LiveQuery<Exercise[]> {
  criteria: ExerciseCriteria;
  hasFilters: boolean;
  setSearchText: (searchText: string) => void;
  setMuscleGroup: (muscleGroup: MuscleGroup | null) => void;
  clearFilters: () => void;
}

export function useExerciseSearch({
  isArchived,
}: Pick<ExerciseCriteria, 'isArchived'>): ExerciseSearch {
  const { data: exercises, error, isLoading, retryQuery } = useExercises();
  const [searchText, setSearchText] = useState('');
  const [muscleGroup, setMuscleGroup] = useState<MuscleGroup | null>(null);
  const criteria = useMemo(
    () => ({ searchText, muscleGroup, isArchived }),
    [searchText, muscleGroup, isArchived],
  );
  const data = useMemo(
    () => exercises && searchExercises(exercises, criteria),
    [exercises, criteria],
  );
  const hasFilters = searchText.trim() !== '' || muscleGroup !== null;

  function clearFilters(): void {
    setSearchText('');
    setMuscleGroup(null);
  }

  return {
    data,
    error,
    isLoading,
    retryQuery,
    criteria,
    hasFilters,
    setSearchText,
    setMuscleGroup,
    clearFilters,
  };
}

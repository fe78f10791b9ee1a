import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/SearchField';
import type { ExerciseSearch } from '@/hooks/exercises/useExerciseSearch';

import { MuscleGroupFilter } from './MuscleGroupFilter';

interface ExerciseFiltersProps {
  search: ExerciseSearch;
}

export function ExerciseFilters({ search }: ExerciseFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { searchText, muscleGroup } = search.criteria;

  return (
    <>
      <SearchField
        placeholder={t('exercises.search.label')}
        value={searchText}
        onChangeText={search.setSearchText}
      />
      <MuscleGroupFilter muscleGroup={muscleGroup} onChange={search.setMuscleGroup} />
    </>
  );
}

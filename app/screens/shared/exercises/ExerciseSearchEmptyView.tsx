import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { ListPlaceholder } from '@/components/ListPlaceholder';
import type { ExerciseSearch } from '@/hooks/exercises/useExerciseSearch';

export interface ExerciseSearchEmptyViewProps {
  search: ExerciseSearch;
  /** Shown when the list is empty without any filter. */
  emptyView: ReactElement;
}

/** Renders nothing after a failed load, which must not look like an empty library. */
export function ExerciseSearchEmptyView({
  search,
  emptyView,
}: ExerciseSearchEmptyViewProps): ReactElement | null {
  const { t } = useTranslation();

  if (search.isLoading) return <ListPlaceholder rowCount={6} />;
  if (search.data === undefined) return null;
  if (!search.hasFilters) return emptyView;
  return (
    <EmptyView
      icon="magnify"
      title={t('exercises.search.noResultsTitle')}
      message={t('exercises.search.noResultsMessage')}
      action={{
        label: t('exercises.search.showAll'),
        variant: 'secondary',
        onPress: search.clearFilters,
      }}
    />
  );
}

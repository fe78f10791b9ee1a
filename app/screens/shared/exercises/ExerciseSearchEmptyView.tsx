import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { ListPlaceholder } from '@/components/ListPlaceholder';
import type { ExerciseSearch } from '@/hooks/exercises/useExerciseSearch';

import { LoadFailureView } from '../LoadFailureView';

export interface ExerciseSearchEmptyViewProps {
  search: ExerciseSearch;
  /** Shown when the list is empty without any filter. */
  emptyView: ReactElement;
}

export function ExerciseSearchEmptyView({
  search,
  emptyView,
}: ExerciseSearchEmptyViewProps): ReactElement {
  const { t } = useTranslation();

  if (search.isLoading) return <ListPlaceholder rowCount={6} />;
  if (search.data === undefined) {
    return <LoadFailureView error={search.error} onRetry={search.retryQuery} />;
  }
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

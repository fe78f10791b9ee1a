import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { QueryErrorBanner } from '@/app/screens/shared/QueryErrorBanner';
import { EmptyView } from '@/components/EmptyView';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useScreenScrollProps } from '@/components/useScreenScrollProps';
import { useExercises } from '@/hooks/exercises/useExercises';
import { useDraftState } from '@/hooks/workout/DraftEditorContext';
import { useEarlierEntries } from '@/hooks/workout/useEarlierEntries';
import { spacingScale } from '@/theme';

import { AddExerciseButton } from './AddExerciseButton';
import { DraftExerciseCard } from './DraftExerciseCard';
import { WorkoutDetails } from './WorkoutDetails';

const INITIAL_CARD_COUNT = 4;

export function DraftExerciseList(): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlatList<number>>(null);
  const scrollProps = useScreenScrollProps({ contentStyle: styles.column, hasFooter: false });
  const { data: exercises, exercisesById, isLoading, error, retryQuery } = useExercises();
  const earlierEntries = useEarlierEntries();
  const exerciseKeys = useDraftState(({ draft }) => draft.exercises.map(({ key }) => key));
  const saveRefusal = useDraftState(({ refusal }) => (refusal?.action === 'save' ? refusal : null));

  useEffect(() => {
    if (saveRefusal) list.current?.scrollToItem({ item: saveRefusal.exerciseKey });
  }, [saveRefusal]);

  return (
    <FlatList
      {...scrollProps}
      ref={list}
      data={exerciseKeys}
      keyExtractor={String}
      renderItem={({ item }) => (
        <DraftExerciseCard
          exerciseKey={item}
          exercisesById={exercisesById}
          isLibraryLoading={isLoading}
          earlierEntries={earlierEntries}
        />
      )}
      initialNumToRender={INITIAL_CARD_COUNT}
      // On Android, a clipped text input loses its focus when the keyboard opens.
      removeClippedSubviews={false}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        list.current?.scrollToOffset({ offset: index * averageItemLength })
      }
      ListHeaderComponent={
        !exercises && !isLoading ? <QueryErrorBanner error={error} onRetry={retryQuery} /> : null
      }
      ListEmptyComponent={
        <SurfaceCard isPadded={false}>
          <EmptyView
            icon="dumbbell"
            title={t('workout.empty.title')}
            message={t('workout.empty.message')}
          />
        </SurfaceCard>
      }
      ListFooterComponentStyle={styles.column}
      ListFooterComponent={
        <>
          <AddExerciseButton earlierEntries={earlierEntries} />
          <WorkoutDetails />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  column: { gap: spacingScale.md },
});

import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import { ExercisePickerSheet } from '@/app/screens/shared/exercises/ExercisePickerSheet';
import { QueryErrorBanner } from '@/app/screens/shared/QueryErrorBanner';
import { ActionButton } from '@/components/ActionButton';
import { EmptyView } from '@/components/EmptyView';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useScreenScrollProps } from '@/components/useScreenScrollProps';
import { useExercises } from '@/hooks/exercises/useExercises';
import { useDraftState } from '@/hooks/workout/DraftEditorContext';
import { useDraftAdditions } from '@/hooks/workout/useDraftAdditions';
import { useEarlierEntries } from '@/hooks/workout/useEarlierEntries';
import { spacingScale } from '@/theme';

import { DraftExerciseCard } from './DraftExerciseCard';
import { WorkoutDetails } from './WorkoutDetails';

const INITIAL_CARD_COUNT = 4;

export function DraftExerciseList(): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlatList<number>>(null);
  const scrollProps = useScreenScrollProps({ contentStyle: styles.column, hasFooter: false });
  const { data: exercises, exercisesById, isLoading, error, retryQuery } = useExercises();
  const earlierEntries = useEarlierEntries();
  const { checkSetLimit, appendExercise } = useDraftAdditions();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const exerciseKeys = useDraftState(({ draft }) => draft.exercises.map(({ key }) => key));
  const saveRefusal = useDraftState(({ refusal }) => (refusal?.action === 'save' ? refusal : null));

  useEffect(() => {
    if (saveRefusal) list.current?.scrollToItem({ item: saveRefusal.exerciseKey });
  }, [saveRefusal]);

  function handleAddExercise(): void {
    Keyboard.dismiss();
    if (checkSetLimit()) setIsPickerVisible(true);
  }

  return (
    <>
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
            <ActionButton
              variant="secondary"
              icon="plus"
              label={t('workout.addExercise')}
              onPress={handleAddExercise}
            />
            <WorkoutDetails />
          </>
        }
      />
      <ExercisePickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={(exercise) => appendExercise(exercise.id, earlierEntries)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacingScale.md },
});

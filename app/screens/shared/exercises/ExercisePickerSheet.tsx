import type { Exercise } from '@varco/domain/training/exercise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { EmptyView } from '@/components/EmptyView';
import { Icon } from '@/components/Icon';
import { useExerciseSearch } from '@/hooks/exercises/useExerciseSearch';
import { spacingScale } from '@/theme';

import { ExerciseFilters } from './ExerciseFilters';
import { ExerciseResultList } from './ExerciseResultList';

interface ExercisePickerProps {
  onSelect: (exercise: Exercise) => void;
}

interface ExercisePickerSheetProps extends ExercisePickerProps {
  isVisible: boolean;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

/** Mounted only while the sheet is open, so each opening starts without filters. */
function ExercisePicker({ onSelect }: ExercisePickerProps): ReactElement {
  const { t } = useTranslation();
  const search = useExerciseSearch({ isArchived: false });

  return (
    <>
      <View style={styles.header}>
        <ExerciseFilters search={search} />
      </View>
      <ExerciseResultList
        search={search}
        trailing={<Icon name="plus" color="accent" />}
        emptyView={
          <EmptyView
            icon="dumbbell"
            title={t('exercises.library.emptyTitle')}
            message={t('exercises.picker.emptyMessage')}
          />
        }
        onSelect={onSelect}
      />
    </>
  );
}

/** Render it beside a virtualised list, not inside one, because it has a list of its own. */
export function ExercisePickerSheet({
  isVisible,
  onClose,
  onSelect,
}: ExercisePickerSheetProps): ReactElement {
  const { t } = useTranslation();

  function handleSelect(exercise: Exercise): void {
    onSelect(exercise);
    onClose();
  }

  return (
    <BottomSheet
      title={t('exercises.picker.title')}
      isVisible={isVisible}
      isFullHeight
      onClose={onClose}
    >
      <ExercisePicker onSelect={handleSelect} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingBottom: spacingScale.md,
  },
});

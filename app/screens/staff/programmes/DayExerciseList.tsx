import type { Exercise } from '@varco/domain/training/exercise';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import { ExercisePickerSheet } from '@/app/screens/shared/exercises/ExercisePickerSheet';
import { useScreenScrollProps } from '@/components/useScreenScrollProps';
import { useErrorScroll } from '@/hooks/programmes/useErrorScroll';
import type { ProgrammeDays } from '@/hooks/programmes/useProgrammeDays';
import type { ProgrammeForm } from '@/hooks/programmes/useProgrammeForm';
import { useProgrammeItems } from '@/hooks/programmes/useProgrammeItems';
import { spacingScale } from '@/theme';

import { AddExerciseButton } from './AddExerciseButton';
import { DayHeading } from './DayHeading';
import { EmptyDayCard } from './EmptyDayCard';
import { ProgrammeItemCard } from './ProgrammeItemCard';

const INITIAL_CARD_COUNT = 5;

interface DayExerciseListProps {
  form: ProgrammeForm;
  days: ProgrammeDays;
  exercisesById: ReadonlyMap<string, Exercise>;
  notice: ReactNode;
}

/** The selected day. Give it `days.selectedKey` as its key. */
export function DayExerciseList({
  form,
  days,
  exercisesById,
  notice,
}: DayExerciseListProps): ReactElement {
  const dayIndex = days.selectedIndex;
  const { items, isFull, addItem, revalidateDay, listItemActions } = useProgrammeItems(
    form,
    dayIndex,
  );
  const scrollProps = useScreenScrollProps({ contentStyle: styles.content, hasFooter: true });
  const errorScrollProps = useErrorScroll<(typeof items)[number]>(days);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function handleOpenPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <>
      <FlatList
        {...scrollProps}
        {...errorScrollProps}
        data={items}
        initialNumToRender={INITIAL_CARD_COUNT}
        // Android drops the focus of an input whose row it has detached.
        removeClippedSubviews={false}
        keyboardDismissMode="on-drag"
        renderItem={({ item, index }) => (
          <ProgrammeItemCard
            form={form}
            path={`days.${dayIndex}.items.${index}`}
            exercise={exercisesById.get(item.exerciseId)}
            actions={listItemActions(index)}
            onFieldBlur={revalidateDay}
          />
        )}
        ListHeaderComponent={
          <>
            {notice}
            <DayHeading form={form} days={days} itemCount={items.length} />
          </>
        }
        ListEmptyComponent={<EmptyDayCard />}
        ListFooterComponent={<AddExerciseButton isDayFull={isFull} onPress={handleOpenPicker} />}
      />
      <ExercisePickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={(exercise) => addItem(exercise.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacingScale.md },
});

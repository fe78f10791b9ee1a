import type { Exercise } from '@varco/domain/training/exercise';
import { countPlannedSets, type ProgrammeDay } from '@varco/domain/training/programme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { ListGroup } from '@/components/ListGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useDaySelection } from '@/hooks/training/useDaySelection';
import { useTrainingFormatter } from '@/hooks/training/useTrainingFormatter';
import type { ProgrammeProgress } from '@/hooks/training/useTrainingOverview';
import { spacingScale } from '@/theme';

import { PlannedExerciseItem } from './PlannedExerciseItem';
import { SessionCard } from './SessionCard';
import { WeekSessionCount } from './WeekSessionCount';

interface ProgrammeOverviewProps {
  days: ProgrammeDay[];
  progress: ProgrammeProgress | null;
  exercisesById: ReadonlyMap<string, Exercise>;
  /** With a draft, resuming it is the screen's primary action. */
  hasDraft: boolean;
  onStartDay: (dayIndex: number) => void;
  onOpenExercise: (exerciseId: string) => void;
}

export function ProgrammeOverview({
  days,
  progress,
  exercisesById,
  hasDraft,
  onStartDay,
  onOpenExercise,
}: ProgrammeOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayLabel } = useTrainingFormatter();
  const { day, dayIndex, selectDay } = useDaySelection(days, progress?.nextDayIndex ?? 0);
  const dayCount = days.length;
  const overline =
    dayIndex === progress?.nextDayIndex
      ? t('training.nextDay')
      : t('training.dayPosition', { dayNumber: dayIndex + 1, dayCount });
  const subtitle = [
    t('training.exerciseCount', { count: day.items.length }),
    t('training.setCount', { count: countPlannedSets(day.items) }),
  ].join(' · ');

  return (
    <>
      {dayCount > 1 && (
        <SegmentedControl
          label={t('training.daySelector')}
          options={days.map(({ name }, index) => ({
            value: index,
            label: formatDayLabel(index, name),
          }))}
          value={dayIndex}
          onChange={selectDay}
          labelStyle={styles.dayLabel}
        />
      )}
      <SessionCard
        isHighlighted={!hasDraft}
        overline={overline}
        title={day.name}
        subtitle={subtitle}
        trailing={
          progress && (
            <WeekSessionCount sessionCount={progress.weekSessionCount} dayCount={dayCount} />
          )
        }
      >
        <ActionButton
          variant={hasDraft ? 'secondary' : 'primary'}
          icon="play"
          label={t('training.startSession')}
          onPress={() => onStartDay(dayIndex)}
        />
      </SessionCard>
      <SectionTitle title={t('training.exercisesTitle')} />
      <ListGroup>
        {day.items.map((item, index) => (
          <PlannedExerciseItem
            key={`${index}/${item.exerciseId}`}
            item={item}
            exercise={exercisesById.get(item.exerciseId)}
            onPress={() => onOpenExercise(item.exerciseId)}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  // `maxWidth` leaves part of the next day visible on a 320 pt screen.
  dayLabel: { maxWidth: 160, alignSelf: 'center', marginHorizontal: spacingScale.sm },
});

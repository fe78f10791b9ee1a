import type { Exercise } from '@varco/domain/training/exercise';
import type { ProgrammeItem } from '@varco/domain/training/programme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseThumbnail } from '@/app/screens/shared/exercises/ExerciseThumbnail';
import { ListItem } from '@/components/ListItem';
import { StatusChip } from '@/components/StatusChip';
import { useTrainingFormatter } from '@/hooks/training/useTrainingFormatter';

interface PlannedExerciseItemProps {
  item: ProgrammeItem;
  exercise: Exercise | undefined;
  onPress: () => void;
}

export function PlannedExerciseItem({
  item,
  exercise,
  onPress,
}: PlannedExerciseItemProps): ReactElement {
  const { t } = useTranslation();
  const { formatPlan, formatDuration } = useTrainingFormatter();
  const name = exercise?.name ?? t('training.unknownExercise');
  const plan = formatPlan(item);
  const duration = formatDuration(item.restSec);

  return (
    <ListItem
      title={name}
      subtitle={plan}
      leading={<ExerciseThumbnail exercise={exercise} />}
      trailing={
        item.restSec > 0 && <StatusChip tone="neutral" icon="timer-outline" label={duration} />
      }
      accessibilityLabel={[name, plan, t('training.rest', { duration })].join(', ')}
      onPress={onPress}
    />
  );
}

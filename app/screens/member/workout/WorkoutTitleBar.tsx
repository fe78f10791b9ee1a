import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { useDraftState } from '@/hooks/workout/DraftEditorContext';

import { WorkoutSaveButton } from './WorkoutSaveButton';

interface WorkoutTitleBarProps {
  onBack: () => void;
}

export function WorkoutTitleBar({ onBack }: WorkoutTitleBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate } = useFormatter();
  const today = useToday();
  const date = useDraftState(({ draft }) => draft.date);
  const dayName = useDraftState(({ draft }) => draft.programmeDay?.name);

  return (
    <ScreenTitleBar
      title={dayName ?? t('training.freeWorkout')}
      subtitle={
        date === today
          ? t('workout.todayDate', { date: formatDate(date, 'dayLongMonth') })
          : formatRelativeDate(date)
      }
      onBack={onBack}
      actions={<WorkoutSaveButton />}
    />
  );
}

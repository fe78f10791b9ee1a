import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ProgressBar } from '@/components/ProgressBar';
import type { DraftSummary } from '@/hooks/workout/useWorkoutLauncher';

import { SessionCard } from './SessionCard';

interface ResumeWorkoutCardProps extends DraftSummary {
  onResume: () => void;
}

export function ResumeWorkoutCard({
  title,
  doneSetCount,
  setCount,
  onResume,
}: ResumeWorkoutCardProps): ReactElement {
  const { t } = useTranslation();
  const hasSets = setCount > 0;
  const progressText = t('training.draft.progress', { doneSetCount, count: setCount });

  return (
    <SessionCard
      isHighlighted
      overline={t('training.draft.overline')}
      title={title ?? t('training.freeWorkout')}
      subtitle={hasSets ? progressText : t('training.draft.empty')}
    >
      {hasSets && (
        <ProgressBar label={progressText} progress={doneSetCount / setCount} tone="success" />
      )}
      <ActionButton icon="play" label={t('training.draft.resume')} onPress={onResume} />
    </SessionCard>
  );
}

import type { Exercise } from '@varco/domain/training/exercise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { NoticeBanner } from '@/components/NoticeBanner';
import { SectionTitle } from '@/components/SectionTitle';
import { SurfaceCard } from '@/components/SurfaceCard';
import type { DiarySummary } from '@/hooks/training/useDiarySummary';

import { DiaryTotals } from './DiaryTotals';
import { ExerciseSummaryCard } from './ExerciseSummaryCard';
import { WorkoutSavedHeader } from './WorkoutSavedHeader';

interface DiarySummaryContentProps {
  summary: DiarySummary;
  /** True directly after the workout was saved. */
  isNew: boolean;
  exercisesById: ReadonlyMap<string, Exercise>;
  onOpenExercise: (exerciseId: string) => void;
}

export function DiarySummaryContent({
  summary,
  isNew,
  exercisesById,
  onOpenExercise,
}: DiarySummaryContentProps): ReactElement {
  const { t } = useTranslation();
  const { record, refusalReason } = summary.entry;
  const newBestCount = summary.exercises.filter(({ newBestIndex }) => newBestIndex !== null).length;

  return (
    <>
      {refusalReason && (
        <NoticeBanner
          tone="warning"
          message={t('diary.summary.refused', { reason: t(`errors.${refusalReason}`) })}
        />
      )}
      {isNew && !refusalReason && <WorkoutSavedHeader newBestCount={newBestCount} />}
      <DiaryTotals summary={summary} />
      {record.note !== '' && (
        <>
          <SectionTitle title={t('diary.summary.note')} />
          <SurfaceCard>
            <AppText selectable>{record.note}</AppText>
          </SurfaceCard>
        </>
      )}
      <SectionTitle title={t('training.exercisesTitle')} />
      {summary.exercises.map((exerciseSummary) => (
        <ExerciseSummaryCard
          key={exerciseSummary.exerciseId}
          summary={exerciseSummary}
          exercise={exercisesById.get(exerciseSummary.exerciseId)}
          onPress={() => onOpenExercise(exerciseSummary.exerciseId)}
        />
      ))}
    </>
  );
}

import type { DiaryEntry } from '@varco/domain/training/diaryEntry';
import type { Exercise } from '@varco/domain/training/exercise';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SurfaceCard } from '@/components/SurfaceCard';
import { TextLink } from '@/components/TextLink';
import { useDraftAdditions } from '@/hooks/workout/useDraftAdditions';
import { useExerciseCard } from '@/hooks/workout/useExerciseCard';

import { DraftExerciseHeader } from './DraftExerciseHeader';
import { SetRow } from './SetRow';
import { SetTableHeader } from './SetTableHeader';

interface DraftExerciseCardProps {
  exerciseKey: number;
  exercisesById: ReadonlyMap<string, Exercise>;
  isLibraryLoading: boolean;
  earlierEntries: DiaryEntry[];
}

export const DraftExerciseCard = memo(function DraftExerciseCard({
  exerciseKey,
  exercisesById,
  isLibraryLoading,
  earlierEntries,
}: DraftExerciseCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { appendSet } = useDraftAdditions();
  const [isRemovingSets, setIsRemovingSets] = useState(false);
  const card = useExerciseCard(exerciseKey, earlierEntries);
  if (!card) return null;

  const exercise = exercisesById.get(card.exerciseId);
  const exerciseName = exercise?.name ?? t('training.unknownExercise');

  return (
    <SurfaceCard isPadded={false}>
      <DraftExerciseHeader
        exerciseId={card.exerciseId}
        exercise={exercise}
        exerciseName={exerciseName}
        isLoading={isLibraryLoading}
        programmeItem={card.programmeItem}
        hasNewBest={card.hasNewBest}
        onRemoveSets={() => setIsRemovingSets(true)}
        onRemoveExercise={() => card.requestRemoval(exerciseName)}
      />
      {card.setKeys.length > 0 && <SetTableHeader />}
      {card.setKeys.map((setKey, setIndex) => (
        <SetRow
          key={setKey}
          exerciseKey={exerciseKey}
          setKey={setKey}
          exerciseName={exerciseName}
          setNumber={setIndex + 1}
          lastSet={card.lastSets[setIndex]}
          isRemovable={isRemovingSets}
        />
      ))}
      {isRemovingSets ? (
        <TextLink label={t('common.done')} onPress={() => setIsRemovingSets(false)} />
      ) : (
        <TextLink label={t('workout.addSet')} onPress={() => appendSet(exerciseKey)} />
      )}
    </SurfaceCard>
  );
});

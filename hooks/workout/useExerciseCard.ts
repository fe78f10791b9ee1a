import type { DiaryEntry, DiarySet } from '@varco/domain/training/diaryEntry';
import { findDraftExercise } from '@varco/domain/training/draft';
import { removeExercise } from '@varco/domain/training/draftEdits';
import { parseDoneSets } from '@varco/domain/training/draftParsing';
import { findBestSet, getLastSets, isNewBest } from '@varco/domain/training/exerciseHistory';
import type { ProgrammeItem } from '@varco/domain/training/programme';
import { useMemo } from 'react';

import { useDraftEditor, useDraftState } from './DraftEditorContext';
import { useConfirmedRemoval } from './useConfirmedRemoval';

interface ExerciseCardState {
  exerciseId: string;
  programmeItem: ProgrammeItem | null;
  setKeys: number[];
  lastSets: DiarySet[];
  hasNewBest: boolean;
  requestRemoval: (exerciseName: string) => void;
}

/** Selects no set values, so that typing does not render the card. Null once it is removed. */
export function useExerciseCard(
  exerciseKey: number,
  earlierEntries: DiaryEntry[],
): ExerciseCardState | null {
  const editor = useDraftEditor();
  const removeIfConfirmed = useConfirmedRemoval();
  const header = useDraftState(({ draft }) => {
    const exercise = findDraftExercise(draft, exerciseKey);
    return exercise && { exerciseId: exercise.exerciseId, programmeItem: exercise.programmeItem };
  });
  const setKeys = useDraftState(({ draft }) =>
    findDraftExercise(draft, exerciseKey)?.sets.map(({ key }) => key),
  );

  const { lastSets, bestSet } = useMemo(
    () => ({
      lastSets: header ? getLastSets(earlierEntries, header.exerciseId) : [],
      bestSet: header ? findBestSet(earlierEntries, header.exerciseId) : null,
    }),
    [earlierEntries, header],
  );
  const hasNewBest = useDraftState(({ draft }) => {
    const exercise = findDraftExercise(draft, exerciseKey);
    return exercise !== undefined && parseDoneSets(exercise).some((set) => isNewBest(set, bestSet));
  });
  if (!header || !setKeys) return null;

  function requestRemoval(exerciseName: string): void {
    const sets = findDraftExercise(editor.getState().draft, exerciseKey)?.sets ?? [];
    removeIfConfirmed(exerciseName, sets, (draft) => removeExercise(draft, exerciseKey));
  }

  return { ...header, setKeys, lastSets, hasNewBest, requestRemoval };
}

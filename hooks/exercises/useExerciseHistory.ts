import type { DiaryEntry } from '@varco/domain/training/diaryEntry';
import { listExerciseSessions, type ExerciseSession } from '@varco/domain/training/exerciseHistory';
import { findPersonalBest, type PersonalBest } from '@varco/domain/training/personalBest';
import { useMemo } from 'react';

import { useEditableRecords } from '../records/useEditableRecords';
import type { RecordsResult } from '../records/useRecords';

export interface ExerciseHistory extends Omit<RecordsResult<DiaryEntry>, 'entries'> {
  /** Newest first. */
  sessions: ExerciseSession[];
  /** Null until `hasFullHistory`, because a better set may be missing from the phone. */
  personalBest: PersonalBest | null;
}

export function useExerciseHistory(exerciseId: string): ExerciseHistory {
  const { entries, ...result } = useEditableRecords('diaryEntries');
  const sessions = useMemo(() => {
    const diaryEntries = entries.map(({ record }) => record);
    return listExerciseSessions(diaryEntries, exerciseId);
  }, [entries, exerciseId]);
  const personalBest = result.hasFullHistory ? findPersonalBest(sessions) : null;
  return { ...result, sessions, personalBest };
}

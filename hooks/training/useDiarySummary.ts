import type { DiaryEntry } from '@varco/domain/training/diaryEntry';
import { type ExerciseSummary, summarizeExercises } from '@varco/domain/training/diarySummary';
import { useMemo } from 'react';

import type { RecordEntry } from '@/store/records/collectionState';

import type { RecordsResult } from '../records/useRecords';
import { useDiary } from './useDiary';

export interface DiarySummary {
  entry: RecordEntry<DiaryEntry>;
  exercises: ExerciseSummary[];
}

interface DiarySummaryResult extends Omit<RecordsResult<DiaryEntry>, 'entries'> {
  /** Null while the diary is loading, and once the entry is deleted. */
  summary: DiarySummary | null;
}

export function useDiarySummary(entryId: string): DiarySummaryResult {
  const { entries, hasFullHistory, ...result } = useDiary();

  const summary = useMemo(() => {
    const entry = entries.find(({ record }) => record.id === entryId);
    if (!entry) return null;
    // A partial history could report a new best that a missing entry exceeds.
    const history = hasFullHistory ? entries.map(({ record }) => record) : [];
    return { entry, exercises: summarizeExercises(entry.record, history) };
  }, [entries, entryId, hasFullHistory]);

  return { ...result, hasFullHistory, summary };
}

import type { DiaryEntry } from '@varco/domain/training/diaryEntry';
import { listEarlierEntries } from '@varco/domain/training/diaryOrder';
import { useMemo } from 'react';

import { useEditableRecords } from '../records/useEditableRecords';
import { useDraftState } from './DraftEditorContext';

/** Returns the diary entries before the draft. A change to a set does not recompute them. */
export function useEarlierEntries(): DiaryEntry[] {
  const { entries, hasFullHistory } = useEditableRecords('diaryEntries');
  const workout = useDraftState(({ draft }) => ({
    id: draft.entryId,
    date: draft.date,
    createdAt: draft.createdAt,
  }));
  return useMemo(() => {
    // A partial history would show an old session as the last one, and a false new best.
    const records = hasFullHistory ? entries.map(({ record }) => record) : [];
    return listEarlierEntries(records, workout);
  }, [entries, hasFullHistory, workout]);
}

import type { DiaryEntry } from '@varco/domain/training/diaryEntry';
import { compareDiaryEntries } from '@varco/domain/training/diaryOrder';
import { useMemo } from 'react';

import { useEditableRecords } from '../records/useEditableRecords';
import type { RecordsResult } from '../records/useRecords';

/** Returns the member's diary entries, newest first. */
export function useDiary(): RecordsResult<DiaryEntry> {
  const { entries, ...result } = useEditableRecords('diaryEntries');
  const sortedEntries = useMemo(
    () => [...entries].sort((first, second) => compareDiaryEntries(first.record, second.record)),
    [entries],
  );
  return { ...result, entries: sortedEntries };
}

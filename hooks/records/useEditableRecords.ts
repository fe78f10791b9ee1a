import { useMemo } from 'react';

import type { RecordEntry } from '@/store/records/collectionState';
import type { EditableRecordsByType, EditableRecordType } from '@/store/records/recordStore';

import { useRecords, type RecordsResult } from './useRecords';

/** Returns the result of `useRecords` without the tombstones of deleted records. */
export function useEditableRecords<Type extends EditableRecordType>(
  type: Type,
): RecordsResult<EditableRecordsByType[Type]> {
  type ContentEntry = RecordEntry<EditableRecordsByType[Type]>;
  const { entries, ...result }: RecordsResult<{ isDeleted: boolean }> = useRecords(type);
  const contentEntries = useMemo(
    () => entries.filter((entry): entry is ContentEntry => !entry.record.isDeleted),
    [entries],
  );
  return { ...result, entries: contentEntries };
}

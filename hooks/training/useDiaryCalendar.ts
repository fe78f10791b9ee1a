import type { DiaryEntry } from '@varco/domain/training/diaryEntry';

import type { RecordEntry } from '@/store/records/collectionState';

import { type RecordCalendar, useRecordCalendar } from '../records/useRecordCalendar';

export function useDiaryCalendar(entries: RecordEntry<DiaryEntry>[]): RecordCalendar<DiaryEntry> {
  return useRecordCalendar({
    filterEntries: (isoDate) => entries.filter(({ record }) => record.date.startsWith(isoDate)),
    listDates: (records) => [...new Set(records.map(({ date }) => date))],
  });
}

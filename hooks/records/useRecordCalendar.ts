import type { CalendarDate } from '@varco/domain/common/fields';
import { useState } from 'react';

import type { RecordEntry } from '@/store/records/collectionState';

import { useToday } from '../useToday';

export interface RecordCalendar<Data> {
  today: CalendarDate;
  /** The displayed month, as `YYYY-MM`. */
  month: string;
  selectedDate: CalendarDate | null;
  /** The days of `month` that have a record. */
  markedDates: CalendarDate[];
  /** The entries of `selectedDate`, or of `month` when no day is selected. */
  visibleEntries: RecordEntry<Data>[];
  selectMonth: (month: string) => void;
  toggleDate: (date: CalendarDate) => void;
  clearDate: () => void;
}

interface RecordCalendarOptions<Data> {
  /** `isoDate` is `YYYY-MM-DD` for a day and `YYYY-MM` for a month. */
  filterEntries: (isoDate: string, unit: 'day' | 'month') => RecordEntry<Data>[];
  /** Returns the distinct days of `records`. */
  listDates: (records: Data[]) => CalendarDate[];
}

export function useRecordCalendar<Data>({
  filterEntries,
  listDates,
}: RecordCalendarOptions<Data>): RecordCalendar<Data> {
  const today = useToday();
  const [month, setMonth] = useState(today.slice(0, 'YYYY-MM'.length));
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);

  function selectMonth(nextMonth: string): void {
    setMonth(nextMonth);
    setSelectedDate(null);
  }

  const monthEntries = filterEntries(month, 'month');
  return {
    today,
    month,
    selectedDate,
    markedDates: listDates(monthEntries.map(({ record }) => record)),
    visibleEntries: selectedDate ? filterEntries(selectedDate, 'day') : monthEntries,
    selectMonth,
    toggleDate: (date) => setSelectedDate((currentDate) => (date === currentDate ? null : date)),
    clearDate: () => setSelectedDate(null),
  };
}

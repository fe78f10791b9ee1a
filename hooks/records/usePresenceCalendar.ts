import type { Presence } from '@varco/domain/access/presence';
import { getPeriodBounds, listVisitDates } from '@varco/domain/access/visits';
import type { CalendarDate } from '@varco/domain/common/fields';
import { useState } from 'react';

import type { RecordEntry } from '@/store/records/collectionState';

import { useSession } from '../useSession';
import { useToday } from '../useToday';

export interface PresenceCalendar {
  today: CalendarDate;
  /** The displayed month, as `YYYY-MM`. */
  month: string;
  selectedDate: CalendarDate | null;
  /** The days of `month` that have a visit. */
  visitDates: CalendarDate[];
  /** The entries of `selectedDate`, or of `month` when no day is selected. */
  visibleEntries: RecordEntry<Presence>[];
  selectMonth: (month: string) => void;
  toggleDate: (date: CalendarDate) => void;
  clearDate: () => void;
}

export function usePresenceCalendar(entries: RecordEntry<Presence>[]): PresenceCalendar {
  const { timezone } = useSession().centre;
  const today = useToday();
  const [month, setMonth] = useState(today.slice(0, 'YYYY-MM'.length));
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);

  function filterEntries(isoDate: string, unit: 'day' | 'month'): RecordEntry<Presence>[] {
    const { start, end } = getPeriodBounds(isoDate, unit, timezone);
    return entries.filter(({ record }) => record.at >= start && record.at <= end);
  }

  function selectMonth(nextMonth: string): void {
    setMonth(nextMonth);
    setSelectedDate(null);
  }

  const monthEntries = filterEntries(month, 'month');
  const monthPresences = monthEntries.map(({ record }) => record);
  return {
    today,
    month,
    selectedDate,
    visitDates: listVisitDates(monthPresences, timezone),
    visibleEntries: selectedDate ? filterEntries(selectedDate, 'day') : monthEntries,
    selectMonth,
    toggleDate: (date) => setSelectedDate((currentDate) => (date === currentDate ? null : date)),
    clearDate: () => setSelectedDate(null),
  };
}

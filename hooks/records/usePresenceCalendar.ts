import type { Presence } from '@varco/domain/access/presence';
import { listVisitDates } from '@varco/domain/access/visits';
import { getPeriodBounds } from '@varco/domain/common/calendar';

import type { RecordEntry } from '@/store/records/collectionState';

import { useSession } from '../useSession';
import { type RecordCalendar, useRecordCalendar } from './useRecordCalendar';

export function usePresenceCalendar(entries: RecordEntry<Presence>[]): RecordCalendar<Presence> {
  const { timezone } = useSession().centre;

  return useRecordCalendar({
    filterEntries: (isoDate, unit) => {
      const { start, end } = getPeriodBounds(isoDate, unit, timezone);
      return entries.filter(({ record }) => record.at >= start && record.at <= end);
    },
    listDates: (presences) => listVisitDates(presences, timezone),
  });
}

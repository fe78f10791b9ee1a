import type { Presence } from '@varco/domain/access/presence';
import type { CalendarDate } from '@varco/domain/common/fields';
import type { SeriesPoint } from '@varco/domain/progress/metricSeries';
import {
  computeWeeklyVisits,
  computeWeeklyVolume,
  listWeeks,
  type WeeklyMetric,
} from '@varco/domain/progress/weeklyTotals';
import type { DiaryEntry } from '@varco/domain/training/diaryEntry';
import { useMemo } from 'react';

import type { RecordsResult } from '../records/useRecords';
import { useSession } from '../useSession';
import { useToday } from '../useToday';

export interface WeeklySeries {
  metric: WeeklyMetric;
  /** One point for each week of the range. The last one is the current week. */
  points: SeriesPoint[];
  /** Until `hasFullHistory`, a zero in `points` can be a week that is not downloaded yet. */
  source: Pick<RecordsResult<unknown>, 'hasFullHistory' | 'isLoading'>;
}

export function useWeeklySeries(
  presences: RecordsResult<Presence>,
  diaryEntries: RecordsResult<DiaryEntry>,
  rangeStart: CalendarDate,
): WeeklySeries[] {
  const today = useToday();
  const { timezone } = useSession().centre;
  const weeks = useMemo(
    () => listWeeks(rangeStart, today, timezone),
    [rangeStart, today, timezone],
  );

  const visitPoints = useMemo(() => {
    const records = presences.entries.map(({ record }) => record);
    return computeWeeklyVisits(records, weeks, timezone);
  }, [presences.entries, weeks, timezone]);

  const volumePoints = useMemo(() => {
    const records = diaryEntries.entries.map(({ record }) => record);
    return computeWeeklyVolume(records, weeks);
  }, [diaryEntries.entries, weeks]);

  return [
    { metric: 'visits', points: visitPoints, source: presences },
    { metric: 'volume', points: volumePoints, source: diaryEntries },
  ];
}

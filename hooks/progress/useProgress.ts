import type { Measurement } from '@varco/domain/progress/measurement';
import {
  buildMetricSeries,
  compareMeasurements,
  METRICS,
  type MetricSeries,
} from '@varco/domain/progress/metricSeries';
import { getRangeStart, type RangeMonthCount } from '@varco/domain/progress/progressRange';
import { useMemo, useState } from 'react';

import { useEditableRecords } from '../records/useEditableRecords';
import { useRecords, type RecordsResult } from '../records/useRecords';
import { useToday } from '../useToday';
import { useWeeklySeries, type WeeklySeries } from './useWeeklySeries';

const DEFAULT_MONTH_COUNT = 6;

export interface Progress {
  monthCount: RangeMonthCount;
  setMonthCount: (monthCount: RangeMonthCount) => void;
  /** The whole history, newest first. */
  measurements: RecordsResult<Measurement>;
  metricSeries: MetricSeries[];
  weeklySeries: WeeklySeries[];
  /** True once measurements, presences and diary entries have each been downloaded in full. */
  hasFullHistory: boolean;
  hasError: boolean;
  refreshProgress: () => Promise<unknown>;
}

export function useProgress(): Progress {
  const [monthCount, setMonthCount] = useState<RangeMonthCount>(DEFAULT_MONTH_COUNT);
  const rangeStart = getRangeStart(useToday(), monthCount);
  const measurements = useEditableRecords('measurements');
  const diaryEntries = useEditableRecords('diaryEntries');
  const presences = useRecords('presences');
  const sources = [measurements, diaryEntries, presences];

  const sortedEntries = useMemo(
    () =>
      [...measurements.entries].sort((first, second) =>
        compareMeasurements(first.record, second.record),
      ),
    [measurements.entries],
  );
  const metricSeries = useMemo(() => {
    const records = sortedEntries.map(({ record }) => record);
    return METRICS.map((metric) => buildMetricSeries(records, metric, rangeStart));
  }, [sortedEntries, rangeStart]);
  const weeklySeries = useWeeklySeries(presences, diaryEntries, rangeStart);

  return {
    monthCount,
    setMonthCount,
    measurements: { ...measurements, entries: sortedEntries },
    metricSeries,
    weeklySeries,
    hasFullHistory: sources.every(({ hasFullHistory }) => hasFullHistory),
    hasError: sources.some(({ error }) => error !== null),
    refreshProgress: () => Promise.all(sources.map(({ refreshRecords }) => refreshRecords())),
  };
}

import type { CalendarDate } from '../common/fields';
import type { Measurement } from './measurement';

export const METRICS = ['weightKg', 'muscleMassKg', 'fatMassKg', 'bodyFatPct'] as const;
export type Metric = (typeof METRICS)[number];

export interface SeriesPoint {
  date: CalendarDate;
  value: number;
}

export interface MetricSeries {
  metric: Metric;
  /** One point for each day of the range that has a value, oldest first. */
  points: SeriesPoint[];
  /** The newest value of the whole history, which can be older than the range. */
  latestValue: number | null;
  /** The last point minus the first, or null with fewer than two points. */
  change: number | null;
}

/** Sorts the newest measurement first: by `date`, then by `updatedAt`. */
export function compareMeasurements(first: Measurement, second: Measurement): number {
  if (first.date === second.date) return second.updatedAt - first.updatedAt;
  return first.date < second.date ? 1 : -1;
}

function computeChange([firstPoint, ...laterPoints]: SeriesPoint[]): number | null {
  const lastPoint = laterPoints.at(-1);
  return firstPoint && lastPoint ? lastPoint.value - firstPoint.value : null;
}

/** `measurements` must be sorted with `compareMeasurements`. A day takes its last saved value. */
export function buildMetricSeries(
  measurements: Measurement[],
  metric: Metric,
  rangeStart: CalendarDate,
): MetricSeries {
  const points: SeriesPoint[] = [];
  for (const { date, [metric]: value } of measurements) {
    if (date < rangeStart) break;
    if (value !== null && date !== points.at(-1)?.date) points.push({ date, value });
  }
  points.reverse();

  const latest = measurements.find((measurement) => measurement[metric] !== null);
  return { metric, points, latestValue: latest?.[metric] ?? null, change: computeChange(points) };
}

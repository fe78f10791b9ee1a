import type { Metric } from '@varco/domain/progress/metricSeries';
import type { WeeklyMetric } from '@varco/domain/progress/weeklyTotals';

import type { Tone } from '@/theme';

export const METRIC_TONES: Record<Metric | WeeklyMetric, Tone> = {
  weightKg: 'accent',
  muscleMassKg: 'success',
  fatMassKg: 'purple',
  bodyFatPct: 'info',
  visits: 'info',
  volume: 'accent',
};

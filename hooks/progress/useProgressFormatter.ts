import type { Metric } from '@varco/domain/progress/metricSeries';

import type { Formatter } from '@/i18n/createFormatter';

import { useFormatter } from '../useFormatter';

const METRIC_DIGITS = { minimumFractionDigits: 1, maximumFractionDigits: 2 };

interface ProgressFormatter extends Formatter {
  /** "64.0" or "64.25" */
  formatMetricNumber: (value: number) => string;
  /** "64.4 kg" or "23.6%" */
  formatMetricValue: (metric: Metric, value: number) => string;
  /** "+0.9", "−3.2" or "0.0" */
  formatChange: (change: number) => string;
}

/** Returns the text that follows a number. The space is non-breaking. */
export function getUnitSuffix(metric: Metric | 'volume'): string {
  return metric === 'bodyFatPct' ? '%' : '\u00a0kg';
}

export function useProgressFormatter(): ProgressFormatter {
  const formatter = useFormatter();

  function formatMetricNumber(value: number): string {
    return formatter.formatNumber(value, METRIC_DIGITS);
  }

  return {
    ...formatter,
    formatMetricNumber,
    formatMetricValue: (metric, value) => `${formatMetricNumber(value)}${getUnitSuffix(metric)}`,
    formatChange: (change) => {
      const magnitude = formatMetricNumber(Math.abs(change));
      if (change === 0) return magnitude;
      return `${change > 0 ? '+' : '−'}${magnitude}`;
    },
  };
}

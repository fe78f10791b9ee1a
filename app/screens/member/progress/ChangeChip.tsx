import type { MetricSeries } from '@varco/domain/progress/metricSeries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/StatusChip';
import { useProgressFormatter } from '@/hooks/progress/useProgressFormatter';

import { METRIC_TONES } from './metricTones';

interface ChangeChipProps {
  series: MetricSeries;
}

export function ChangeChip({ series }: ChangeChipProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMetricNumber, formatMetricValue, formatPastMonth } = useProgressFormatter();
  const { metric, change } = series;
  const [firstPoint] = series.points;
  if (change === null || !firstPoint) return null;

  const tone = METRIC_TONES[metric];
  const month = formatPastMonth(firstPoint.date);
  if (change === 0) {
    return <StatusChip tone={tone} label={t('progress.chart.noChangeSince', { month })} />;
  }

  // With a percent sign, a difference of two percentages would read as a relative change.
  const amount =
    metric === 'bodyFatPct'
      ? t('progress.chart.percentagePoints', { value: formatMetricNumber(Math.abs(change)) })
      : formatMetricValue(metric, Math.abs(change));
  return (
    <StatusChip
      tone={tone}
      icon={change > 0 ? 'arrow-up' : 'arrow-down'}
      label={t('progress.chart.changeSince', { amount, month })}
    />
  );
}

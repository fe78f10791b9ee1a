import type { MetricSeries, SeriesPoint } from '@varco/domain/progress/metricSeries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CHART_HEIGHT } from '@/components/chartOptions';
import { IconTile } from '@/components/IconTile';
import { SurfaceCard } from '@/components/SurfaceCard';
import { TimeSeriesChart } from '@/components/TimeSeriesChart';
import { useProgressFormatter } from '@/hooks/progress/useProgressFormatter';
import { spacingScale } from '@/theme';

import { ChangeChip } from './ChangeChip';
import { METRIC_TONES } from './metricTones';

interface MetricChartCardProps {
  series: MetricSeries;
  monthCount: number;
}

export function MetricChartCard({ series, monthCount }: MetricChartCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatMetricValue } = useProgressFormatter();
  const { metric, points, latestValue } = series;
  const name = t(`progress.metrics.${metric}`);
  const tone = METRIC_TONES[metric];

  function describePoint(point: SeriesPoint | undefined): string {
    return point ? `${formatMetricValue(metric, point.value)} (${formatDate(point.date)})` : '';
  }

  return (
    <SurfaceCard>
      <View style={styles.header}>
        <AppText role="heading" variant="subheading">
          {name}
        </AppText>
        <ChangeChip series={series} />
      </View>
      {points.length > 0 ? (
        <TimeSeriesChart
          points={points}
          tone={tone}
          summary={t('progress.chart.summary', {
            name,
            count: points.length,
            first: describePoint(points[0]),
            last: describePoint(points.at(-1)),
          })}
          formatAxisDate={(date) => formatDate(date, 'dayMonth')}
          formatAxisValue={formatNumber}
          formatTooltipDate={formatDate}
          formatTooltipValue={(value) => formatMetricValue(metric, value)}
        />
      ) : (
        <View style={styles.empty}>
          <IconTile icon="chart-line" tone={tone} />
          <AppText color="textSecondary" isCentered>
            {latestValue === null
              ? t('progress.chart.neverMeasured')
              : t('progress.chart.emptyRange', { monthCount })}
          </AppText>
        </View>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacingScale.sm,
  },
  empty: {
    minHeight: CHART_HEIGHT - spacingScale.lg,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.md,
  },
});

import type { Metric, MetricSeries } from '@varco/domain/progress/metricSeries';
import { selectionAsync } from 'expo-haptics';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MetricChartCard } from './MetricChartCard';
import { MetricTile } from './MetricTile';
import { tileStyles } from './tileStyles';

interface MetricOverviewProps {
  metricSeries: MetricSeries[];
  monthCount: number;
}

/** A tile for each metric, above the chart of the selected one. */
export const MetricOverview = memo(function MetricOverview({
  metricSeries,
  monthCount,
}: MetricOverviewProps): ReactElement {
  const { t } = useTranslation();
  const [selectedMetric, setSelectedMetric] = useState<Metric>('weightKg');
  const selectedSeries = metricSeries.find(({ metric }) => metric === selectedMetric);

  function handleSelect(metric: Metric): void {
    void selectionAsync();
    setSelectedMetric(metric);
  }

  return (
    <>
      <View role="tablist" aria-label={t('progress.metricSelector')} style={tileStyles.grid}>
        {metricSeries.map((series) => (
          <MetricTile
            key={series.metric}
            series={series}
            isSelected={series === selectedSeries}
            onPress={() => handleSelect(series.metric)}
          />
        ))}
      </View>
      {selectedSeries && <MetricChartCard series={selectedSeries} monthCount={monthCount} />}
    </>
  );
});

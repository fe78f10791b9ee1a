import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CorruptDataBanner } from '@/app/screens/shared/CorruptDataBanner';
import { StoredDataBanner } from '@/app/screens/shared/StoredDataBanner';
import { EmptyView } from '@/components/EmptyView';
import { SectionTitle } from '@/components/SectionTitle';
import { SurfaceCard } from '@/components/SurfaceCard';
import type { Progress } from '@/hooks/progress/useProgress';
import { spacingScale } from '@/theme';

import { MetricOverview } from './MetricOverview';
import { MetricOverviewPlaceholder } from './MetricOverviewPlaceholder';
import { RangeControl } from './RangeControl';
import { tileStyles } from './tileStyles';
import { WeeklyTile } from './WeeklyTile';

interface ProgressOverviewProps {
  progress: Progress;
  onAdd: () => void;
}

/** Everything above the list of measurements. */
export function ProgressOverview({ progress, onAdd }: ProgressOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { measurements, metricSeries, weeklySeries, monthCount } = progress;
  const rangeProps = { monthCount, onRangeChange: progress.setMonthCount };
  const hasMeasurements = measurements.entries.length > 0;

  function renderMetrics(): ReactElement {
    if (hasMeasurements) {
      return (
        <>
          <RangeControl {...rangeProps} />
          <MetricOverview metricSeries={metricSeries} monthCount={monthCount} />
        </>
      );
    }
    if (measurements.isLoading) return <MetricOverviewPlaceholder />;

    const isEmpty = measurements.hasFullHistory;
    const state = isEmpty ? 'empty' : 'notLoaded';
    return (
      <SurfaceCard isPadded={false}>
        <EmptyView
          icon={isEmpty ? 'scale-bathroom' : 'cloud-off-outline'}
          tone={isEmpty ? 'accent' : 'neutral'}
          title={t(`progress.${state}.title`)}
          message={t(`progress.${state}.message`)}
          action={{ label: t(`progress.${state}.action`), onPress: onAdd }}
        />
      </SurfaceCard>
    );
  }

  return (
    <View style={styles.overview}>
      {progress.hasError && (
        <StoredDataBanner
          keyPrefix="progress"
          hasStoredData={progress.hasFullHistory}
          onRetry={() => void progress.refreshProgress()}
        />
      )}
      <CorruptDataBanner dataKind="measurements" />
      {renderMetrics()}
      <View style={tileStyles.grid}>
        {weeklySeries.map((series) => (
          <WeeklyTile key={series.metric} series={series} {...rangeProps} />
        ))}
      </View>
      {hasMeasurements && <SectionTitle title={t('progress.list.title')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacingScale.md, paddingBottom: spacingScale.md },
});

import type { MetricSeries } from '@varco/domain/progress/metricSeries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FeedbackPressable } from '@/components/FeedbackPressable';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useIsLargeText } from '@/components/useIsLargeText';
import { getUnitSuffix, useProgressFormatter } from '@/hooks/progress/useProgressFormatter';
import { cornerRadius, palette, spacingScale } from '@/theme';

import { METRIC_TONES } from './metricTones';
import { tileStyles } from './tileStyles';
import { TileValue } from './TileValue';

interface MetricTileProps {
  series: MetricSeries;
  isSelected: boolean;
  onPress: () => void;
}

export function MetricTile({ series, isSelected, onPress }: MetricTileProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { formatMetricNumber, formatMetricValue, formatChange } = useProgressFormatter();
  const { metric, latestValue, change } = series;
  const color = palette[METRIC_TONES[metric]];
  const name = t(`progress.metrics.${metric}`);

  const labelParts = [
    name,
    latestValue === null ? t('progress.notMeasured') : formatMetricValue(metric, latestValue),
    change !== null && t('progress.change', { change: formatChange(change) }),
  ];

  return (
    <FeedbackPressable
      role="tab"
      aria-selected={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[tileStyles.cell, isLargeText && tileStyles.fullWidthCell]}
    >
      <SurfaceCard isPadded={false} style={[tileStyles.card, isSelected && { borderColor: color }]}>
        <View style={styles.nameRow}>
          <View style={[styles.dot, { backgroundColor: color }]} />
          <AppText variant="caption" color="textSecondary" style={styles.name}>
            {name}
          </AppText>
        </View>
        <View style={styles.valueRow}>
          <TileValue
            numberText={latestValue === null ? null : formatMetricNumber(latestValue)}
            unitSuffix={getUnitSuffix(metric)}
          />
          {change !== null && (
            <AppText variant="footnote" color="textMuted">
              {formatChange(change)}
            </AppText>
          )}
        </View>
      </SurfaceCard>
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexGrow: 1, flexDirection: 'row', gap: 6 },
  dot: { width: 6, height: 6, marginTop: 6, borderRadius: cornerRadius.full },
  name: { flex: 1 },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacingScale.xs,
  },
});

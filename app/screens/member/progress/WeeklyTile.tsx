import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BarSparkline } from '@/components/BarSparkline';
import { BottomSheet } from '@/components/BottomSheet';
import { FeedbackPressable } from '@/components/FeedbackPressable';
import { Icon } from '@/components/Icon';
import { LoadingPlaceholder } from '@/components/LoadingPlaceholder';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useIsLargeText } from '@/components/useIsLargeText';
import { getUnitSuffix } from '@/hooks/progress/useProgressFormatter';
import type { WeeklySeries } from '@/hooks/progress/useWeeklySeries';
import { useFormatter } from '@/hooks/useFormatter';
import { cornerRadius, spacingScale } from '@/theme';

import { METRIC_TONES } from './metricTones';
import { RangeControl, type RangeControlProps } from './RangeControl';
import { tileStyles } from './tileStyles';
import { TileValue } from './TileValue';
import { WeeklyChart } from './WeeklyChart';

const PREVIEW_WEEK_COUNT = 8;

interface WeeklyTileProps extends RangeControlProps {
  series: WeeklySeries;
}

/** Shows the latest weeks, and opens the chart of the whole range. */
export function WeeklyTile({ series, ...rangeProps }: WeeklyTileProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { formatNumber } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { metric, points, source } = series;
  const title = t(`progress.weekly.${metric}.title`);
  const previewValues = points.slice(-PREVIEW_WEEK_COUNT).map(({ value }) => value);
  const currentValue = Math.round(previewValues.at(-1) ?? 0);

  if (source.isLoading) {
    return (
      <View style={[tileStyles.cell, isLargeText && tileStyles.fullWidthCell]}>
        <LoadingPlaceholder height={148} borderRadius={cornerRadius.card} />
      </View>
    );
  }

  const { hasFullHistory } = source;
  const caption = t(hasFullHistory ? 'progress.weekly.thisWeek' : 'progress.weekly.notLoaded');

  return (
    <View style={[tileStyles.cell, isLargeText && tileStyles.fullWidthCell]}>
      <FeedbackPressable
        disabled={!hasFullHistory}
        accessibilityHint={t('progress.weekly.expandHint')}
        onPress={() => setIsExpanded(true)}
        style={styles.button}
      >
        <SurfaceCard isPadded={false} style={tileStyles.card}>
          <View style={styles.titleRow}>
            <AppText variant="caption" color="textSecondary" style={styles.title}>
              {title}
            </AppText>
            {hasFullHistory && <Icon name="chevron-right" size={18} color="textMuted" />}
          </View>
          <TileValue
            numberText={hasFullHistory ? formatNumber(currentValue) : null}
            unitSuffix={metric === 'volume' ? getUnitSuffix(metric) : undefined}
          />
          <AppText variant="footnote" color="textMuted" style={styles.caption}>
            {caption}
          </AppText>
          {hasFullHistory && <BarSparkline values={previewValues} tone={METRIC_TONES[metric]} />}
        </SurfaceCard>
      </FeedbackPressable>
      <BottomSheet title={title} isVisible={isExpanded} onClose={() => setIsExpanded(false)}>
        <RangeControl {...rangeProps} />
        <WeeklyChart metric={metric} points={points} />
        <ActionButton
          variant="secondary"
          label={t('common.done')}
          onPress={() => setIsExpanded(false)}
        />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  titleRow: { flexGrow: 1, flexDirection: 'row' },
  title: { flex: 1 },
  caption: { marginBottom: spacingScale.sm },
});

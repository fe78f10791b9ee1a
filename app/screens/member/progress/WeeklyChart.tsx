import type { CalendarDate } from '@varco/domain/common/fields';
import type { SeriesPoint } from '@varco/domain/progress/metricSeries';
import { computeAverage, type WeeklyMetric } from '@varco/domain/progress/weeklyTotals';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { PeriodBarChart } from '@/components/PeriodBarChart';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { spacingScale } from '@/theme';

import { METRIC_TONES } from './metricTones';

interface WeeklyChartProps {
  metric: WeeklyMetric;
  points: SeriesPoint[];
}

interface SelectedWeekProps {
  metric: WeeklyMetric;
  point: SeriesPoint;
}

function SelectedWeek({ metric, point }: SelectedWeekProps): ReactElement {
  const { t } = useTranslation();
  const valueText = t(`progress.weekly.${metric}.value`, { count: Math.round(point.value) });
  const weekText = useFormatter().formatWeek(point.date);
  useAnnouncement(`${valueText}, ${weekText}`);

  return (
    <View accessible style={styles.selection}>
      <AppText variant="headline">{valueText}</AppText>
      <AppText variant="caption" color="textSecondary">
        {weekText}
      </AppText>
    </View>
  );
}

/** The bars of a year are narrower than a finger, so buttons also step through the weeks. */
export function WeeklyChart({ metric, points }: WeeklyChartProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();
  const selectedPoint = points.find(({ date }) => date === selectedDate) ?? points.at(-1);
  if (!selectedPoint) return null;

  const selectedIndex = points.indexOf(selectedPoint);
  const summary = t(`progress.weekly.${metric}.summary`, {
    average: computeAverage(points),
    weekCount: points.length,
  });

  function handleSelect(index: number): void {
    setSelectedDate(points[index]?.date);
  }

  return (
    <>
      <View style={styles.header}>
        <SelectedWeek metric={metric} point={selectedPoint} />
        <IconButton
          icon="chevron-left"
          label={t('progress.weekly.previousWeek')}
          isDisabled={selectedIndex === 0}
          onPress={() => handleSelect(selectedIndex - 1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('progress.weekly.nextWeek')}
          isDisabled={selectedIndex === points.length - 1}
          onPress={() => handleSelect(selectedIndex + 1)}
        />
      </View>
      <PeriodBarChart
        points={points}
        tone={METRIC_TONES[metric]}
        summary={summary}
        formatAxisDate={(date) => formatDate(date, 'dayMonth')}
        formatAxisValue={formatNumber}
        selectedIndex={selectedIndex}
        onSelect={handleSelect}
      />
      <AppText aria-hidden variant="caption" color="textSecondary">
        {summary}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.sm },
  selection: { flex: 1 },
});

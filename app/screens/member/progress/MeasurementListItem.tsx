import type { Measurement } from '@varco/domain/progress/measurement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncStatusChip } from '@/app/screens/shared/SyncStatusChip';
import { AppText } from '@/components/AppText';
import { FeedbackPressable } from '@/components/FeedbackPressable';
import { Icon } from '@/components/Icon';
import { useProgressFormatter } from '@/hooks/progress/useProgressFormatter';
import type { RecordEntry } from '@/store/records/collectionState';
import { controlSize, spacingScale } from '@/theme';

const DETAIL_METRICS = ['muscleMassKg', 'fatMassKg', 'bodyFatPct'] as const;

interface MeasurementListItemProps {
  entry: RecordEntry<Measurement>;
  onPress: () => void;
}

export function MeasurementListItem({ entry, onPress }: MeasurementListItemProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate, formatMetricValue } = useProgressFormatter();
  const { record } = entry;
  const details = DETAIL_METRICS.flatMap((metric) => {
    const value = record[metric];
    if (value === null) return [];
    return t(`progress.list.${metric}`, { value: formatMetricValue(metric, value) });
  });

  return (
    <FeedbackPressable
      testID="measurement-row"
      accessibilityHint={t('progress.form.editTitle')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" style={styles.date}>
          {formatRelativeDate(record.date)}
        </AppText>
        <AppText variant="bodyStrong" isTabular>
          {formatMetricValue('weightKg', record.weightKg)}
        </AppText>
        <Icon name="chevron-right" color="textMuted" />
      </View>
      {details.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {details.join(' · ')}
        </AppText>
      )}
      <SyncStatusChip syncStatus={entry.syncStatus} />
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: controlSize.regular,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: spacingScale.xs,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
  },
  titleRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
  },
  date: { flex: 1 },
});

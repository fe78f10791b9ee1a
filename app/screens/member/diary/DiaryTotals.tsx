import { computeVolume } from '@varco/domain/training/volume';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncStatusChip } from '@/app/screens/shared/SyncStatusChip';
import { AppText } from '@/components/AppText';
import { SurfaceCard } from '@/components/SurfaceCard';
import type { DiarySummary } from '@/hooks/training/useDiarySummary';
import { useTrainingFormatter } from '@/hooks/training/useTrainingFormatter';
import { spacingScale } from '@/theme';

interface DiaryTotalsProps {
  summary: DiarySummary;
}

export function DiaryTotals({ summary }: DiaryTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { formatVolume } = useTrainingFormatter();
  const { sets } = summary.entry.record;
  const totals = [
    { label: t('diary.summary.volume'), value: formatVolume(computeVolume(sets)) },
    { label: t('diary.summary.sets'), value: sets.length },
    { label: t('diary.summary.exercises'), value: summary.exercises.length },
  ];

  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.totals}>
        {totals.map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.total}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="headline">{value}</AppText>
          </View>
        ))}
      </View>
      <SyncStatusChip syncStatus={summary.entry.syncStatus} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start' },
  totals: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.md },
  total: { flexGrow: 1 },
});

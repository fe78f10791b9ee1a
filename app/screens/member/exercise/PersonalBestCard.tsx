import type { PersonalBest } from '@varco/domain/training/personalBest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useTrainingFormatter } from '@/hooks/training/useTrainingFormatter';
import { useFormatter } from '@/hooks/useFormatter';

export function PersonalBestCard({ set, session }: PersonalBest): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const { formatSetWithUnit } = useTrainingFormatter();

  return (
    <SurfaceCard accessible tone="warning" style={styles.card}>
      <IconTile icon="trophy" tone="warning" />
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {t('exercises.detail.personalBest', { date: formatRelativeDate(session.date) })}
        </AppText>
        <AppText variant="headline">{formatSetWithUnit(set)}</AppText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});

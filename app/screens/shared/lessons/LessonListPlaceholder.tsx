import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LoadingPlaceholder } from '@/components/LoadingPlaceholder';
import { SurfaceCard } from '@/components/SurfaceCard';
import { spacingScale } from '@/theme';

const CARD_COUNT = 3;

export function LessonListPlaceholder(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <SurfaceCard key={index} style={styles.card}>
          <LoadingPlaceholder width={52} height={18} />
          <View style={styles.details}>
            <LoadingPlaceholder width="55%" height={18} />
            <LoadingPlaceholder width="70%" height={12} />
            <LoadingPlaceholder height={36} />
          </View>
        </SurfaceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacingScale.md },
  card: { flexDirection: 'row' },
  details: { flex: 1, gap: spacingScale.md },
});

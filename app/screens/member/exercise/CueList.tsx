import { splitCues } from '@varco/domain/training/cues';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SurfaceCard } from '@/components/SurfaceCard';
import { cornerRadius, getToneFill, spacingScale } from '@/theme';

interface CueListProps {
  cues: string;
}

export function CueList({ cues }: CueListProps): ReactElement {
  const { t } = useTranslation();
  const lines = splitCues(cues);

  return (
    <SurfaceCard>
      {lines.length === 0 && (
        <AppText color="textSecondary">{t('exercises.detail.noCues')}</AppText>
      )}
      {lines.map((line, index) => (
        <View key={index} accessible style={styles.row}>
          <View style={styles.marker}>
            <AppText variant="chip" color="accentLight" isTabular>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{line}</AppText>
        </View>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacingScale.md },
  marker: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.full,
    backgroundColor: getToneFill('accent'),
  },
  text: { flex: 1, alignSelf: 'center' },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RadialGlow } from '@/components/RadialGlow';
import { SurfaceCard } from '@/components/SurfaceCard';
import { cornerRadius, palette, spacingScale } from '@/theme';

/** Six tiles share one row, so a larger glyph would be clipped on a 320 pt screen. */
const MAX_FONT_SCALE = 1.2;

interface RegistrationCodeCardProps {
  code: string;
}

export function RegistrationCodeCard({ code }: RegistrationCodeCardProps): ReactElement {
  const { t } = useTranslation();
  const characters = code.split('');
  // The commas make a screen reader spell the code instead of pronouncing it as a word.
  const label = t('account.registrationCode.spokenLabel', { characters: characters.join(', ') });

  return (
    <SurfaceCard accessible role="img" aria-label={label} tone="accent" style={styles.card}>
      <RadialGlow opacity={0.2} centerY="60%" radiusX="75%" radiusY="75%" />
      <AppText variant="overline" color="textSecondary" isCentered>
        {t('account.registrationCode.title')}
      </AppText>
      <View style={styles.tiles}>
        {characters.map((character, index) => (
          <View key={index} style={styles.tile}>
            <AppText variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {character}
            </AppText>
          </View>
        ))}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacingScale.xl },
  tiles: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  tile: {
    flex: 1,
    maxWidth: 56,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.tile,
    backgroundColor: palette.raised,
  },
});

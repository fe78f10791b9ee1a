import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { cornerRadius, getToneBorder, palette, spacingScale, type Tone } from '@/theme';

interface SurfaceCardProps extends ViewProps {
  /** Tints the border. */
  tone?: Tone;
  /** Pads the card and spaces its children. */
  isPadded?: boolean;
}

export function SurfaceCard({
  tone,
  isPadded = true,
  style,
  ...viewProps
}: SurfaceCardProps): ReactElement {
  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        tone && { borderColor: getToneBorder(tone) },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: cornerRadius.card,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  padded: { gap: spacingScale.md, padding: spacingScale.lg },
});

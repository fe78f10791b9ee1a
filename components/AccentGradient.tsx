import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { gradients } from '@/theme';

const GRADIENT_AXES = {
  horizontal: { start: { x: 1, y: 0.5 }, end: { x: 0, y: 0.5 } },
  diagonal: { start: { x: 0.2, y: 0 }, end: { x: 0.8, y: 1 } },
};

interface AccentGradientProps {
  direction: keyof typeof GRADIENT_AXES;
}

/** Fills its parent, which rounds it with `overflow: 'hidden'`. */
export function AccentGradient({ direction }: AccentGradientProps): ReactElement {
  return (
    <LinearGradient
      colors={gradients.accent}
      style={StyleSheet.absoluteFill}
      {...GRADIENT_AXES[direction]}
    />
  );
}

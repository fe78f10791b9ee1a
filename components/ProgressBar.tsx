import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cornerRadius, palette, type Tone } from '@/theme';

interface ProgressBarProps {
  /** Read by screen readers; not drawn. */
  label: string;
  /** Clamped to the range from 0 to 1. */
  progress: number;
  tone?: Tone;
}

export function ProgressBar({ label, progress, tone = 'accent' }: ProgressBarProps): ReactElement {
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: palette[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: cornerRadius.full, backgroundColor: palette.floating },
  fill: { height: '100%', borderRadius: cornerRadius.full },
});

import { MAX_SIGNAL_LEVEL } from '@varco/domain/access/readerSignal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, type PaletteColor, spacingScale } from '@/theme';

const BAR_HEIGHTS = Array.from({ length: MAX_SIGNAL_LEVEL }, (_, index) => 6 + 4 * index);

interface SignalBarsProps {
  level: number;
  color: PaletteColor;
}

export function SignalBars({ level, color }: SignalBarsProps): ReactElement {
  return (
    <View aria-hidden style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height, backgroundColor: palette[index < level ? color : 'borderStrong'] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacingScale.xxs },
  bar: { width: 4, borderRadius: 2 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacingScale, type Tone } from '@/theme';

import { getBarColor, MIN_BAR_HEIGHT } from './chartOptions';

const HEIGHT = 48;

interface BarSparklineProps {
  values: number[];
  tone: Tone;
}

/** Small bars with no axes. The last one is highlighted. */
export function BarSparkline({ values, tone }: BarSparklineProps): ReactElement {
  const maxValue = Math.max(1, ...values);

  return (
    <View style={styles.row}>
      {values.map((value, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: (value / maxValue) * HEIGHT,
              backgroundColor: getBarColor(tone, index === values.length - 1),
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: spacingScale.xs },
  bar: { flex: 1, minHeight: MIN_BAR_HEIGHT, borderRadius: spacingScale.xs },
});

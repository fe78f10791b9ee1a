import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacingScale } from '@/theme';

import { CHART_HEIGHT } from './chartOptions';

interface ChartFrameProps {
  children: (size: { width: number; height: number }) => ReactElement;
}

/** Measures the available width, which an SVG chart needs as a number. */
export function ChartFrame({ children }: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);

  return (
    <View
      testID="chart-frame"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      {width > 0 && children({ width, height: CHART_HEIGHT })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the padding that the chart library draws around the plot.
  frame: { height: CHART_HEIGHT, margin: -spacingScale.sm },
});

import { type ReactElement, useEffect, useState } from 'react';
import {
  Animated,
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { cornerRadius, palette } from '@/theme';

import { useReducedMotion } from './useReducedMotion';

const PULSE_DURATION_MS = 1400;

interface LoadingPlaceholderProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One pulsing block. Compose several into the shape of the content that is loading. */
export function LoadingPlaceholder({
  height,
  width = '100%',
  borderRadius = cornerRadius.sm,
  style,
}: LoadingPlaceholderProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));
  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.45, 1] });

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const pulse = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, phase]);

  return <Animated.View style={[styles.block, { width, height, borderRadius, opacity }, style]} />;
}

const styles = StyleSheet.create({
  block: { backgroundColor: palette.floating },
});

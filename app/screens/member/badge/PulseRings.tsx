import { type ReactElement, useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { useReducedMotion } from '@/components/useReducedMotion';
import { cornerRadius, getToneColor, type Tone } from '@/theme';

const PULSE_DURATION_MS = 2400;
const RINGS = [
  { opacity: 0.08, restingScale: 1.41, contractedScale: 1.26 },
  { opacity: 0.16, restingScale: 1.2, contractedScale: 1.12 },
];

/** Maps 0–1 to 0–1 with zero velocity at 0, 0.5 and 1, where the rings change direction. */
function easePulse(time: number): number {
  return time - Math.sin(4 * Math.PI * time) / (4 * Math.PI);
}

interface PulseRingsProps {
  tone: Tone;
  isPulsing: boolean;
}

/** Surrounds its parent, which must be square. */
export function PulseRings({ tone, isPulsing }: PulseRingsProps): ReactElement {
  const [progress] = useState(() => new Animated.Value(0));
  const [rings] = useState(() =>
    RINGS.map(({ opacity, restingScale, contractedScale }) => ({
      opacity,
      scale: progress.interpolate({
        inputRange: [0, 0.5, 1],
        outputRange: [restingScale, contractedScale, restingScale],
      }),
    })),
  );
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isPulsing || isMotionReduced) return undefined;
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        easing: easePulse,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => {
      animation.stop();
      progress.setValue(0);
    };
  }, [isPulsing, isMotionReduced, progress]);

  return (
    <>
      {rings.map(({ opacity, scale }, index) => (
        <Animated.View
          key={index}
          style={[
            StyleSheet.absoluteFill,
            styles.ring,
            { backgroundColor: getToneColor(tone, opacity), transform: [{ scale }] },
          ]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: cornerRadius.full, pointerEvents: 'none' },
});

import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { controlSize, cornerRadius, palette } from '@/theme';

import { FeedbackPressable } from './FeedbackPressable';
import { useReducedMotion } from './useReducedMotion';

const THUMB_SIZE = 24;
const THUMB_INSET = 3;
const THUMB_TRAVEL = 20;
const TRANSITION_DURATION_MS = 160;

interface ToggleSwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** Replaces React Native's `Switch`, which on Android has a thin track and a target under 44 pt. */
export function ToggleSwitch({ label, value, onValueChange }: ToggleSwitchProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(value ? 1 : 0));
  const translateX = progress.interpolate({ inputRange: [0, 1], outputRange: [0, THUMB_TRAVEL] });

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: value ? 1 : 0,
      duration: isMotionReduced ? 0 : TRANSITION_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress, value]);

  function handlePress(): void {
    void selectionAsync();
    onValueChange(!value);
  }

  return (
    <FeedbackPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={styles.track}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.fill, { opacity: progress }]} />
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: controlSize.touchTarget },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET,
    padding: THUMB_INSET,
    borderRadius: cornerRadius.full,
    backgroundColor: palette.borderStrong,
    overflow: 'hidden',
  },
  fill: { backgroundColor: palette.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: cornerRadius.full,
    backgroundColor: palette.textPrimary,
  },
});

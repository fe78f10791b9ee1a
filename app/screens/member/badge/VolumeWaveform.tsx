import { type ReactElement, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { AccentGradient } from '@/components/AccentGradient';
import { useReducedMotion } from '@/components/useReducedMotion';
import type { SpeechInputStore } from '@/hooks/voice/useListeningSession';
import { cornerRadius } from '@/theme';

const BAR_HEIGHTS = [12, 22, 40, 28, 58, 72, 46, 62, 34, 48, 20, 12];
const SILENT_SCALE = 0.55;
const TRANSITION_DURATION_MS = 120;

interface VolumeWaveformProps {
  inputStore: SpeechInputStore;
}

/** Grows with the input volume, which shows that the microphone picks up the member's voice. */
export function VolumeWaveform({ inputStore }: VolumeWaveformProps): ReactElement {
  const [scaleY] = useState(() => new Animated.Value(SILENT_SCALE));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return undefined;
    return inputStore.subscribe(({ volume }) => {
      Animated.timing(scaleY, {
        toValue: SILENT_SCALE + volume * (1 - SILENT_SCALE),
        duration: TRANSITION_DURATION_MS,
        useNativeDriver: true,
      }).start();
    });
  }, [inputStore, isMotionReduced, scaleY]);

  return (
    <Animated.View aria-hidden style={[styles.waveform, { transform: [{ scaleY }] }]}>
      {BAR_HEIGHTS.map((height, index) => (
        <View key={index} style={[styles.bar, { height }]}>
          <AccentGradient direction="diagonal" />
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  waveform: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 5 },
  bar: { width: 6, borderRadius: cornerRadius.full, overflow: 'hidden' },
});

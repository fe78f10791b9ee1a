import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { getToneColor } from '@/theme';

const FADE_DURATION_MS = 180;
const FILL_OPACITY = 0.1;

interface SetRowFillProps {
  isDone: boolean;
}

/** The background of a done set. A fade has no movement, so it suits reduced motion too. */
export function SetRowFill({ isDone }: SetRowFillProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(isDone ? 1 : 0));
  const wasDone = useRef(isDone);

  useEffect(() => {
    if (wasDone.current === isDone) return;
    wasDone.current = isDone;
    Animated.timing(opacity, {
      toValue: isDone ? 1 : 0,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [isDone, opacity]);

  return <Animated.View style={[StyleSheet.absoluteFill, styles.fill, { opacity }]} />;
}

const styles = StyleSheet.create({
  fill: { backgroundColor: getToneColor('success', FILL_OPACITY) },
});

import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from './useReducedMotion';

const TRANSITION_DURATION_MS = 240;

interface ModalTransition {
  /** Runs from 0 (hidden) to 1 (shown). */
  progress: Animated.Value;
  /** Stays true until the exit animation has finished. */
  isMounted: boolean;
}

export function useModalTransition(isVisible: boolean, onExitEnd?: () => void): ModalTransition {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  const handleExitEnd = useEffectEvent(() => {
    setIsMounted(false);
    onExitEnd?.();
  });

  useEffect(() => {
    if (!isMounted) return undefined;
    const animation = Animated.timing(progress, {
      toValue: isVisible ? 1 : 0,
      duration: isMotionReduced ? 0 : TRANSITION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished && !isVisible) handleExitEnd();
    });
    return () => animation.stop();
  }, [isMotionReduced, isMounted, isVisible, progress]);

  return { progress, isMounted };
}

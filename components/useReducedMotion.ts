import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Returns whether the system's "reduce motion" setting is on. */
export function useReducedMotion(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    async function readInitialSetting(): Promise<void> {
      if (await AccessibilityInfo.isReduceMotionEnabled()) setIsMotionReduced(true);
    }

    void readInitialSetting();
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return isMotionReduced;
}

import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';

import { useErrorToast } from '../useErrorToast';

export const RESULT_DURATION_MS = 1500;

export type EntryPhase = 'idle' | 'sending' | 'succeeded' | 'failed';

interface EntryPhaseControl {
  phase: EntryPhase;
  /** `attemptEntry` resolves with whether entry was granted. It is called only in phase `idle`. */
  runAttempt: (attemptEntry: () => Promise<boolean>) => void;
}

/** The lock lasts through the result phase, because a reader can reply between two fast taps. */
export function useEntryPhase(): EntryPhaseControl {
  const showErrorToast = useErrorToast();
  const [phase, setPhase] = useState<EntryPhase>('idle');
  // `phase` is stale until the next render, and a second tap can arrive before that.
  const isLockedRef = useRef(false);

  useEffect(() => {
    if (phase === 'idle' || phase === 'sending') return undefined;
    const timer = setTimeout(() => {
      isLockedRef.current = false;
      setPhase('idle');
    }, RESULT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  function runAttempt(attemptEntry: () => Promise<boolean>): void {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setPhase('sending');
    attemptEntry().then(
      (isGranted) => setPhase(isGranted ? 'succeeded' : 'failed'),
      (error: unknown) => {
        showErrorToast(error);
        setPhase('failed');
      },
    );
    void impactAsync(ImpactFeedbackStyle.Medium);
  }

  return { phase, runAttempt };
}

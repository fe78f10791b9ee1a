import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';

export const RESULT_DURATION_MS = 1500;

export type EntryPhase = 'idle' | 'sending' | 'succeeded' | 'failed';

export interface EntryReport {
  isGranted: boolean;
  /** What the toast said. */
  text: string;
}

interface EntryPhaseControl {
  phase: EntryPhase;
  /** Calls `attemptEntry`, which must not reject. Resolves to null instead while locked. */
  runAttempt: (attemptEntry: () => Promise<EntryReport>) => Promise<EntryReport | null>;
}

/** The lock lasts through the result phase, because a reader can reply between two fast taps. */
export function useEntryPhase(): EntryPhaseControl {
  const [phase, setPhase] = useState<EntryPhase>('idle');
  // `phase` is stale until the next render, and a second tap can arrive before that. The lock is
  // a timestamp because Android pauses the timer below in the background.
  const lockedUntilRef = useRef(0);

  useEffect(() => {
    if (phase === 'idle' || phase === 'sending') return undefined;
    const timer = setTimeout(() => {
      lockedUntilRef.current = 0;
      setPhase('idle');
    }, RESULT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  async function runAttempt(attemptEntry: () => Promise<EntryReport>): Promise<EntryReport | null> {
    if (Date.now() < lockedUntilRef.current) return null;
    lockedUntilRef.current = Infinity;
    setPhase('sending');
    const pendingReport = attemptEntry();
    void impactAsync(ImpactFeedbackStyle.Medium);

    const report = await pendingReport;
    lockedUntilRef.current = Date.now() + RESULT_DURATION_MS;
    setPhase(report.isGranted ? 'succeeded' : 'failed');
    return report;
  }

  return { phase, runAttempt };
}

import type { EpochMs } from '@varco/domain/common/fields';
import { getActivationDeadline, isWithinActivation } from '@varco/domain/headset/activationWindow';
import { useEffect, useState } from 'react';

export interface ActivationWindow {
  /** Null while the headset button is inactive. */
  deadline: EpochMs | null;
  openWindow: () => void;
  closeWindow: () => void;
  /** Closes the window if `deadline` has passed, and returns whether it is still open. */
  checkDeadline: () => boolean;
}

/** Android pauses the timer in the background, so native events must call `checkDeadline`. */
export function useActivationWindow(): ActivationWindow {
  const [deadline, setDeadline] = useState<EpochMs | null>(null);

  useEffect(() => {
    if (deadline === null) return undefined;
    const timer = setTimeout(() => setDeadline(null), deadline - Date.now());
    return () => clearTimeout(timer);
  }, [deadline]);

  function checkDeadline(): boolean {
    const isOpen = isWithinActivation(deadline, Date.now());
    if (!isOpen) setDeadline(null);
    return isOpen;
  }

  return {
    deadline,
    openWindow: () => setDeadline(getActivationDeadline(Date.now())),
    closeWindow: () => setDeadline(null),
    checkDeadline,
  };
}

import type { EpochMs } from '@varco/domain/common/fields';
import { useEffect, useEffectEvent } from 'react';

import { useErrorToast } from '../useErrorToast';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { useHandsFreeSettings } from '../voice/useHandsFreeSettings';
import { useMicrophonePermission } from '../voice/useMicrophonePermission';
import type { ActivationWindow } from './useActivationWindow';

export interface EntryStatus {
  isEntryAvailable: boolean;
  isEntryGranted: boolean;
}

export interface ButtonActivation {
  /** Null while the headset button is inactive. */
  deadline: EpochMs | null;
  isMicrophoneDenied: boolean;
  activateButton: () => void;
  deactivateButton: () => void;
}

/**
 * Activates the headset button whenever Badge comes on screen, and deactivates it on a granted
 * entry. Returns null unless the button is the chosen trigger and entry is available.
 */
export function useButtonActivation(
  { deadline, openWindow, closeWindow }: ActivationWindow,
  { isEntryAvailable, isEntryGranted }: EntryStatus,
): ButtonActivation | null {
  const { settings } = useHandsFreeSettings();
  const { permission, requestPermission } = useMicrophonePermission();
  const showErrorToast = useErrorToast();
  const isScreenVisible = useIsScreenVisible();

  const isOffered = settings.headsetTrigger === 'button' && isEntryAvailable;
  const isUsable = isOffered && permission === 'granted';
  const shouldOpen = isUsable && isScreenVisible;
  const shouldClose = !isUsable || isEntryGranted;
  const handleOpen = useEffectEvent(openWindow);
  const handleClose = useEffectEvent(closeWindow);

  useEffect(() => {
    if (shouldOpen) handleOpen();
  }, [shouldOpen]);

  useEffect(() => {
    if (shouldClose) handleClose();
  }, [shouldClose]);

  function activateButton(): void {
    if (isUsable) openWindow();
    else requestPermission().catch(showErrorToast);
  }

  if (!isOffered) return null;
  return {
    deadline,
    isMicrophoneDenied: permission === 'denied',
    activateButton,
    deactivateButton: closeWindow,
  };
}

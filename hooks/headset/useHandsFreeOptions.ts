import type { HandsFreeSettings } from '@/store/handsFreeSettings';

import { useErrorToast } from '../useErrorToast';
import { useHandsFreeSettings } from '../voice/useHandsFreeSettings';
import { useMicrophonePermission } from '../voice/useMicrophonePermission';

export type TriggerOption = HandsFreeSettings['headsetTrigger'];

interface HandsFreeOptions extends HandsFreeSettings {
  isMicrophoneDenied: boolean;
  setVoiceEnabled: (isVoiceEnabled: boolean) => void;
  selectTrigger: (headsetTrigger: TriggerOption) => void;
}

/** Turning an option on asks for the microphone, since a locked phone cannot show the prompt. */
export function useHandsFreeOptions(): HandsFreeOptions {
  const { settings, updateSettings } = useHandsFreeSettings();
  const { permission, requestPermission } = useMicrophonePermission();
  const showErrorToast = useErrorToast();

  function setVoiceEnabled(isVoiceEnabled: boolean): void {
    updateSettings({ isVoiceEnabled });
    if (isVoiceEnabled) requestPermission().catch(showErrorToast);
  }

  function selectTrigger(headsetTrigger: TriggerOption): void {
    updateSettings({ headsetTrigger });
    if (headsetTrigger !== 'off') requestPermission().catch(showErrorToast);
  }

  return {
    ...settings,
    isMicrophoneDenied: permission === 'denied',
    setVoiceEnabled,
    selectTrigger,
  };
}

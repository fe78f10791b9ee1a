import { useStore } from 'zustand';

import type { HandsFreeSettings } from '@/store/handsFreeSettings';

import { useErrorToast } from '../useErrorToast';
import { useMemberRuntime } from '../useMemberRuntime';

interface HandsFreeSettingsControl {
  settings: HandsFreeSettings;
  /** False while `settings` holds the defaults because storage has not been read. */
  isRestored: boolean;
  updateSettings: (changes: Partial<HandsFreeSettings>) => void;
}

export function useHandsFreeSettings(): HandsFreeSettingsControl {
  const { handsFreeSettingsStore } = useMemberRuntime();
  const { isRestored, value: settings, updateValue } = useStore(handsFreeSettingsStore);
  const showErrorToast = useErrorToast();

  function updateSettings(changes: Partial<HandsFreeSettings>): void {
    updateValue((value) => ({ ...value, ...changes })).catch(showErrorToast);
  }

  return { settings, isRestored, updateSettings };
}

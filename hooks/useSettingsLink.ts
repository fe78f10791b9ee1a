import { Linking } from 'react-native';

import { useErrorToast } from './useErrorToast';

/** Returns a press handler that opens the app's page in the system settings. */
export function useSettingsLink(): () => void {
  const showErrorToast = useErrorToast();

  async function openSettings(): Promise<void> {
    try {
      await Linking.openSettings();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return () => void openSettings();
}

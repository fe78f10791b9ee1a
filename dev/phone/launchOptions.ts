import { Platform } from 'react-native';

import { DEFAULT_PHONE_NAME } from '../server/devServerSchemas';

export interface LaunchOptions {
  phoneName: string;
  hasPanel: boolean;
  hasSeededCredentials: boolean;
}

/** Reads the query of the preview's address. A development build has none and gets the defaults. */
export function readLaunchOptions(): LaunchOptions {
  const query = new URLSearchParams(Platform.OS === 'web' ? window.location.search : '');
  return {
    phoneName: query.get('phone') || DEFAULT_PHONE_NAME,
    hasPanel: query.get('panel') !== 'off',
    hasSeededCredentials: query.get('credentials') !== 'off',
  };
}

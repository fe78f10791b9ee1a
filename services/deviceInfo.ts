import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceInfo } from './DeviceServices';

export function getDeviceInfo(): DeviceInfo {
  return {
    platform: Platform.OS,
    modelName,
    languageTags: getLocales().map((locale) => locale.languageTag),
  };
}

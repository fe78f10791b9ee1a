import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.varco.mobile';
const BACKGROUND_COLOR = '#0e1117';
const ACCENT_COLOR = '#f97316';

const BLUETOOTH_PERMISSION_TEXT = {
  en: 'Varco uses Bluetooth to find the entry readers at your centre and open the door.',
  it: 'Varco usa il Bluetooth per trovare i lettori del tuo centro e aprire la porta.',
};

const config: ExpoConfig = {
  name: 'Varco',
  slug: 'varco',
  scheme: 'varco',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ACCENT_COLOR },
    // AsyncStorage holds the Auth refresh token, which a backup would copy to another phone.
    allowBackup: false,
  },
  locales: {
    en: { ios: { NSBluetoothAlwaysUsageDescription: BLUETOOTH_PERMISSION_TEXT.en } },
    it: { ios: { NSBluetoothAlwaysUsageDescription: BLUETOOTH_PERMISSION_TEXT.it } },
  },
  plugins: [
    'expo-font',
    ['expo-localization', { supportedLocales: ['en', 'it'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'react-native-ble-plx',
      { neverForLocation: true, bluetoothAlwaysPermission: BLUETOOTH_PERMISSION_TEXT.en },
    ],
  ],
};

export default config;

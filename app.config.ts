import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

const APPLICATION_ID = 'app.varco.mobile';
const BACKGROUND_COLOR = '#0e1117';
const ACCENT_COLOR = '#f97316';
const ASYNC_STORAGE_LIMIT_MB = 200;

const ENGLISH_PERMISSION_TEXTS = {
  NSBluetoothAlwaysUsageDescription:
    'Varco uses Bluetooth to find the entry readers at your centre and open the door.',
  NSCameraUsageDescription: 'Varco uses the camera when you take your profile photo.',
  NSMicrophoneUsageDescription: 'Varco uses the microphone when you give a voice command.',
  NSPhotoLibraryUsageDescription: 'Varco uses the photo you choose as your profile photo.',
  NSSpeechRecognitionUsageDescription:
    'Varco uses speech recognition to understand commands such as “open the door”.',
};

const ITALIAN_PERMISSION_TEXTS: typeof ENGLISH_PERMISSION_TEXTS = {
  NSBluetoothAlwaysUsageDescription:
    'Varco usa il Bluetooth per trovare i lettori del tuo centro e aprire la porta.',
  NSCameraUsageDescription: 'Varco usa la fotocamera quando scatti la foto del profilo.',
  NSMicrophoneUsageDescription: 'Varco usa il microfono quando dai un comando vocale.',
  NSPhotoLibraryUsageDescription: 'Varco usa la foto che scegli come foto del profilo.',
  NSSpeechRecognitionUsageDescription:
    'Varco usa il riconoscimento vocale per capire comandi come “apri la porta”.',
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
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      ...ENGLISH_PERMISSION_TEXTS,
      // HTTPS only, except for the local network on which a development build reaches Metro.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ACCENT_COLOR },
    // AsyncStorage holds the Auth refresh token, which a backup would copy to another phone.
    allowBackup: false,
    // Expo's template and libraries declare these. The system photo picker needs no permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  locales: { en: { ios: ENGLISH_PERMISSION_TEXTS }, it: { ios: ITALIAN_PERMISSION_TEXTS } },
  plugins: [
    // The headset button's silent track needs iOS's `audio` mode and Android's media service.
    ['expo-audio', { enableBackgroundPlayback: true }],
    'expo-font',
    'expo-image-picker',
    ['expo-localization', { supportedLocales: ['en', 'it'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-speech-recognition',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        // iOS's `bluetooth-central` mode, for an entry by headset button with the phone locked.
        modes: ['central'],
        bluetoothAlwaysPermission: ENGLISH_PERMISSION_TEXTS.NSBluetoothAlwaysUsageDescription,
      },
    ],
  ],
};

/** Android's default limit is 6 MB, which years of records exceed. Every save then fails. */
function withAsyncStorageLimit(baseConfig: ExpoConfig): ExpoConfig {
  return withGradleProperties(baseConfig, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_LIMIT_MB),
    );
    return gradleConfig;
  });
}

export default withAsyncStorageLimit(config);

import { execFileSync } from 'node:child_process';

const PERMISSION_PREFIX = 'android.permission.';
const USAGE_DESCRIPTION_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];
/** A build phase of expo-dev-client removes this key from release builds. */
const DEBUG_USAGE_DESCRIPTION_KEY = 'NSLocalNetworkUsageDescription';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  }),
);
const { ios, android } = config._internal.modResults;

describe('Info.plist', () => {
  const { infoPlist } = ios;

  it('has a usage description for only the features that the app uses', () => {
    const releaseKeys = Object.keys(infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && key !== DEBUG_USAGE_DESCRIPTION_KEY,
    );

    expect(releaseKeys.sort()).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  it("has the app's usage descriptions instead of the plugins' defaults", () => {
    expect(infoPlist).toMatchObject(config.locales.en.ios);
  });

  it.each(['en', 'it'])('localises every usage description for language %s', (language) => {
    expect(Object.keys(config.locales[language].ios).sort()).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  it('has only the background modes of the headset button', () => {
    expect([...infoPlist.UIBackgroundModes].sort()).toEqual(['audio', 'bluetooth-central']);
  });

  it('refuses unencrypted connections to the internet', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('registers the URL scheme of the listen link', () => {
    expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
      'varco',
    );
  });
});

it('requests no iOS entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

// Gradle merges the libraries' own manifests later. They add CAMERA, ACCESS_NETWORK_STATE and
// ACCESS_WIFI_STATE.
describe('AndroidManifest.xml', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const permissionsByName = Object.fromEntries(
    [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']]
      .map((element) => element.$)
      .filter((attributes) => attributes['tools:node'] !== 'remove')
      .map((attributes) => [attributes['android:name'].replace(PERMISSION_PREFIX, ''), attributes]),
  );

  it('has only the permissions that the app uses', () => {
    expect(Object.keys(permissionsByName).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
      // expo-image-picker requires it for the camera up to Android 9.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'])(
    'limits %s to the versions whose Bluetooth scan requires it',
    (name) => {
      expect(permissionsByName[name]['android:maxSdkVersion']).toBe('30');
    },
  );

  it('declares that a Bluetooth scan derives no location', () => {
    expect(permissionsByName.BLUETOOTH_SCAN['android:usesPermissionFlags']).toBe(
      'neverForLocation',
    );
  });

  it('has media playback as its only foreground service', () => {
    const serviceTypes = application.service.map(({ $ }) => $['android:foregroundServiceType']);

    expect(serviceTypes).toEqual(['mediaPlayback']);
  });

  it('excludes the app from backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });
});

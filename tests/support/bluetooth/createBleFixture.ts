import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { MemoryKeyValueStorage } from '@/dev/fakes/MemoryKeyValueStorage';
import { createBleReaderTransport } from '@/services/reader/bleReaderTransport';

import { FakeBleManager } from './FakeBleManager';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

export const IOS = { name: 'iOS', os: 'ios', version: '18.0' };
export const ANDROID_11 = { name: 'Android 11', os: 'android', version: 30 };
export const ANDROID_12 = { name: 'Android 12', os: 'android', version: 31 };
export const PLATFORMS = [IOS, ANDROID_11, ANDROID_12];

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function mockAndroidPermission() {
  const permission = { isGranted: false, isPromptAccepted: true };
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async () => permission.isGranted);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async (names) => {
    permission.isGranted = permission.isPromptAccepted;
    const result = permission.isGranted ? 'granted' : 'denied';
    return Object.fromEntries(names.map((name) => [name, result]));
  });
  return permission;
}

/** Creates the real transport over `FakeBleManager`, as on a new installation. Timers are fake. */
export function createBleFixture(platform) {
  jest.replaceProperty(Platform, 'OS', platform.os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(platform.version);
  const androidPermission = mockAndroidPermission();
  const manager = new FakeBleManager();
  const managerConstructor = jest.mocked(BleManager).mockReset().mockReturnValue(manager);
  const storage = new MemoryKeyValueStorage();
  const transport = createBleReaderTransport(storage);
  return { transport, manager, managerConstructor, storage, androidPermission };
}

/** Starts a scan and returns an object that tracks what the scan reports. */
export async function startObservedScan(transport) {
  const scan = { statuses: [], advertisements: [], stopScan: null };
  scan.stopScan = transport.startScan({
    onAdvertisement: (advertisement) => scan.advertisements.push(advertisement),
    onStatusChange: (status) => {
      if (status !== scan.statuses.at(-1)) scan.statuses.push(status);
    },
  });
  await jest.advanceTimersByTimeAsync(0);
  return scan;
}

export async function createScanningFixture(platform) {
  const fixture = createBleFixture(platform);
  await fixture.transport.requestPermission();
  return { ...fixture, scan: await startObservedScan(fixture.transport) };
}

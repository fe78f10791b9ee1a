import { PermissionsAndroid } from 'react-native';

import {
  ANDROID_11,
  ANDROID_12,
  createBleFixture,
  IOS,
  PLATFORMS,
  startObservedScan,
} from '@/tests/support/bluetooth/createBleFixture';

import { createBleReaderTransport } from './bleReaderTransport';

async function readStatus(transport) {
  const scan = await startObservedScan(transport);
  scan.stopScan();
  return scan.statuses.at(-1);
}

describe.each(PLATFORMS)('the permission on $name', (platform) => {
  it('is undetermined on a new installation', async () => {
    const { transport } = createBleFixture(platform);
    expect(await readStatus(transport)).toBe('permissionUndetermined');
  });

  it('starts the waiting scan once, however often it is requested', async () => {
    const { transport, manager } = createBleFixture(platform);
    await startObservedScan(transport);
    await Promise.all([transport.requestPermission(), transport.requestPermission()]);
    await jest.advanceTimersByTimeAsync(0);
    expect(manager.scanListeners.size).toBe(1);
  });

  it('needs no second request after an app restart', async () => {
    const { transport, storage } = createBleFixture(platform);
    await transport.requestPermission();
    expect(await readStatus(createBleReaderTransport(storage))).toBe('ready');
  });

  it('can be granted while storage fails', async () => {
    const { storage } = createBleFixture(platform);
    jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('read failed'));
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('write failed'));
    const transport = createBleReaderTransport(storage);
    await transport.requestPermission();
    expect(await readStatus(transport)).toBe('ready');
  });
});

describe('the iOS prompt', () => {
  it('is not triggered by a scan before the permission is requested', async () => {
    const { transport, managerConstructor } = createBleFixture(IOS);
    await startObservedScan(transport);
    expect(managerConstructor).not.toHaveBeenCalled();
  });
});

describe('the Android prompt', () => {
  it('is not triggered by a scan', async () => {
    await startObservedScan(createBleFixture(ANDROID_12).transport);
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  it('requests scan and connect on Android 12', async () => {
    await createBleFixture(ANDROID_12).transport.requestPermission();
    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith([
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ]);
  });

  it('requests fine location on Android 11', async () => {
    await createBleFixture(ANDROID_11).transport.requestPermission();
    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith([
      'android.permission.ACCESS_FINE_LOCATION',
    ]);
  });
});

describe.each([ANDROID_11, ANDROID_12])('a denial on $name', (platform) => {
  let fixture;
  let scan;

  beforeEach(async () => {
    fixture = createBleFixture(platform);
    fixture.androidPermission.isPromptAccepted = false;
    scan = await startObservedScan(fixture.transport);
    await fixture.transport.requestPermission();
    scan.stopScan();
  });

  it('is reported to the running scan', () => {
    expect(scan.statuses).toEqual(['permissionUndetermined', 'permissionDenied']);
  });

  it('persists across an app restart', async () => {
    expect(await readStatus(createBleReaderTransport(fixture.storage))).toBe('permissionDenied');
  });

  it('ends when the permission is granted in Settings', async () => {
    fixture.androidPermission.isGranted = true;
    expect(await readStatus(fixture.transport)).toBe('ready');
  });

  it('does not return when a later grant expires', async () => {
    fixture.androidPermission.isGranted = true;
    await readStatus(fixture.transport);
    fixture.androidPermission.isGranted = false;
    expect(await readStatus(fixture.transport)).toBe('permissionUndetermined');
  });
});

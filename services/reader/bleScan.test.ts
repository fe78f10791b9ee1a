import { BleErrorCode, State } from 'react-native-ble-plx';

import {
  ANDROID_11,
  ANDROID_12,
  createBleFixture,
  createScanningFixture,
  IOS,
  PLATFORMS,
  startObservedScan,
} from '@/tests/support/bluetooth/createBleFixture';

import {
  SCAN_CONFIRMATION_DELAY_MS,
  SCAN_RESTART_INTERVAL_MS,
  SCAN_RETRY_DELAY_MS,
} from './bleScan';

describe.each(PLATFORMS)('a scan on $name', (platform) => {
  let transport;
  let manager;
  let scan;

  beforeEach(async () => {
    ({ transport, manager, scan } = await createScanningFixture(platform));
  });

  it('reports every advertisement of the same reader', () => {
    manager.emitAdvertisement({ rssi: -60 });
    manager.emitAdvertisement({ rssi: -64 });
    expect(scan.advertisements).toEqual([
      { peripheralId: 'peripheral-1', bleName: 'DOOR-1', rssi: -60 },
      { peripheralId: 'peripheral-1', bleName: 'DOOR-1', rssi: -64 },
    ]);
  });

  it.each([
    [{ localName: 'ADVERTISED', name: 'CACHED' }, 'ADVERTISED'],
    [{ localName: null, name: 'CACHED' }, 'CACHED'],
  ])('reads %j as bleName %s', (fields, expectedName) => {
    manager.emitAdvertisement(fields);
    expect(scan.advertisements[0].bleName).toBe(expectedName);
  });

  it.each([{ rssi: null }, { rssi: 0 }, { rssi: 127 }, { localName: null }])(
    'discards an advertisement with %j',
    (fields) => {
      manager.emitAdvertisement(fields);
      expect(scan.advertisements).toEqual([]);
    },
  );

  it.each([State.PoweredOff, State.Resetting])('resumes after adapter state %s', (state) => {
    manager.setAdapterState(state);
    manager.setAdapterState(State.PoweredOn);
    expect(manager.scanStartTimes).toHaveLength(2);
  });

  it('replaces a long-running scan with a new one', async () => {
    await jest.advanceTimersByTimeAsync(2 * SCAN_RESTART_INTERVAL_MS);
    expect(manager.scanStartTimes).toHaveLength(3);
    expect(manager.scanListeners.size).toBe(1);
  });

  it('restarts after a scan error', async () => {
    manager.emitScanError(BleErrorCode.ScanStartFailed);
    await jest.advanceTimersByTimeAsync(SCAN_RETRY_DELAY_MS);
    expect(manager.scanStartTimes).toHaveLength(2);
  });

  it('leaves no listener or timer once stopped', () => {
    scan.stopScan();
    expect(manager.scanListeners.size).toBe(0);
    expect(manager.stateListeners.size).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('does not start when stopped during the permission check', async () => {
    scan.stopScan();
    const stopScan = transport.startScan({ onAdvertisement: jest.fn(), onStatusChange: jest.fn() });
    stopScan();
    await jest.advanceTimersByTimeAsync(0);
    expect(manager.scanListeners.size).toBe(0);
  });
});

describe('a sixth scan within 30 s', () => {
  async function startSixScans(platform) {
    const { transport, manager } = createBleFixture(platform);
    await transport.requestPermission();
    for (let index = 0; index < 5; index += 1) (await startObservedScan(transport)).stopScan();
    await startObservedScan(transport);
    return manager;
  }

  it('starts on Android once the system allows it', async () => {
    const manager = await startSixScans(ANDROID_12);
    await jest.advanceTimersByTimeAsync(31_000);
    expect(manager.scanStartTimes).toHaveLength(6);
    expect(manager.rejectedScanCount).toBe(0);
  });

  it('starts immediately on iOS', async () => {
    const manager = await startSixScans(IOS);
    expect(manager.scanStartTimes).toHaveLength(6);
  });
});

describe('a scan on Android 11 with location off', () => {
  let manager;
  let scan;

  beforeEach(async () => {
    const fixture = createBleFixture(ANDROID_11);
    manager = fixture.manager;
    manager.isLocationEnabled = false;
    await fixture.transport.requestPermission();
    scan = await startObservedScan(fixture.transport);
    await jest.advanceTimersByTimeAsync(10 * SCAN_RETRY_DELAY_MS);
  });

  it('stays locationDisabled across retries', () => {
    expect(scan.statuses).toEqual(['ready', 'locationDisabled']);
  });

  it('becomes ready when location is switched on without leaving the app', async () => {
    manager.isLocationEnabled = true;
    await jest.advanceTimersByTimeAsync(SCAN_RETRY_DELAY_MS + SCAN_CONFIRMATION_DELAY_MS);
    expect(scan.statuses.at(-1)).toBe('ready');
  });
});

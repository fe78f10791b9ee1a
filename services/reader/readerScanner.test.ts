import { SIGNAL_MAX_AGE_MS } from '@varco/domain/access/readerSignal';
import { State } from 'react-native-ble-plx';

import { createScannerFixture } from '@/tests/support/bluetooth/createScannerFixture';
import { DOOR, TURNSTILE } from '@/tests/support/bluetooth/entryFixtures';

import { SNAPSHOT_INTERVAL_MS } from './readerScanner';

let scanner;
let manager;
let stopScan;
let advertiseReader;

beforeEach(async () => {
  ({ scanner, manager, stopScan, advertiseReader } = await createScannerFixture());
});

function getListedNames() {
  return scanner.store.getState().signals.map((signal) => signal.bleName);
}

function publishSignals(doorRssi, turnstileRssi) {
  advertiseReader(DOOR, doorRssi);
  advertiseReader(TURNSTILE, turnstileRssi);
  jest.advanceTimersByTime(SNAPSHOT_INTERVAL_MS);
}

it('lists the strongest reader first in the first snapshot', () => {
  publishSignals(-80, -60);
  expect(getListedNames()).toEqual([TURNSTILE.bleName, DOOR.bleName]);
});

it('keeps the order when another reader becomes the strongest', () => {
  publishSignals(-60, -62);
  publishSignals(-63, -59);
  expect(getListedNames()).toEqual([DOOR.bleName, TURNSTILE.bleName]);
});

it('keeps the row of a reader whose RSSI jitters around -90 dBm', () => {
  publishSignals(-89, -90);
  publishSignals(-92, -90);
  expect(getListedNames()).toEqual([DOOR.bleName, TURNSTILE.bleName]);
});

it('does not list a reader that was never in range', () => {
  publishSignals(-91, -60);
  expect(getListedNames()).toEqual([TURNSTILE.bleName]);
});

it('removes a reader that has been out of range for 5 s', () => {
  publishSignals(-60, -70);
  for (let elapsedMs = 0; elapsedMs < SIGNAL_MAX_AGE_MS; elapsedMs += SNAPSHOT_INTERVAL_MS) {
    publishSignals(-95, -70);
  }
  expect(getListedNames()).toEqual([TURNSTILE.bleName]);
});

it('removes a reader that has not advertised for 5 s', () => {
  publishSignals(-60, -70);
  jest.advanceTimersByTime(SIGNAL_MAX_AGE_MS);
  expect(getListedNames()).toEqual([]);
});

it('publishes nothing while the signals are unchanged', () => {
  publishSignals(-60, -70);
  const listener = jest.fn();
  scanner.store.subscribe(listener);
  publishSignals(-60, -70);
  expect(listener).not.toHaveBeenCalled();
});

it('discards the signals when Bluetooth is switched off', () => {
  publishSignals(-60, -70);
  manager.setAdapterState(State.PoweredOff);
  expect(scanner.getLatestSignals()).toEqual([]);
});

it('discards the signals when the scan stops', () => {
  publishSignals(-60, -70);
  stopScan();
  expect(scanner.getLatestSignals()).toEqual([]);
});

describe('restartScan', () => {
  it('keeps the detected readers', () => {
    publishSignals(-60, -80);
    scanner.restartScan();
    expect(getListedNames()).toEqual([DOOR.bleName, TURNSTILE.bleName]);
  });

  it('ends discovery without a timer', () => {
    scanner.restartScan();
    expect(scanner.store.getState().isDiscovering).toBe(false);
  });

  it('reports readers from the new scan', async () => {
    scanner.restartScan();
    await jest.advanceTimersByTimeAsync(0);
    advertiseReader(DOOR, -60);
    expect(scanner.getLatestSignals()).toHaveLength(1);
  });
});

import {
  isRssiInRange,
  isSignalExpired,
  orderSignals,
  type ReaderSignal,
} from '@varco/domain/access/readerSignal';
import type { EpochMs } from '@varco/domain/common/fields';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BluetoothStatus, ReaderAdvertisement, ReaderTransport } from './ReaderTransport';

export const SNAPSHOT_INTERVAL_MS = 300;
export const DISCOVERY_TIMEOUT_MS = 1500;

interface ScanState {
  /** Null until the transport has reported a status. */
  bluetoothStatus: BluetoothStatus | null;
  /** True for the first `DISCOVERY_TIMEOUT_MS` of a scan, when a reader in range may be missing. */
  isDiscovering: boolean;
  /** A throttled snapshot in a stable order, for display. */
  signals: ReaderSignal[];
  snapshotAt: EpochMs;
}

export interface ReaderScanner {
  store: StoreApi<ScanState>;
  /** Returns the function that stops the scan. */
  startScan(): () => void;
  /** Makes a running scan report every reader again. In the background iOS reports each once. */
  restartScan(): void;
  /** Returns the signals as of the last advertisement, which `store` lags behind. */
  getLatestSignals(): ReaderSignal[];
}

function serializeDisplayedFields(signals: ReaderSignal[]): string {
  return JSON.stringify(signals, ['peripheralId', 'bleName', 'rssi']);
}

export function createReaderScanner(transport: ReaderTransport): ReaderScanner {
  const store = createStore<ScanState>(() => ({
    bluetoothStatus: null,
    isDiscovering: false,
    signals: [],
    snapshotAt: 0,
  }));
  const signalsById = new Map<string, ReaderSignal>();
  let snapshotTimer: ReturnType<typeof setInterval> | undefined;
  let discoveryTimer: ReturnType<typeof setTimeout> | undefined;
  let stopTransportScan: (() => void) | null = null;

  function getLatestSignals(): ReaderSignal[] {
    return [...signalsById.values()];
  }

  function publishSnapshot(): void {
    const now = Date.now();
    for (const signal of signalsById.values()) {
      if (isSignalExpired(signal, now)) signalsById.delete(signal.peripheralId);
    }
    const previousSignals = store.getState().signals;
    const signals = orderSignals(getLatestSignals(), previousSignals);
    if (serializeDisplayedFields(signals) !== serializeDisplayedFields(previousSignals)) {
      store.setState({ signals, snapshotAt: now });
    }
  }

  function handleAdvertisement(advertisement: ReaderAdvertisement): void {
    const { peripheralId, rssi } = advertisement;
    // A reader that falls out of range stays listed until it expires, so that one at the edge of
    // the range does not keep shifting the rows below it.
    const seenAt = isRssiInRange(rssi) ? Date.now() : signalsById.get(peripheralId)?.seenAt;
    if (seenAt === undefined) return;
    signalsById.set(peripheralId, { ...advertisement, seenAt });
    // Starting at the first advertisement gives every other reader one interval to be detected.
    snapshotTimer ??= setInterval(publishSnapshot, SNAPSHOT_INTERVAL_MS);
  }

  function startDiscovery(): void {
    clearTimeout(discoveryTimer);
    discoveryTimer = setTimeout(
      () => store.setState({ isDiscovering: false }),
      DISCOVERY_TIMEOUT_MS,
    );
    store.setState({ isDiscovering: true });
  }

  function clearSignals(): void {
    clearTimeout(discoveryTimer);
    clearInterval(snapshotTimer);
    snapshotTimer = undefined;
    signalsById.clear();
    store.setState({ isDiscovering: false, signals: [] });
  }

  function handleStatusChange(bluetoothStatus: BluetoothStatus): void {
    if (bluetoothStatus === store.getState().bluetoothStatus) return;
    store.setState({ bluetoothStatus });
    if (bluetoothStatus === 'ready') startDiscovery();
    else clearSignals();
  }

  function startTransportScan(): void {
    stopTransportScan = transport.startScan({
      onAdvertisement: handleAdvertisement,
      onStatusChange: handleStatusChange,
    });
  }

  function startScan(): () => void {
    startDiscovery();
    startTransportScan();
    return () => {
      stopTransportScan?.();
      stopTransportScan = null;
      clearSignals();
    };
  }

  function restartScan(): void {
    if (!stopTransportScan) return;
    stopTransportScan();
    startTransportScan();
    // Android pauses `discoveryTimer` in the background, and an entry would wait for it.
    store.setState({ isDiscovering: false });
  }

  return { store, startScan, restartScan, getLatestSignals };
}

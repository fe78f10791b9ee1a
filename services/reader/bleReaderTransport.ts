import { BleManager } from 'react-native-ble-plx';

import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { exchangePacket } from './bleExchange';
import { createBlePermission } from './blePermission';
import { startBleScan } from './bleScan';
import { openSettings } from './bleStatus';
import type { ReaderTransport, ScanObserver } from './ReaderTransport';
import { createScanRateLimiter } from './scanRateLimiter';

/** The library runs one scan at a time, so stop a scan before starting the next. */
export function createBleReaderTransport(storage: KeyValueStorage): ReaderTransport {
  const permission = createBlePermission(storage);
  const rateLimiter = createScanRateLimiter();
  let manager: BleManager | undefined;
  let activeObserver: ScanObserver | null = null;
  let stopBleScan: (() => void) | null = null;

  /** Constructs the manager on first use, because that shows the iOS permission prompt. */
  function getManager(): BleManager {
    manager ??= new BleManager();
    return manager;
  }

  async function startScanIfPermitted(): Promise<void> {
    const blockingStatus = await permission.getBlockingStatus();
    if (activeObserver === null) return;
    if (blockingStatus) activeObserver.onStatusChange(blockingStatus);
    else stopBleScan ??= startBleScan(getManager(), rateLimiter, activeObserver);
  }

  function stopScan(): void {
    stopBleScan?.();
    stopBleScan = null;
    activeObserver = null;
  }

  return {
    startScan(observer) {
      activeObserver = observer;
      void startScanIfPermitted();
      return stopScan;
    },
    async requestPermission() {
      await permission.requestPermission();
      await startScanIfPermitted();
    },
    openSettings,
    sendPacket: (peripheralId, packet) => exchangePacket(getManager(), peripheralId, packet),
  };
}

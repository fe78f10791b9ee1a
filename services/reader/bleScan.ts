import { MINUTE_MS, SECOND_MS } from '@varco/domain/common/calendar';
import { ScanMode, type BleError, type BleManager, type Device } from 'react-native-ble-plx';

import { READER_SERVICE_UUID } from './bleProtocol';
import { getAdapterStatus, getScanErrorStatus } from './bleStatus';
import type { ReaderAdvertisement, ScanObserver } from './ReaderTransport';
import type { ScanRateLimiter } from './scanRateLimiter';

/** With the defaults, a reader is reported once (iOS) or too rarely (Android) to stay in range. */
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

/** Android downgrades a long-running scan. */
export const SCAN_RESTART_INTERVAL_MS = 4 * MINUTE_MS;
/** No event announces that location was switched on, so a failed scan is retried. */
export const SCAN_RETRY_DELAY_MS = 2 * SECOND_MS;
/** `startDeviceScan` resolves even if the scan fails; only the absence of an error confirms it. */
export const SCAN_CONFIRMATION_DELAY_MS = 500;

function parseAdvertisement(device: Device): ReaderAdvertisement | null {
  // `name` may be cached from an earlier connection; `localName` is the advertised one.
  const bleName = (device.localName ?? device.name)?.trim();
  // iOS reports an unavailable RSSI as 127.
  if (!bleName || device.rssi === null || device.rssi >= 0) return null;
  return { peripheralId: device.id, bleName, rssi: device.rssi };
}

/** Scans whenever the adapter is powered on. Returns the function that stops it. */
export function startBleScan(
  manager: BleManager,
  rateLimiter: ScanRateLimiter,
  observer: ScanObserver,
): () => void {
  let isScanning = false;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let confirmationTimer: ReturnType<typeof setTimeout> | undefined;

  function stopDeviceScan(): void {
    clearTimeout(restartTimer);
    clearTimeout(confirmationTimer);
    if (!isScanning) return;
    isScanning = false;
    // Rejects only when the native client is destroyed, which also ends the scan.
    manager.stopDeviceScan().catch(() => undefined);
  }

  function restartDeviceScan(): void {
    stopDeviceScan();
    const startDelayMs = rateLimiter.getStartDelayMs();
    if (startDelayMs > 0) {
      restartTimer = setTimeout(restartDeviceScan, startDelayMs);
      return;
    }
    isScanning = true;
    rateLimiter.recordStart();
    restartTimer = setTimeout(restartDeviceScan, SCAN_RESTART_INTERVAL_MS);
    confirmationTimer = setTimeout(
      () => observer.onStatusChange('ready'),
      SCAN_CONFIRMATION_DELAY_MS,
    );
    manager
      .startDeviceScan([READER_SERVICE_UUID], SCAN_OPTIONS, handleScanEvent)
      .catch(handleScanError);
  }

  function handleScanEvent(error: BleError | null, device: Device | null): void {
    if (error) handleScanError(error);
    const advertisement = device && parseAdvertisement(device);
    if (advertisement) observer.onAdvertisement(advertisement);
  }

  function handleScanError(error: BleError): void {
    if (!isScanning) return;
    stopDeviceScan();
    restartTimer = setTimeout(restartDeviceScan, SCAN_RETRY_DELAY_MS);
    const status = getScanErrorStatus(error);
    if (status) {
      rateLimiter.discardLastStart();
      observer.onStatusChange(status);
    }
  }

  const stateSubscription = manager.onStateChange((state) => {
    const status = getAdapterStatus(state);
    if (status) observer.onStatusChange(status);
    if (status !== 'ready') stopDeviceScan();
    else if (!isScanning) restartDeviceScan();
  }, true);

  return () => {
    stateSubscription.remove();
    stopDeviceScan();
  };
}

import { useIsFocused } from '@react-navigation/native';
import { SECOND_MS } from '@varco/domain/common/calendar';
import { useEffect, useState } from 'react';

import { createReaderScanner, type ReaderScanner } from '@/services/reader/readerScanner';

import { useIsForeground } from '../useIsForeground';
import { useServices } from '../useServices';

/**
 * Android refuses a sixth scan start within 30 s. Starts that navigation causes are at least this
 * far apart, so they cannot reach that limit.
 */
export const BLUR_GRACE_PERIOD_MS = 8 * SECOND_MS;

/**
 * Scans while `isEnabled` and the app is in the foreground, from when the screen gains focus until
 * `BLUR_GRACE_PERIOD_MS` after it loses it. Every start reads the Bluetooth status again, which
 * picks up a change made in the system settings. With `isHandsFreeActive`, neither focus nor the
 * foreground is required.
 */
export function useReaderScan(isEnabled: boolean, isHandsFreeActive = false): ReaderScanner {
  const { readerTransport } = useServices();
  const [scanner] = useState(() => createReaderScanner(readerTransport));
  const [isScanning, setIsScanning] = useState(false);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  // Without focus a running scan continues, but none starts.
  const isScreenActive = isForeground && (isFocused || isScanning);
  const shouldScan = isEnabled && (isScreenActive || isHandsFreeActive);
  if (shouldScan !== isScanning) setIsScanning(shouldScan);

  useEffect(() => {
    if (isFocused || isHandsFreeActive) return undefined;
    const timer = setTimeout(() => setIsScanning(false), BLUR_GRACE_PERIOD_MS);
    return () => clearTimeout(timer);
  }, [isFocused, isHandsFreeActive]);

  useEffect(() => (isScanning ? scanner.startScan() : undefined), [scanner, isScanning]);

  return scanner;
}

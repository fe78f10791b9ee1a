import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { createReaderScanner, type ReaderScanner } from '@/services/reader/readerScanner';

import { useIsForeground } from '../useIsForeground';
import { useServices } from '../useServices';

/**
 * Scans while `isEnabled`, the screen is focused and the app is in the foreground. Every start
 * reads the Bluetooth status again, which picks up a change made in the system settings.
 */
export function useReaderScan(isEnabled: boolean): ReaderScanner {
  const { readerTransport } = useServices();
  const [scanner] = useState(() => createReaderScanner(readerTransport));
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const shouldScan = isEnabled && isFocused && isForeground;

  useEffect(() => (shouldScan ? scanner.startScan() : undefined), [scanner, shouldScan]);

  return scanner;
}

import type { Reader } from '@varco/domain/access/reader';
import { findRegisteredReader, selectNearestReader } from '@varco/domain/access/readerSelection';
import type { ReaderSignal } from '@varco/domain/access/readerSignal';
import { useStore } from 'zustand';

import type { ReaderScanner } from '@/services/reader/readerScanner';

import { useSession } from '../useSession';

export interface DetectedReader extends ReaderSignal {
  /** Null when `bleName` is not registered at the member's centre. */
  reader: Reader | null;
  isNearest: boolean;
}

export function useDetectedReaders(scanner: ReaderScanner): DetectedReader[] {
  const { readers } = useSession();
  const signals = useStore(scanner.store, (state) => state.signals);
  const snapshotAt = useStore(scanner.store, (state) => state.snapshotAt);
  const nearestReader = selectNearestReader(signals, readers, snapshotAt);

  return signals.map((signal) => ({
    ...signal,
    reader: findRegisteredReader(signal, readers),
    isNearest: signal.peripheralId === nearestReader?.peripheralId,
  }));
}

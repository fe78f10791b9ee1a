import type { EpochMs } from '../common/fields';
import type { Reader, ReaderKind } from './reader';
import { isRssiInRange, isSignalExpired, type ReaderSignal } from './readerSignal';

/** A reader of the member's centre that is in range, and may therefore receive a packet. */
interface TargetReader {
  peripheralId: string;
  reader: Reader;
}

export interface ReaderCriteria {
  /** Restricts the selection to this peripheral. */
  peripheralId?: string;
  /** A reader of this kind takes precedence over nearer readers of other kinds. */
  preferredKind?: ReaderKind;
}

export function findRegisteredReader(signal: ReaderSignal, readers: Reader[]): Reader | null {
  return readers.find((reader) => reader.bleName === signal.bleName) ?? null;
}

/** Returns the reader with the highest RSSI among the `readers` in range that meet `criteria`. */
export function selectNearestReader(
  signals: ReaderSignal[],
  readers: Reader[],
  now: EpochMs,
  { peripheralId, preferredKind }: ReaderCriteria = {},
): TargetReader | null {
  const candidates = signals
    .filter((signal) => isRssiInRange(signal.rssi) && !isSignalExpired(signal, now))
    .filter((signal) => peripheralId === undefined || signal.peripheralId === peripheralId)
    .sort((first, second) => second.rssi - first.rssi)
    .flatMap((signal) => {
      const reader = findRegisteredReader(signal, readers);
      return reader ? [{ peripheralId: signal.peripheralId, reader }] : [];
    });
  return candidates.find(({ reader }) => reader.kind === preferredKind) ?? candidates[0] ?? null;
}

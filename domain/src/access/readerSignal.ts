import { SECOND_MS } from '../common/calendar';
import type { EpochMs } from '../common/fields';

const MIN_RSSI_DBM = -90;
export const SIGNAL_MAX_AGE_MS = 5 * SECOND_MS;

const SIGNAL_LEVEL_THRESHOLDS_DBM = [MIN_RSSI_DBM, -83, -73, -63];
export const MAX_SIGNAL_LEVEL = SIGNAL_LEVEL_THRESHOLDS_DBM.length;

/** The latest advertisement of one peripheral. */
export interface ReaderSignal {
  peripheralId: string;
  bleName: string;
  rssi: number;
  /** When the peripheral last advertised with at least `MIN_RSSI_DBM`. */
  seenAt: EpochMs;
}

export function isSignalExpired(signal: ReaderSignal, now: EpochMs): boolean {
  return now - signal.seenAt > SIGNAL_MAX_AGE_MS;
}

export function isRssiInRange(rssi: number): boolean {
  return rssi >= MIN_RSSI_DBM;
}

/** Returns 0 when `rssi` is out of range, otherwise 1 to `MAX_SIGNAL_LEVEL`. */
export function getSignalLevel(rssi: number): number {
  return SIGNAL_LEVEL_THRESHOLDS_DBM.filter((threshold) => rssi >= threshold).length;
}

/**
 * Returns `signals` in the order of `previousSignals`, followed by the new ones, strongest first.
 * RSSI jitters by several dBm, so sorting all of them would reorder the list during a tap.
 */
export function orderSignals(
  signals: ReaderSignal[],
  previousSignals: ReaderSignal[],
): ReaderSignal[] {
  const previousIds = previousSignals.map((signal) => signal.peripheralId);

  function getSortIndex(signal: ReaderSignal): number {
    const index = previousIds.indexOf(signal.peripheralId);
    return index === -1 ? previousIds.length : index;
  }

  return [...signals].sort(
    (first, second) => getSortIndex(first) - getSortIndex(second) || second.rssi - first.rssi,
  );
}

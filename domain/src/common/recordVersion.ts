import type { EpochMs } from './fields';

export interface RecordVersion {
  /** The edit time, which decides between two versions. Absent on types that are never edited. */
  updatedAt?: EpochMs;
}

type OptionalVersion = RecordVersion | null | undefined;

/** Decides every conflict: the last edit wins, and on a tie `currentVersion` stays. */
export function isLaterVersion(version: RecordVersion, currentVersion: OptionalVersion): boolean {
  return !currentVersion || (version.updatedAt ?? 0) > (currentVersion.updatedAt ?? 0);
}

/** Returns an edit time that follows all of `previousVersions`, even when the clock is behind. */
export function getNextEditTime(previousVersions: OptionalVersion[], now: EpochMs): EpochMs {
  return Math.max(now, ...previousVersions.map((version) => (version?.updatedAt ?? 0) + 1));
}

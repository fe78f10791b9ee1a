import type { EpochMs } from '@varco/domain/common/fields';
import { syncCursorSchema } from '@varco/domain/common/syncCursor';
import type { RefusalReason } from '@varco/domain/refusalReason';
import { z } from 'zod';

export interface SyncableRecord {
  id: string;
  /** The edit time, which decides between two versions. Absent on types that are never edited. */
  updatedAt?: EpochMs;
}

/** A version saved on this phone that the server has not accepted. */
export interface PendingEntry<Data> {
  record: Data;
  /** Set when the server refused this version, which is then not uploaded again. */
  refusalReason: RefusalReason | null;
}

export type SyncStatus = 'synced' | 'pending' | 'refused';

export interface RecordEntry<Data> extends PendingEntry<Data> {
  syncStatus: SyncStatus;
}

export const downloadProgressSchema = z.object({
  cursor: syncCursorSchema,
  /** True once any download has reached its last page. */
  hasFullHistory: z.boolean(),
});
export type DownloadProgress = z.infer<typeof downloadProgressSchema>;

export interface CollectionState<Data> {
  /** The server's copies, by id. Complete only while `isLoaded` is true. */
  syncedRecords: ReadonlyMap<string, Data>;
  /** The upload queue, by id. An entry hides the synced record with the same id. */
  pendingEntries: ReadonlyMap<string, PendingEntry<Data>>;
  downloadProgress: DownloadProgress | null;
  isLoaded: boolean;
}

/** Adds `records` to `currentRecords`, except where a late response would replace a later edit. */
export function mergeRecords<Data extends SyncableRecord>(
  currentRecords: ReadonlyMap<string, Data>,
  records: Data[],
): ReadonlyMap<string, Data> {
  if (records.length === 0) return currentRecords;
  const mergedRecords = new Map(currentRecords);
  for (const record of omitStaleRecords(currentRecords, records)) {
    mergedRecords.set(record.id, record);
  }
  return mergedRecords;
}

export function omitStaleRecords<Data extends SyncableRecord>(
  currentRecords: ReadonlyMap<string, Data>,
  records: Data[],
): Data[] {
  return records.filter(
    ({ id, updatedAt = 0 }) => updatedAt >= (currentRecords.get(id)?.updatedAt ?? 0),
  );
}

/** Returns the current version of every record, in no particular order. */
export function listEntries<Data extends SyncableRecord>({
  syncedRecords,
  pendingEntries,
}: Pick<CollectionState<Data>, 'syncedRecords' | 'pendingEntries'>): RecordEntry<Data>[] {
  const entries = new Map<string, RecordEntry<Data>>();
  for (const [id, record] of syncedRecords) {
    entries.set(id, { record, refusalReason: null, syncStatus: 'synced' });
  }
  for (const [id, entry] of pendingEntries) {
    entries.set(id, { ...entry, syncStatus: entry.refusalReason ? 'refused' : 'pending' });
  }
  return [...entries.values()];
}

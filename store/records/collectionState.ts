import { isLaterVersion, type RecordVersion } from '@varco/domain/common/recordVersion';
import { syncCursorSchema } from '@varco/domain/common/syncCursor';
import type { RefusalReason } from '@varco/domain/refusalReason';
import { z } from 'zod';

export interface SyncableRecord extends RecordVersion {
  id: string;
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
  /** The ids of the stored queue entries that are unreadable. */
  corruptPendingIds: string[];
  downloadProgress: DownloadProgress | null;
  isLoaded: boolean;
}

/** Returns `currentRecords` itself when `records` holds nothing new, so that no screen renders. */
export function mergeRecords<Data extends SyncableRecord>(
  currentRecords: ReadonlyMap<string, Data>,
  records: Data[],
): ReadonlyMap<string, Data> {
  const laterRecords = omitStaleRecords(currentRecords, records);
  if (laterRecords.length === 0) return currentRecords;
  const mergedRecords = new Map(currentRecords);
  for (const record of laterRecords) mergedRecords.set(record.id, record);
  return mergedRecords;
}

/** Omits every record of which `currentRecords` holds the same or a later version. */
export function omitStaleRecords<Data extends SyncableRecord>(
  currentRecords: ReadonlyMap<string, Data>,
  records: Data[],
): Data[] {
  return records.filter((record) => isLaterVersion(record, currentRecords.get(record.id)));
}

/** Returns `pendingEntries` itself when `ids` is empty, so that no screen renders. */
export function omitPendingEntries<Data>(
  pendingEntries: ReadonlyMap<string, PendingEntry<Data>>,
  ids: string[],
): ReadonlyMap<string, PendingEntry<Data>> {
  if (ids.length === 0) return pendingEntries;
  return new Map([...pendingEntries].filter(([id]) => !ids.includes(id)));
}

type RecordMaps<Data> = Pick<CollectionState<Data>, 'syncedRecords' | 'pendingEntries'>;

/** Returns the current version of every record, in no particular order. */
export function listEntries<Data>({
  syncedRecords,
  pendingEntries,
}: RecordMaps<Data>): RecordEntry<Data>[] {
  const entries = new Map<string, RecordEntry<Data>>();
  for (const [id, record] of syncedRecords) {
    entries.set(id, { record, refusalReason: null, syncStatus: 'synced' });
  }
  for (const [id, entry] of pendingEntries) {
    entries.set(id, { ...entry, syncStatus: entry.refusalReason ? 'refused' : 'pending' });
  }
  return [...entries.values()];
}

export type EntrySelector<Data> = (state: RecordMaps<Data>) => RecordEntry<Data>[];

/** Memoizes `listEntries`, so that all subscribers of one collection share one list. */
export function createEntrySelector<Data>(): EntrySelector<Data> {
  let cache: (RecordMaps<Data> & { entries: RecordEntry<Data>[] }) | null = null;
  return ({ syncedRecords, pendingEntries }) => {
    if (cache?.syncedRecords !== syncedRecords || cache.pendingEntries !== pendingEntries) {
      const entries = listEntries({ syncedRecords, pendingEntries });
      cache = { syncedRecords, pendingEntries, entries };
    }
    return cache.entries;
  };
}

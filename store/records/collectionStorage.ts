import { refusalReasonSchema } from '@varco/domain/refusalReason';
import { z } from 'zod';

import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import {
  getUserKey,
  parseVersioned,
  serializeVersioned,
  type StorageFormat,
} from '../versionedStorage';
import {
  downloadProgressSchema,
  type DownloadProgress,
  type PendingEntry,
  type SyncableRecord,
} from './collectionState';
import { createStorageTable } from './storageTable';

const PROGRESS_FORMAT = { version: 1, schema: downloadProgressSchema };

export interface CollectionSettings<Data> {
  storage: KeyValueStorage;
  userId: string;
  recordType: string;
  format: StorageFormat<Data>;
}

interface CollectionStorage<Data> {
  readPendingEntries(): Promise<{ values: PendingEntry<Data>[]; corruptIds: string[] }>;
  writePendingEntry(entry: PendingEntry<Data>): Promise<void>;
  removePendingEntries(ids: string[]): Promise<void>;
  readSyncedRecord(id: string): Promise<Data | null>;
  readSyncedData(): Promise<{ records: Data[]; downloadProgress: DownloadProgress | null }>;
  writeSyncedRecords(records: Data[]): Promise<void>;
  writeDownloadProgress(progress: DownloadProgress): Promise<void>;
  clearSyncedData(): Promise<void>;
}

/** Pending and synced records have separate key prefixes, so the upload queue is read by itself. */
export function createCollectionStorage<Data extends SyncableRecord>({
  storage,
  userId,
  recordType,
  format,
}: CollectionSettings<Data>): CollectionStorage<Data> {
  const keyPrefix = getUserKey(userId, `records/${recordType}`);
  const progressKey = `${keyPrefix}/downloadProgress`;
  const syncedTable = createStorageTable(storage, `${keyPrefix}/synced/`, format);
  const pendingTable = createStorageTable<PendingEntry<Data>>(storage, `${keyPrefix}/pending/`, {
    version: format.version,
    schema: z.object({ record: format.schema, refusalReason: refusalReasonSchema.nullable() }),
  });

  return {
    readPendingEntries: () => pendingTable.readValues(),
    writePendingEntry: (entry) => pendingTable.writeValues([[entry.record.id, entry]]),
    removePendingEntries: (ids) => pendingTable.removeValues(ids),
    readSyncedRecord: (id) => syncedTable.readValue(id),
    async readSyncedData() {
      const { values: records, corruptIds } = await syncedTable.readValues();
      if (corruptIds.length > 0) {
        // Without a cursor, the next download restores the corrupt records.
        await storage.removeItem(progressKey);
        await syncedTable.removeValues(corruptIds);
      }
      const downloadProgress = parseVersioned(PROGRESS_FORMAT, await storage.getItem(progressKey));
      return { records, downloadProgress };
    },
    writeSyncedRecords: (records) =>
      syncedTable.writeValues(records.map((record) => [record.id, record])),
    writeDownloadProgress: (progress) =>
      storage.setItem(progressKey, serializeVersioned(PROGRESS_FORMAT, progress)),
    async clearSyncedData() {
      // The cursor goes first: one that outlived its records would hide them from every download.
      await storage.removeItem(progressKey);
      await syncedTable.clearValues();
    },
  };
}

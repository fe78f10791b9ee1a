import type { EpochMs } from '@varco/domain/common/fields';
import { getNextEditTime, isLaterVersion } from '@varco/domain/common/recordVersion';
import type { RecordPage } from '@varco/domain/common/syncCursor';
import type { RefusalReason } from '@varco/domain/refusalReason';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialQueue } from '../serialQueue';
import {
  createEntrySelector,
  mergeRecords,
  omitPendingEntries,
  omitStaleRecords,
  type CollectionState,
  type EntrySelector,
  type PendingEntry,
  type SyncableRecord,
} from './collectionState';
import { createCollectionStorage, type CollectionSettings } from './collectionStorage';

/** One user's records of one type. Every change reaches storage before it reaches `state`. */
export interface RecordCollection<Data> {
  state: StoreApi<CollectionState<Data>>;
  selectEntries: EntrySelector<Data>;
  /** Reads the upload queue from storage, once, without reading the history. */
  loadPendingEntries: () => Promise<void>;
  /** Reads the upload queue and the history from storage, once. */
  loadRecords: () => Promise<void>;
  /** Resolves once `record` is stored as pending. */
  saveRecord: (record: Data) => Promise<void>;
  /** Saves `fields` with an `updatedAt` later than that of every version on this phone. */
  saveEdit: (fields: Pick<SyncableRecord, 'id'>, now: EpochMs) => Promise<void>;
  /** Calls `listener` after every save. Returns the function that removes it. */
  addSaveListener: (listener: () => void) => () => void;
  /** Stores `serverRecord` and dequeues its pending version, unless that is a later edit. */
  confirmUpload: (serverRecord: Data) => Promise<void>;
  /** Marks `entry` as refused, unless the record was saved again meanwhile. */
  markRefused: (entry: PendingEntry<Data>, refusalReason: RefusalReason) => Promise<void>;
  /** Removes the queue entries of `corruptPendingIds`, except those that were saved again. */
  discardCorruptEntries: () => Promise<void>;
  storePage: (page: RecordPage<Data>) => Promise<void>;
  /** Removes the synced records and the cursor, and keeps the upload queue. */
  clearSyncedData: () => Promise<void>;
}

export function createRecordCollection<Data extends SyncableRecord>(
  settings: CollectionSettings<Data>,
): RecordCollection<Data> {
  const storage = createCollectionStorage(settings);
  const enqueueOperation = createSerialQueue();
  // Reading the history has its own queue, so that a save does not wait for it.
  const enqueueHistoryOperation = createSerialQueue();
  const state = createStore<CollectionState<Data>>(() => ({
    syncedRecords: new Map(),
    pendingEntries: new Map(),
    corruptPendingIds: [],
    downloadProgress: null,
    isLoaded: false,
  }));
  const saveListeners = new Set<() => void>();
  let hasLoadedPendingEntries = false;

  function isCurrentEntry(entry: PendingEntry<Data>): boolean {
    return state.getState().pendingEntries.get(entry.record.id) === entry;
  }

  async function loadPendingEntries(): Promise<void> {
    if (hasLoadedPendingEntries) return;
    const { values: entries, corruptIds } = await storage.readPendingEntries();
    const pendingEntries = new Map(entries.map((entry) => [entry.record.id, entry]));
    state.setState({ pendingEntries, corruptPendingIds: corruptIds });
    hasLoadedPendingEntries = true;
  }

  async function loadRecords(): Promise<void> {
    if (state.getState().isLoaded) return;
    await enqueueOperation(loadPendingEntries);
    const { records, downloadProgress } = await storage.readSyncedData();
    const syncedRecords = mergeRecords(state.getState().syncedRecords, records);
    state.setState({ syncedRecords, downloadProgress, isLoaded: true });
  }

  async function storePendingEntry(entry: PendingEntry<Data>): Promise<void> {
    await storage.writePendingEntry(entry);
    const pendingEntries = new Map(state.getState().pendingEntries).set(entry.record.id, entry);
    state.setState({ pendingEntries });
  }

  async function saveRecord(record: SyncableRecord): Promise<void> {
    // A record that the schema rejects would be unreadable after a restart, so its save fails now.
    await storePendingEntry({ record: settings.format.schema.parse(record), refusalReason: null });
    saveListeners.forEach((listener) => listener());
  }

  async function saveEdit(fields: Pick<SyncableRecord, 'id'>, now: EpochMs): Promise<void> {
    await loadPendingEntries();
    const pendingRecord = state.getState().pendingEntries.get(fields.id)?.record;
    // Read from storage, because a save does not wait for the history to load.
    const syncedRecord = await storage.readSyncedRecord(fields.id);
    await saveRecord({ ...fields, updatedAt: getNextEditTime([pendingRecord, syncedRecord], now) });
  }

  function addSaveListener(listener: () => void): () => void {
    saveListeners.add(listener);
    return () => saveListeners.delete(listener);
  }

  function supersedesPendingEntry(serverRecord: Data): boolean {
    const entry = state.getState().pendingEntries.get(serverRecord.id);
    return entry !== undefined && !isLaterVersion(entry.record, serverRecord);
  }

  async function storeSyncedRecords(records: Data[]): Promise<void> {
    await storage.writeSyncedRecords(omitStaleRecords(state.getState().syncedRecords, records));
    // Includes refused entries, which would otherwise hide another phone's later edit forever.
    const supersededIds = records.filter(supersedesPendingEntry).map(({ id }) => id);
    await storage.removePendingEntries(supersededIds);

    state.setState(({ syncedRecords, pendingEntries }) => ({
      syncedRecords: mergeRecords(syncedRecords, records),
      pendingEntries: omitPendingEntries(pendingEntries, supersededIds),
    }));
  }

  async function markRefused(entry: PendingEntry<Data>, reason: RefusalReason): Promise<void> {
    if (isCurrentEntry(entry)) await storePendingEntry({ ...entry, refusalReason: reason });
  }

  async function discardCorruptEntries(): Promise<void> {
    const { corruptPendingIds, pendingEntries } = state.getState();
    await storage.removePendingEntries(corruptPendingIds.filter((id) => !pendingEntries.has(id)));
    state.setState({ corruptPendingIds: [] });
  }

  async function storePage({ records, cursor, hasMore }: RecordPage<Data>): Promise<void> {
    await storeSyncedRecords(records);
    const hadFullHistory = state.getState().downloadProgress?.hasFullHistory ?? false;
    const downloadProgress = { cursor, hasFullHistory: hadFullHistory || !hasMore };
    await storage.writeDownloadProgress(downloadProgress);
    state.setState({ downloadProgress });
  }

  async function clearSyncedData(): Promise<void> {
    await storage.clearSyncedData();
    state.setState({ syncedRecords: new Map(), downloadProgress: null });
  }

  return {
    state,
    selectEntries: createEntrySelector(),
    loadPendingEntries: () => enqueueOperation(loadPendingEntries),
    loadRecords: () => enqueueHistoryOperation(loadRecords),
    saveRecord: (record) => enqueueOperation(() => saveRecord(record)),
    saveEdit: (fields, now) => enqueueOperation(() => saveEdit(fields, now)),
    addSaveListener,
    confirmUpload: (serverRecord) => enqueueOperation(() => storeSyncedRecords([serverRecord])),
    markRefused: (entry, reason) => enqueueOperation(() => markRefused(entry, reason)),
    discardCorruptEntries: () => enqueueOperation(discardCorruptEntries),
    storePage: (page) => enqueueOperation(() => storePage(page)),
    clearSyncedData: () => enqueueHistoryOperation(() => enqueueOperation(clearSyncedData)),
  };
}

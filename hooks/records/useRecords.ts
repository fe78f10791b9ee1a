import { useEffect } from 'react';
import { useStore } from 'zustand';

import { reconnectFirestore } from '@/api/firebaseClients';
import type { RecordEntry } from '@/store/records/collectionState';
import type { RecordCollection } from '@/store/records/recordCollection';
import type { RecordsByType, RecordType } from '@/store/records/recordStore';

import { useMemberRuntime } from '../useMemberRuntime';
import { useServices } from '../useServices';

export interface RecordsResult<Data> {
  /** The records on this phone, pending ones included. */
  entries: RecordEntry<Data>[];
  /** False while the history is being read from storage, or until its first download completes. */
  hasFullHistory: boolean;
  /** True while `hasFullHistory` is false and nothing has failed. */
  isLoading: boolean;
  /** Why the latest load or download failed, or null. */
  error: unknown;
  refreshRecords: () => Promise<void>;
}

/** Loads the member's records of `type` after the first render, and keeps them current. */
export function useRecords<Type extends RecordType>(
  type: Type,
): RecordsResult<RecordsByType[Type]> {
  const { firebase } = useServices();
  const { recordStore, syncEngines } = useMemberRuntime();
  const collection: RecordCollection<RecordsByType[Type]> = recordStore.collections[type];
  const { state: syncState, refreshStaleRecords } = syncEngines[type];
  const entries = useStore(collection.state, collection.selectEntries);
  const hasFullHistory = useStore(
    collection.state,
    (state) => state.downloadProgress?.hasFullHistory ?? false,
  );
  const error = useStore(syncState, (state) => state.refreshError);

  useEffect(() => {
    void refreshStaleRecords();
  }, [refreshStaleRecords]);

  function refreshRecords(): Promise<void> {
    if (error !== null) void reconnectFirestore(firebase);
    return syncEngines[type].refreshRecords();
  }

  const isLoading = !hasFullHistory && error === null;
  return { entries, hasFullHistory, isLoading, error, refreshRecords };
}

import { MINUTE_MS } from '@varco/domain/common/calendar';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { BackendError } from '@/api/BackendError';
import type { NetworkMonitor } from '@/services/network/NetworkMonitor';
import type { RecordCollection } from '@/store/records/recordCollection';

import { createRetryingTask, type RetryingTask } from '../retryingTask';
import type { RecordRemote } from './RecordRemote';
import { downloadChanges, flushUploadQueue } from './transfers';

export const STALE_TIME_MS = MINUTE_MS;

interface SyncEngineSettings<Data> {
  collection: RecordCollection<Data>;
  remote: RecordRemote<Data>;
  networkMonitor: NetworkMonitor;
}

/** Synchronizes one collection with its remote. */
export interface SyncEngine {
  /** `refreshError` is why the latest load or download failed, or null. */
  state: StoreApi<{ refreshError: unknown }>;
  /** Uploads now, and on every save, reconnection and return to the foreground. */
  startSync: () => void;
  /** Returns at once. The responses to requests in flight are discarded. */
  stopSync: () => void;
  /**
   * Loads the history and downloads its changes, now and on every later reconnection and return to
   * the foreground. Never rejects: a failure sets `refreshError`.
   */
  refreshRecords: () => Promise<void>;
  /** Calls `refreshRecords`, unless a refresh started within `STALE_TIME_MS` and has not failed. */
  refreshStaleRecords: () => Promise<void>;
}

export function createSyncEngine<Data>(settings: SyncEngineSettings<Data>): SyncEngine {
  const { collection, remote, networkMonitor } = settings;
  const state = createStore<{ refreshError: unknown }>(() => ({ refreshError: null }));
  let abortController: AbortController | null = null;
  let refreshTask: RetryingTask | null = null;
  let isHistoryRequested = false;
  let refreshStartedAt = -Infinity;

  async function attemptUpload(signal: AbortSignal): Promise<void> {
    await collection.loadPendingEntries();
    if (networkMonitor.isConnected()) await flushUploadQueue({ collection, remote, signal });
  }

  async function attemptRefresh(signal: AbortSignal): Promise<void> {
    refreshStartedAt = Date.now();
    try {
      await collection.loadRecords();
      if (!networkMonitor.isConnected()) {
        throw new BackendError('networkUnavailable', 'networkMonitor.isConnected() is false');
      }
      await downloadChanges({ collection, remote, signal });
      state.setState({ refreshError: null });
    } catch (error) {
      state.setState({ refreshError: error });
      throw error;
    }
  }

  function stopSync(): void {
    abortController?.abort();
  }

  function startSync(): void {
    stopSync();
    abortController = new AbortController();
    const { signal } = abortController;
    const uploadTask = createRetryingTask(() => attemptUpload(signal), signal);
    refreshTask = createRetryingTask(() => attemptRefresh(signal), signal);

    function requestSync(): void {
      void uploadTask.requestRun();
      if (isHistoryRequested) void refreshTask?.requestRun();
    }

    const removeSaveListener = collection.addSaveListener(() => void uploadTask.requestRun());
    const removeNetworkListener = networkMonitor.addListener((isConnected) => {
      if (isConnected) requestSync();
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') requestSync();
    });
    signal.addEventListener('abort', () => {
      removeSaveListener();
      removeNetworkListener();
      appStateSubscription.remove();
    });
    requestSync();
  }

  async function refreshRecords(): Promise<void> {
    isHistoryRequested = true;
    // A retry that the user asked for shows as loading. Automatic ones leave the error in place.
    state.setState({ refreshError: null });
    await refreshTask?.requestRun();
  }

  async function refreshStaleRecords(): Promise<void> {
    const isStale = Date.now() - refreshStartedAt >= STALE_TIME_MS;
    if (isStale || state.getState().refreshError !== null) await refreshRecords();
  }

  return { state, startSync, stopSync, refreshRecords, refreshStaleRecords };
}

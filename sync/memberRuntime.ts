import type { DiaryDraft } from '@varco/domain/training/draft';

import { DIARY_DRAFT } from '@/store/diaryDraft';
import { DISMISSED_NOTICES } from '@/store/dismissedNotices';
import { HANDS_FREE_SETTINGS, type HandsFreeSettings } from '@/store/handsFreeSettings';
import { createPersistedStore, type PersistedStore } from '@/store/persistedStore';
import { createRecordStore, type RecordStore, type RecordType } from '@/store/records/recordStore';

import type { AppServices } from './AppServices';
import { createEditableRemote } from './records/editableRemote';
import { createPresenceRemote } from './records/presenceRemote';
import { createSyncEngine, type SyncEngine } from './records/syncEngine';

/** A signed-in member's stores, and the sync of their records. */
export interface MemberRuntime {
  recordStore: RecordStore;
  diaryDraftStore: PersistedStore<DiaryDraft | null>;
  dismissedNoticeStore: PersistedStore<string[]>;
  handsFreeSettingsStore: PersistedStore<HandsFreeSettings>;
  syncEngines: Record<RecordType, SyncEngine>;
  /** Returns the function that stops sync. */
  startSync: () => () => void;
  /** For sign-out: stops sync, then removes cursors and synced records. Keeps pending records. */
  clearSyncedData: () => Promise<void>;
}

export function createMemberRuntime(services: AppServices, userId: string): MemberRuntime {
  const { firebase, keyValueStorage, networkMonitor } = services;
  const recordStore = createRecordStore(keyValueStorage, userId);
  const diaryDraftStore = createPersistedStore(keyValueStorage, userId, DIARY_DRAFT);
  const dismissedNoticeStore = createPersistedStore(keyValueStorage, userId, DISMISSED_NOTICES);
  const handsFreeSettingsStore = createPersistedStore(keyValueStorage, userId, HANDS_FREE_SETTINGS);
  const syncEngines = {
    presences: createSyncEngine({
      collection: recordStore.collections.presences,
      remote: createPresenceRemote(firebase, userId),
      networkMonitor,
    }),
    diaryEntries: createSyncEngine({
      collection: recordStore.collections.diaryEntries,
      remote: createEditableRemote(firebase, userId, 'diaryEntries'),
      networkMonitor,
    }),
    measurements: createSyncEngine({
      collection: recordStore.collections.measurements,
      remote: createEditableRemote(firebase, userId, 'measurements'),
      networkMonitor,
    }),
  };

  function stopSync(): void {
    Object.values(syncEngines).forEach((engine) => engine.stopSync());
  }

  function startSync(): () => void {
    Object.values(syncEngines).forEach((engine) => engine.startSync());
    return stopSync;
  }

  async function clearSyncedData(): Promise<void> {
    stopSync();
    const collections = Object.values(recordStore.collections);
    await Promise.all(collections.map((collection) => collection.clearSyncedData()));
  }

  return {
    recordStore,
    diaryDraftStore,
    dismissedNoticeStore,
    handsFreeSettingsStore,
    syncEngines,
    startSync,
    clearSyncedData,
  };
}

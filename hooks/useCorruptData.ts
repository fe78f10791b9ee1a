import { useStore } from 'zustand';

import type { PersistedStore } from '@/store/persistedStore';
import type { RecordType } from '@/store/records/recordStore';

import { useMemberRuntime } from './useMemberRuntime';

/** The kinds of stored data that can exist on this phone alone. */
export type LocalDataKind = RecordType | 'diaryDraft' | 'handsFreeSettings';

interface CorruptData {
  isCorrupt: boolean;
  discardData: () => Promise<void>;
}

function useCorruptRecords(type: RecordType): CorruptData {
  const { state, discardCorruptEntries } = useMemberRuntime().recordStore.collections[type];
  const isCorrupt = useStore(state, ({ corruptPendingIds }) => corruptPendingIds.length > 0);
  return { isCorrupt, discardData: discardCorruptEntries };
}

function useCorruptValue<Value>(store: PersistedStore<Value>): CorruptData {
  const isCorrupt = useStore(store, (state) => state.isCorrupt);
  // The current value is the default, and writing it replaces the corrupt one.
  return { isCorrupt, discardData: () => store.getState().updateValue((value) => value) };
}

export function useCorruptData(): Record<LocalDataKind, CorruptData> {
  const { diaryDraftStore, handsFreeSettingsStore } = useMemberRuntime();
  return {
    presences: useCorruptRecords('presences'),
    diaryEntries: useCorruptRecords('diaryEntries'),
    measurements: useCorruptRecords('measurements'),
    diaryDraft: useCorruptValue(diaryDraftStore),
    handsFreeSettings: useCorruptValue(handsFreeSettingsStore),
  };
}

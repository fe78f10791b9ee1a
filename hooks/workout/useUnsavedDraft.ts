import { useIsFocused } from '@react-navigation/native';
import type { DiaryDraft } from '@varco/domain/training/draft';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useMemberRuntime } from '../useMemberRuntime';

interface UnsavedDraft {
  /** False until the stored draft has been read. */
  isRestored: boolean;
  draft: DiaryDraft | null;
}

function skipSubscription(): () => void {
  return () => {};
}

/** Returns the workout in progress. A covered screen does not render again while sets are logged. */
export function useUnsavedDraft(): UnsavedDraft {
  const { diaryDraftStore, recordStore } = useMemberRuntime();
  const { isRestored, value: draft } = useSyncExternalStore(
    useIsFocused() ? diaryDraftStore.subscribe : skipSubscription,
    diaryDraftStore.getState,
  );

  // A kill between saving the entry and removing its draft leaves both in storage.
  const isSaved = useStore(
    recordStore.collections.diaryEntries.state,
    ({ pendingEntries, syncedRecords }) =>
      draft !== null && (pendingEntries.has(draft.entryId) || syncedRecords.has(draft.entryId)),
  );

  return { isRestored, draft: isSaved ? null : draft };
}

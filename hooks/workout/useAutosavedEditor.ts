import type { DiaryDraft, DraftMode } from '@varco/domain/training/draft';
import { useEffect, useEffectEvent, useState } from 'react';

import { createDraftEditor, type DraftEditor } from '@/store/diaryDraftEditor';

import { useStoredDraftUpdate } from './useStoredDraftUpdate';

/** Creates the screen's editor. In `log` mode, every change is written to storage. */
export function useAutosavedEditor(mode: DraftMode, initialDraft: DiaryDraft): DraftEditor {
  const [editor] = useState(() => createDraftEditor(mode, initialDraft));
  const updateStoredDraft = useStoredDraftUpdate();

  // A rest can end while the screen is closing, and must not restore a saved or discarded draft.
  const storeDraft = useEffectEvent((draft: DiaryDraft) =>
    updateStoredDraft((storedDraft) =>
      storedDraft?.entryId === draft.entryId ? draft : storedDraft,
    ),
  );

  useEffect(() => {
    if (mode === 'edit') return undefined;
    return editor.subscribe(({ draft }) => storeDraft(draft));
  }, [editor, mode]);

  return editor;
}

import type { DiaryDraft, DraftMode, SetPath } from '@varco/domain/training/draft';
import { createStore, type StoreApi } from 'zustand';

export interface DraftEditorState {
  mode: DraftMode;
  draft: DiaryDraft;
  /** The invalid set that blocked the last completion or save. The next change clears it. */
  refusal: (SetPath & { action: 'complete' | 'save' }) | null;
  updateDraft: (getNextDraft: (draft: DiaryDraft) => DiaryDraft) => void;
}

export type DraftEditor = StoreApi<DraftEditorState>;

/** Creates the state of one open Diary Entry screen. Each row subscribes to its own set. */
export function createDraftEditor(mode: DraftMode, initialDraft: DiaryDraft): DraftEditor {
  return createStore<DraftEditorState>((setState) => ({
    mode,
    draft: initialDraft,
    refusal: null,
    updateDraft: (getNextDraft) =>
      setState(({ draft }) => ({ draft: getNextDraft(draft), refusal: null })),
  }));
}

import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { DraftEditor, DraftEditorState } from '@/store/diaryDraftEditor';

export const DraftEditorContext = createContext<DraftEditor | null>(null);

export function useDraftEditor(): DraftEditor {
  const editor = use(DraftEditorContext);
  if (!editor)
    throw new Error('useDraftEditor: no DraftEditorContext provider above this component');
  return editor;
}

/** Renders again only when the result of `selectValue` changes by shallow comparison. */
export function useDraftState<Value>(selectValue: (state: DraftEditorState) => Value): Value {
  return useStore(useDraftEditor(), useShallow(selectValue));
}

export function useDraftUpdate(): DraftEditorState['updateDraft'] {
  return useDraftEditor().getState().updateDraft;
}

import { StackActions } from '@react-navigation/native';

import { useEditorExit } from '../useEditorExit';
import { useDraftEditor, useDraftState } from './DraftEditorContext';

/** Closes the screen once `isSaved` is true. Until then, leaving a changed entry asks first. */
export function useDraftExit(isSaved: boolean): void {
  const { mode, draft: initialDraft } = useDraftEditor().getInitialState();
  const { entryId } = initialDraft;

  // A workout in progress is in storage, so leaving it loses nothing.
  const isDirty = useDraftState(({ draft }) => mode === 'edit' && draft !== initialDraft);
  const summaryAction = StackActions.replace('DiarySummary', { entryId, isNew: true });
  useEditorExit({ isDirty, isSaved, exitAction: mode === 'log' ? summaryAction : undefined });
}

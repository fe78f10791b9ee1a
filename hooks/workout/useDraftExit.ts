import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDiscardGuard } from '../useDiscardGuard';
import { useDraftEditor, useDraftState } from './DraftEditorContext';

/** Closes the screen once `isSaved` is true. Until then, leaving a changed entry asks first. */
export function useDraftExit(isSaved: boolean): void {
  const navigation = useNavigation();
  const { mode, draft: initialDraft } = useDraftEditor().getInitialState();
  const { entryId } = initialDraft;

  // A workout in progress is in storage, so leaving it loses nothing.
  const isDirty = useDraftState(({ draft }) => mode === 'edit' && draft !== initialDraft);
  useDiscardGuard(isDirty && !isSaved);

  useEffect(() => {
    if (!isSaved) return;
    if (mode === 'edit') navigation.goBack();
    else navigation.dispatch(StackActions.replace('DiarySummary', { entryId, isNew: true }));
  }, [isSaved, mode, entryId, navigation]);
}

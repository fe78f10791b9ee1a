import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useDiscardGuard } from './useDiscardGuard';

interface EditorExitOptions {
  isDirty: boolean;
  isSaved: boolean;
  /** Dispatched once `isSaved` is true. Omit it to go back. */
  exitAction?: NavigationAction;
}

/** Closes an editor screen once it has saved, and until then asks before discarding its edits. */
export function useEditorExit({ isDirty, isSaved, exitAction }: EditorExitOptions): void {
  const navigation = useNavigation();
  const closeEditor = useEffectEvent(() => {
    if (exitAction) navigation.dispatch(exitAction);
    else navigation.goBack();
  });

  // Navigation waits for the render that releases the guard.
  useDiscardGuard(isDirty && !isSaved);
  useEffect(() => {
    if (isSaved) closeEditor();
  }, [isSaved]);
}

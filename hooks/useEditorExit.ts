import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDiscardGuard } from './useDiscardGuard';

interface EditorStatus {
  isDirty: boolean;
  isSaved: boolean;
}

/** Closes an editor screen once it has saved, and until then asks before discarding its edits. */
export function useEditorExit({ isDirty, isSaved }: EditorStatus): void {
  const navigation = useNavigation();
  // Navigation waits for the render that releases the guard.
  useDiscardGuard(isDirty && !isSaved);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [navigation, isSaved]);
}

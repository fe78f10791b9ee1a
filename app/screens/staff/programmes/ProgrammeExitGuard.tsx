import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';

import type { ProgrammeForm } from '@/hooks/programmes/useProgrammeForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

interface ProgrammeExitGuardProps extends Pick<ProgrammeForm, 'control'> {
  isSaved: boolean;
}

/**
 * Asks before edits are discarded, and closes the editor once they are saved. As a component of its
 * own, it keeps a change of `isDirty` from rendering every exercise.
 */
export function ProgrammeExitGuard({ control, isSaved }: ProgrammeExitGuardProps): null {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });

  // Navigation waits for the render that releases the guard.
  useDiscardGuard(isDirty && !isSaved);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [navigation, isSaved]);

  return null;
}

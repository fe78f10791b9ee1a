import { useFormState } from 'react-hook-form';

import type { ProgrammeForm } from '@/hooks/programmes/useProgrammeForm';
import { useEditorExit } from '@/hooks/useEditorExit';

interface ProgrammeExitGuardProps extends Pick<ProgrammeForm, 'control'> {
  isSaved: boolean;
}

/**
 * Asks before edits are discarded, and closes the editor once they are saved. As a component of its
 * own, it keeps a change of `isDirty` from rendering every exercise.
 */
export function ProgrammeExitGuard({ control, isSaved }: ProgrammeExitGuardProps): null {
  const { isDirty } = useFormState({ control });
  useEditorExit({ isDirty, isSaved });
  return null;
}

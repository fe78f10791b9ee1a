import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';

import { useExitGuard } from './useExitGuard';

/** Asks before a back button or gesture closes the screen while `isDirty` is true. */
export function useDiscardGuard(isDirty: boolean): void {
  useExitGuard(isDirty, useDiscardConfirmation());
}

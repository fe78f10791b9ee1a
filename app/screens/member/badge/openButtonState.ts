import type { EntryPhase } from '@/hooks/badge/useEntryPhase';
import type { gradients } from '@/theme';

export type OpenButtonState = EntryPhase | 'disabled';

export const TONES_BY_STATE: Record<OpenButtonState, keyof typeof gradients> = {
  idle: 'accent',
  sending: 'accent',
  succeeded: 'success',
  failed: 'danger',
  disabled: 'neutral',
};

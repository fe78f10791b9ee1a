import type { IconName } from './Icon';

/** The tones of a toast or a banner. */
export type FeedbackTone = 'success' | 'danger' | 'warning' | 'info';

export const FEEDBACK_ICONS: Record<FeedbackTone, IconName> = {
  success: 'check-bold',
  danger: 'alert-circle-outline',
  warning: 'alert-outline',
  info: 'information-outline',
};

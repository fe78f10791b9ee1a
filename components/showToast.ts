import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import type { FeedbackTone } from './feedbackTone';
import type { IconName } from './Icon';

const MIN_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 70;

const HAPTICS_BY_TONE: Record<FeedbackTone, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  danger: () => notificationAsync(NotificationFeedbackType.Error),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  info: () => selectionAsync(),
};

export interface ToastContent {
  tone: FeedbackTone;
  title: string;
  message?: string;
  icon?: IconName;
}

export function getToastText({ title, message }: Pick<ToastContent, 'title' | 'message'>): string {
  return [title, message].filter(Boolean).join('. ');
}

/** Shows `content` in the topmost `ToastHost`, announces it and plays the haptic of its tone. */
export function showToast(content: ToastContent): void {
  const text = getToastText(content);

  // `show` replaces the previous toast's timer only after a render, and until then that timer can
  // hide the new toast. `hide` clears it synchronously.
  Toast.hide();
  Toast.show({
    type: 'themed',
    props: content,
    // The library keeps a bottom toast clear of the keyboard only on iOS.
    position: Keyboard.isVisible() ? 'top' : undefined,
    visibilityTime: Math.max(MIN_DURATION_MS, text.length * DURATION_PER_CHARACTER_MS),
  });
  AccessibilityInfo.announceForAccessibility(text);
  void HAPTICS_BY_TONE[content.tone]();
}

import { SECOND_MS } from '@varco/domain/common/calendar';
import type { RestTimer } from '@varco/domain/training/restTimer';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useRestCountdown } from '@/hooks/workout/useRestCountdown';

/** A rest that ended longer ago, while the app was suspended or closed, ends silently. */
const MAX_ALARM_DELAY_MS = 3 * SECOND_MS;

interface RestAlarmProps {
  timer: RestTimer;
}

/** Ends the rest at its deadline, with a haptic, whether or not `RestTimerBar` is visible. */
export function RestAlarm({ timer }: RestAlarmProps): null {
  const { t } = useTranslation();
  const { remainingSec, stopRest } = useRestCountdown(timer);

  const finishRest = useEffectEvent(() => {
    stopRest();
    if (Date.now() - timer.endsAt > MAX_ALARM_DELAY_MS) return;
    void notificationAsync(NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility(t('workout.rest.finished'));
  });

  useEffect(() => {
    if (remainingSec === 0) finishRest();
  }, [remainingSec]);

  return null;
}

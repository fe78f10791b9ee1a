import { SECOND_MS } from '@varco/domain/common/calendar';
import { extendRestTimer, getRemainingSec, type RestTimer } from '@varco/domain/training/restTimer';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useNow } from '../useNow';
import { useDraftUpdate } from './DraftEditorContext';

const TICK_INTERVAL_MS = 250;
/** A rest that ended earlier than this, while the app was suspended or closed, ends silently. */
const MAX_ALERT_DELAY_MS = 3 * SECOND_MS;

interface RestCountdown {
  remainingSec: number;
  extendRest: () => void;
  stopRest: () => void;
}

export function useRestCountdown(timer: RestTimer): RestCountdown {
  const { t } = useTranslation();
  const updateDraft = useDraftUpdate();
  const now = useNow(TICK_INTERVAL_MS);
  const remainingSec = getRemainingSec(timer, now);

  function setRestTimer(restTimer: RestTimer | null): void {
    updateDraft((draft) => ({ ...draft, restTimer }));
  }

  const finishRest = useEffectEvent(() => {
    setRestTimer(null);
    if (now - timer.endsAt > MAX_ALERT_DELAY_MS) return;
    void notificationAsync(NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility(t('workout.rest.finished'));
  });

  useEffect(() => {
    if (remainingSec === 0) finishRest();
  }, [remainingSec]);

  return {
    remainingSec,
    extendRest: () => setRestTimer(extendRestTimer(timer)),
    stopRest: () => setRestTimer(null),
  };
}

import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/showToast';

import { useServices } from '../useServices';
import type { HeadsetState } from './useHeadsetState';

/** Captures the headset button while it is active, and calls `onPress` for a press in time. */
export function useButtonCapture(state: HeadsetState, onPress: () => void): void {
  const { t } = useTranslation();
  const { headsetTrigger } = useServices();
  const { isButtonActive, checkDeadline, closeWindow } = state;

  const handlePress = useEffectEvent(() => {
    if (checkDeadline()) onPress();
  });
  const handleTick = useEffectEvent(checkDeadline);
  const handleFailure = useEffectEvent(() => {
    closeWindow();
    const title = t('headset.status.failed');
    showToast({ tone: 'warning', title, message: t('headset.status.failedHint') });
  });

  useEffect(() => {
    if (!isButtonActive) return undefined;
    return headsetTrigger.startCapture(
      { title: t('headset.status.active'), subtitle: t('headset.status.lockScreenHint') },
      {
        onPress: () => handlePress(),
        onTick: () => handleTick(),
        onFailure: () => handleFailure(),
      },
    );
  }, [headsetTrigger, isButtonActive, t]);
}

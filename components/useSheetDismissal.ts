import { useState } from 'react';
import { Animated } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { useDiscardConfirmation } from './useDiscardConfirmation';

const DISMISS_DISTANCE_PT = 96;
const DISMISS_VELOCITY_PT_PER_SECOND = 800;
const DRAG_RESET_DURATION_MS = 300;

interface SheetDismissal {
  dragGesture: PanGesture;
  dragOffset: Animated.Value;
  requestClose: () => void;
}

/** Calls `onClose` after a drag or a `requestClose`, asking first if `isDirty`. */
export function useSheetDismissal(onClose: () => void, isDirty: boolean): SheetDismissal {
  const confirmDiscard = useDiscardConfirmation();
  const [dragOffset] = useState(() => new Animated.Value(0));

  async function closeIfConfirmed(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  function requestClose(): void {
    void closeIfConfirmed();
  }

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.setValue(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      Animated.timing(dragOffset, {
        toValue: 0,
        duration: DRAG_RESET_DURATION_MS,
        useNativeDriver: true,
      }).start();
      if (translationY > DISMISS_DISTANCE_PT || velocityY > DISMISS_VELOCITY_PT_PER_SECOND) {
        requestClose();
      }
    });

  return { dragGesture, dragOffset, requestClose };
}

import type { ReactElement, ReactNode } from 'react';

import { ScreenFrame } from '@/components/ScreenFrame';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useDraftState } from '@/hooks/workout/DraftEditorContext';

import { RestAlarm } from './RestAlarm';
import { RestTimerBar } from './RestTimerBar';

interface WorkoutFrameProps {
  header: ReactNode;
  children: ReactNode;
}

/** Receives the header and the list as props, so that they do not render when a rest starts. */
export function WorkoutFrame({ header, children }: WorkoutFrameProps): ReactElement {
  const restTimer = useDraftState(({ draft }) => draft.restTimer);
  // On a small phone, the bar and the keyboard together would leave room for only one set.
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <ScreenFrame
      header={header}
      footer={restTimer && !isKeyboardVisible && <RestTimerBar timer={restTimer} />}
    >
      {children}
      {restTimer && <RestAlarm timer={restTimer} />}
    </ScreenFrame>
  );
}

import type { ReactElement, ReactNode } from 'react';

import { ScreenFrame } from '@/components/ScreenFrame';
import { useDraftState } from '@/hooks/workout/DraftEditorContext';

import { RestTimerBar } from './RestTimerBar';

interface WorkoutFrameProps {
  header: ReactNode;
  children: ReactNode;
}

/** Receives the header and the list as props, so that they do not render when a rest starts. */
export function WorkoutFrame({ header, children }: WorkoutFrameProps): ReactElement {
  const restTimer = useDraftState(({ draft }) => draft.restTimer);

  return (
    <ScreenFrame header={header} footer={restTimer && <RestTimerBar timer={restTimer} />}>
      {children}
    </ScreenFrame>
  );
}

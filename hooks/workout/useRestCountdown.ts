import { extendRestTimer, getRemainingSec, type RestTimer } from '@varco/domain/training/restTimer';

import { useNow } from '../useNow';
import { useDraftUpdate } from './DraftEditorContext';

const TICK_INTERVAL_MS = 250;

interface RestCountdown {
  remainingSec: number;
  extendRest: () => void;
  stopRest: () => void;
}

export function useRestCountdown(timer: RestTimer): RestCountdown {
  const updateDraft = useDraftUpdate();
  const now = useNow(TICK_INTERVAL_MS);

  function setRestTimer(restTimer: RestTimer | null): void {
    updateDraft((draft) => ({ ...draft, restTimer }));
  }

  return {
    remainingSec: getRemainingSec(timer, now),
    extendRest: () => setRestTimer(extendRestTimer(timer)),
    stopRest: () => setRestTimer(null),
  };
}

import { useEffect } from 'react';

import { useServices } from '../useServices';

/** While `isSuspended`, the caller can use the audio session without causing a headset press. */
export function useCaptureSuspension(isSuspended: boolean): void {
  const { headsetTrigger } = useServices();
  useEffect(
    () => (isSuspended ? headsetTrigger.suspendCapture() : undefined),
    [headsetTrigger, isSuspended],
  );
}

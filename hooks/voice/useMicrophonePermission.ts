import { useEffect, useState } from 'react';

import type { MicrophonePermission } from '@/services/speech/SpeechRecognizer';

import { useErrorToast } from '../useErrorToast';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { useServices } from '../useServices';

interface MicrophonePermissionControl {
  /** Null until the system has answered. */
  permission: MicrophonePermission | null;
  requestPermission: () => Promise<MicrophonePermission>;
}

/** Reads the permission again on focus and on return from the system settings. */
export function useMicrophonePermission(): MicrophonePermissionControl {
  const { speechRecognizer } = useServices();
  const showErrorToast = useErrorToast();
  const isScreenVisible = useIsScreenVisible();
  const [permission, setPermission] = useState<MicrophonePermission | null>(null);

  useEffect(() => {
    if (!isScreenVisible) return;
    speechRecognizer.getPermission().then(setPermission, showErrorToast);
  }, [isScreenVisible, showErrorToast, speechRecognizer]);

  async function requestPermission(): Promise<MicrophonePermission> {
    // Android answers a request only in the foreground, even for a granted permission.
    const isGranted = (await speechRecognizer.getPermission()) === 'granted';
    const answer = isGranted ? 'granted' : await speechRecognizer.requestPermission();
    setPermission(answer);
    return answer;
  }

  return { permission, requestPermission };
}

import { useEffect, useRef } from 'react';

import type { ListeningResult } from '@/services/speech/listenForCommand';

import type { EntryControl } from '../badge/useEntryRequest';
import {
  CANCELLED_REPORT,
  type ListeningMethod,
  type ListeningReport,
  useListeningReport,
} from './useListeningReport';
import {
  type ListeningConditions,
  type ListeningSession,
  useListeningSession,
} from './useListeningSession';
import { useMicrophonePermission } from './useMicrophonePermission';

interface VoiceCommandOptions extends ListeningConditions {
  requestEntry: EntryControl['requestEntry'];
}

export interface VoiceControl extends Omit<ListeningSession, 'runSession'> {
  /** True when the permission is granted or has not been requested yet. */
  isMicrophoneAvailable: boolean;
  /** Listens for one command and acts on it. A call made while another runs is `cancelled`. */
  startListening: (method: ListeningMethod) => Promise<ListeningReport>;
}

/** The listening path of the microphone button and of every headset trigger. */
export function useVoiceCommand({
  requestEntry,
  ...conditions
}: VoiceCommandOptions): VoiceControl {
  const { permission, requestPermission } = useMicrophonePermission();
  const { runSession, ...session } = useListeningSession(conditions);
  const handleResult = useListeningReport(requestEntry);
  const isBusyRef = useRef(false);

  // The readers and the device state can change while the member speaks.
  const handleResultRef = useRef(handleResult);
  useEffect(() => {
    handleResultRef.current = handleResult;
  });

  async function listenWithPermission(): Promise<ListeningResult> {
    try {
      const isGranted = (await requestPermission()) === 'granted';
      return isGranted ? await runSession() : { type: 'failed', failure: 'permissionDenied' };
    } catch (error) {
      console.warn('speechRecognizer rejected the request', error);
      return { type: 'failed', failure: 'unavailable' };
    }
  }

  async function startListening(method: ListeningMethod): Promise<ListeningReport> {
    if (isBusyRef.current || !conditions.isEntryAvailable) return CANCELLED_REPORT;
    isBusyRef.current = true;
    const result = await listenWithPermission();
    return handleResultRef.current(result, method).finally(() => {
      isBusyRef.current = false;
    });
  }

  const isMicrophoneAvailable = permission === 'granted' || permission === 'undetermined';
  return { ...session, isMicrophoneAvailable, startListening };
}

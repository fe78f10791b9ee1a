import { useCallback, useEffect, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { listenForCommand, type ListeningResult } from '@/services/speech/listenForCommand';

import { useIsForeground } from '../useIsForeground';
import { useServices } from '../useServices';
import { useVoiceLocale } from './useVoiceLocale';

/** A store, so that its frequent updates render only the listening sheet. */
export type SpeechInputStore = StoreApi<{ transcript: string; volume: number }>;

export interface ListeningConditions {
  isEntryAvailable: boolean;
  /** Allows listening in the background, and keeps the audio session active afterwards. */
  isHeadsetActive: boolean;
}

export interface ListeningSession {
  isListening: boolean;
  /** Unlike `isListening`, false while the recognizer starts, and when it fails to. */
  isMicrophoneOn: boolean;
  inputStore: SpeechInputStore;
  runSession: () => Promise<ListeningResult>;
  cancelListening: () => void;
}

export function useListeningSession({
  isEntryAvailable,
  isHeadsetActive,
}: ListeningConditions): ListeningSession {
  const { speechRecognizer } = useServices();
  const { locale } = useVoiceLocale();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<'idle' | 'starting' | 'listening'>('idle');
  const [inputStore] = useState(() => createStore(() => ({ transcript: '', volume: 0 })));
  const controllerRef = useRef<AbortController>(null);
  const isListening = status !== 'idle';
  const canListen = isEntryAvailable && (isForeground || isHeadsetActive);

  const cancelListening = useCallback(() => controllerRef.current?.abort(), []);

  useEffect(() => {
    if (isListening && !canListen) cancelListening();
  }, [cancelListening, canListen, isListening]);

  useEffect(() => cancelListening, [cancelListening]);

  function runSession(): Promise<ListeningResult> {
    controllerRef.current = new AbortController();
    inputStore.setState(inputStore.getInitialState());
    setStatus('starting');
    return listenForCommand(speechRecognizer, {
      locale,
      shouldKeepAudioSession: isHeadsetActive,
      signal: controllerRef.current.signal,
      onStart: () => setStatus('listening'),
      onTranscript: ({ text }) => inputStore.setState({ transcript: text }),
      onVolumeChange: (volume) => inputStore.setState({ volume }),
    }).finally(() => setStatus('idle'));
  }

  return {
    isListening,
    isMicrophoneOn: status === 'listening',
    inputStore,
    runSession,
    cancelListening,
  };
}

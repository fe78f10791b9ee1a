import {
  type ExpoSpeechRecognitionErrorEvent,
  ExpoSpeechRecognitionModule as speechModule,
  type ExpoSpeechRecognitionResultEvent,
  type SetCategoryOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { NetworkMonitor } from '../network/NetworkMonitor';
import type { RecognitionFailure, RecognitionRequest, SpeechRecognizer } from './SpeechRecognizer';

const VOLUME_INTERVAL_MS = 100;
/** The library reports -2 to 10, where a value below 0 is inaudible. */
const MAX_NATIVE_VOLUME = 10;

/** `errorCode` is a string because Android emits codes that the library's typings lack. */
function getRecognitionFailure(errorCode: string): RecognitionFailure | null {
  switch (errorCode) {
    case 'aborted':
    case 'no-speech':
    case 'speech-timeout':
      return null;
    case 'not-allowed':
      return 'permissionDenied';
    case 'network':
      return 'network';
    case 'service-not-allowed':
      return 'unavailable';
    case 'language-not-supported':
      return 'languageUnsupported';
    default:
      return 'interrupted';
  }
}

function runRecognition(
  request: RecognitionRequest,
  isConnected: boolean,
): Promise<RecognitionFailure | null> {
  const { signal } = request;

  return new Promise((resolve) => {
    let finalizedText = '';
    let failure: RecognitionFailure | null = null;

    function handleStart(): void {
      if (!signal.aborted) request.onStart();
    }

    // A result covers only the speech since the last final result. Without the earlier text,
    // "don't", a pause and "open the door" would read as a command.
    function handleResult({ results, isFinal }: ExpoSpeechRecognitionResultEvent): void {
      const segment = results[0]?.transcript.trim();
      if (signal.aborted || !segment) return;
      const text = `${finalizedText} ${segment}`.trim();
      if (isFinal) finalizedText = text;
      request.onTranscript({ text, isFinal });
    }

    function handleVolumeChange({ value }: { value: number }): void {
      if (signal.aborted) return;
      request.onVolumeChange(Math.min(Math.max(value / MAX_NATIVE_VOLUME, 0), 1));
    }

    function handleError({ error }: ExpoSpeechRecognitionErrorEvent): void {
      if (signal.aborted) return;
      failure ??= getRecognitionFailure(error);
      // iOS emits this code without an `end` event when it cannot create the recognizer.
      if (error === 'not-allowed') handleEnd();
    }

    function handleAbort(): void {
      speechModule.abort();
    }

    function handleEnd(): void {
      subscriptions.forEach((subscription) => subscription.remove());
      signal.removeEventListener('abort', handleAbort);
      resolve(failure);
    }

    const subscriptions = [
      speechModule.addListener('start', handleStart),
      speechModule.addListener('result', handleResult),
      speechModule.addListener('volumechange', handleVolumeChange),
      speechModule.addListener('error', handleError),
      speechModule.addListener('end', handleEnd),
    ];
    signal.addEventListener('abort', handleAbort);
    speechModule.start({
      lang: request.locale,
      contextualStrings: request.expectedPhrases,
      // The on-device model may lack `lang`, so it is required only when no service is reachable.
      requiresOnDeviceRecognition: !isConnected,
      // Without `continuous`, iOS stops after 3 s of silence.
      continuous: true,
      interimResults: true,
      // A less likely alternative can omit a negation.
      maxAlternatives: 1,
      volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
    });
  });
}

/** The library leaves the session active in a recording mode, which keeps other apps paused. */
function restoreAudioSession(category: SetCategoryOptions, shouldStayActive: boolean): void {
  try {
    speechModule.setCategoryIOS(category);
    if (shouldStayActive) return;
    speechModule.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch (error) {
    console.warn(`category=${category.category}: audio session restore failed`, error);
  }
}

async function recognizeSpeech(
  request: RecognitionRequest,
  isConnected: boolean,
): Promise<RecognitionFailure | null> {
  if (request.signal.aborted) return null;
  if (Platform.OS === 'android') {
    // Android has no error code for a missing recognition service.
    return speechModule.isRecognitionAvailable()
      ? runRecognition(request, isConnected)
      : 'unavailable';
  }
  const previousCategory = speechModule.getAudioSessionCategoryAndOptionsIOS();
  const failure = await runRecognition(request, isConnected);
  restoreAudioSession(previousCategory, request.shouldKeepAudioSession);
  return failure;
}

export function createExpoSpeechRecognizer(networkMonitor: NetworkMonitor): SpeechRecognizer {
  return {
    getPermission: async () => (await speechModule.getPermissionsAsync()).status,
    requestPermission: async () => (await speechModule.requestPermissionsAsync()).status,
    recognizeSpeech: (request) => recognizeSpeech(request, networkMonitor.isConnected()),
  };
}

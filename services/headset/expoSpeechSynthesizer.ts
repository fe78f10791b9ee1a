import { SECOND_MS } from '@varco/domain/common/calendar';
import { speak } from 'expo-speech';

import type { SpeechSynthesizer } from './SpeechSynthesizer';

/** iOS has no error event, so an utterance that fails there never reports its end. */
export const UTTERANCE_TIMEOUT_MS = 15 * SECOND_MS;

export function createExpoSpeechSynthesizer(): SpeechSynthesizer {
  return {
    speakText: (text, languageCode) =>
      new Promise((resolve) => {
        const timer = setTimeout(resolve, UTTERANCE_TIMEOUT_MS);
        function handleEnd(): void {
          clearTimeout(timer);
          resolve();
        }
        speak(text, {
          language: languageCode,
          // iOS then manages a separate session, independent of the recognizer's category.
          useApplicationAudioSession: false,
          onDone: handleEnd,
          onStopped: handleEnd,
          onError: handleEnd,
        });
      }),
  };
}

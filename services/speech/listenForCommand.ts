import { SECOND_MS } from '@varco/domain/common/calendar';
import {
  isCommandPrefix,
  listAcceptedPhrases,
  matchCommand,
} from '@varco/domain/voice/matchCommand';
import type { VoiceCommand } from '@varco/domain/voice/vocabulary';
import type { VoiceLocale } from '@varco/domain/voice/voiceLocale';

import type {
  RecognitionFailure,
  RecognitionRequest,
  SpeechRecognizer,
  Transcript,
} from './SpeechRecognizer';

const SILENCE_TIMEOUT_MS = 5 * SECOND_MS;
/**
 * How long a matching interim transcript must stay unchanged. A negation can follow the phrase
 * ("öffne die Tür nicht"), and continuous recognition has no final result before iOS 18.
 */
export const INTERIM_DEBOUNCE_MS = 800;
/** Nearby conversation would otherwise reset the silence deadline indefinitely. */
export const MAX_LISTENING_DURATION_MS = 20 * SECOND_MS;

export type ListeningResult =
  | { type: 'command'; command: VoiceCommand }
  | { type: 'failed'; failure: RecognitionFailure }
  | { type: 'unrecognized' | 'silence' | 'cancelled' };

interface ListeningOptions extends Omit<RecognitionRequest, 'locale' | 'expectedPhrases'> {
  locale: VoiceLocale;
}

/** Listens for at most one command, and resolves once the microphone is released. */
export async function listenForCommand(
  recognizer: SpeechRecognizer,
  options: ListeningOptions,
): Promise<ListeningResult> {
  const { language, tag } = options.locale;
  const recognition = new AbortController();
  const latestDeadline = Date.now() + MAX_LISTENING_DURATION_MS;
  let deadline = latestDeadline;
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;
  let latestText = '';

  function stopRecognition(): void {
    recognition.abort();
  }

  function resetDeadline(timeoutMs: number): void {
    deadline = Date.now() + timeoutMs;
    clearTimeout(deadlineTimer);
    deadlineTimer = setTimeout(stopRecognition, timeoutMs);
  }

  function handleStart(): void {
    resetDeadline(SILENCE_TIMEOUT_MS);
    options.onStart();
  }

  function handleTranscript(transcript: Transcript): void {
    const { text, isFinal } = transcript;
    const isMatch = matchCommand(text, language) !== null;
    if (text !== latestText) {
      const silenceTimeoutMs = Math.min(SILENCE_TIMEOUT_MS, latestDeadline - Date.now());
      resetDeadline(isMatch ? INTERIM_DEBOUNCE_MS : silenceTimeoutMs);
      latestText = text;
    }
    options.onTranscript(transcript);
    if (isFinal && (isMatch || !isCommandPrefix(text, language))) stopRecognition();
  }

  function handleVolumeChange(volume: number): void {
    options.onVolumeChange(volume);
    // Android pauses timers in the background, but still delivers recognizer events.
    if (Date.now() >= deadline) stopRecognition();
  }

  options.signal.addEventListener('abort', stopRecognition);
  resetDeadline(SILENCE_TIMEOUT_MS);
  const failure = await recognizer
    .recognizeSpeech({
      locale: tag,
      expectedPhrases: listAcceptedPhrases(language),
      shouldKeepAudioSession: options.shouldKeepAudioSession,
      signal: recognition.signal,
      onStart: handleStart,
      onTranscript: handleTranscript,
      onVolumeChange: handleVolumeChange,
    })
    .finally(() => clearTimeout(deadlineTimer));

  if (options.signal.aborted) return { type: 'cancelled' };
  if (failure) return { type: 'failed', failure };
  if (latestText === '') return { type: 'silence' };
  const command = matchCommand(latestText, language);
  return command ? { type: 'command', command } : { type: 'unrecognized' };
}

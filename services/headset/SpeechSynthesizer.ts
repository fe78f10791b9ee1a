export interface SpeechSynthesizer {
  /** Resolves when the utterance ends, also on failure. `languageCode` is ISO 639-1. */
  speakText(text: string, languageCode: string): Promise<void>;
}

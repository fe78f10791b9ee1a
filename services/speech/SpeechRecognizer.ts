/** On iOS this combines the microphone and the speech recognition permissions. */
export type MicrophonePermission = 'undetermined' | 'granted' | 'denied';

export type RecognitionFailure =
  'permissionDenied' | 'network' | 'unavailable' | 'languageUnsupported' | 'interrupted';

export interface Transcript {
  /** Everything recognized since the start of the request. */
  text: string;
  /** True at the end of an utterance. Recognition continues, so more text can follow. */
  isFinal: boolean;
}

export interface RecognitionRequest {
  /** A BCP 47 tag with a region. */
  locale: string;
  /** Recognition is biased towards these. */
  expectedPhrases: string[];
  /** True while the app plays audio, which deactivating the iOS audio session would stop. */
  shouldKeepAudioSession: boolean;
  /** Stops recognition. No callback is called after the abort. */
  signal: AbortSignal;
  /** Called when the microphone is on. A request that fails to start never calls it. */
  onStart: () => void;
  onTranscript: (transcript: Transcript) => void;
  /** Called several times a second with a `volume` from 0 to 1, also during silence. */
  onVolumeChange: (volume: number) => void;
}

export interface SpeechRecognizer {
  getPermission(): Promise<MicrophonePermission>;
  requestPermission(): Promise<MicrophonePermission>;
  /** Resolves once the microphone is released, with the failure that ended recognition, if any. */
  recognizeSpeech(request: RecognitionRequest): Promise<RecognitionFailure | null>;
}

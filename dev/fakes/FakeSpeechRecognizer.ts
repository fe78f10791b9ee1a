import type {
  MicrophonePermission,
  RecognitionFailure,
  RecognitionRequest,
  SpeechRecognizer,
  Transcript,
} from '@/services/speech/SpeechRecognizer';

export class FakeSpeechRecognizer implements SpeechRecognizer {
  permission: MicrophonePermission = 'granted';
  /** The user's answer to the system prompt. */
  permissionAnswer: MicrophonePermission = 'granted';
  /** Ends every request as soon as it starts. */
  failure: RecognitionFailure | null = null;
  wordIntervalMs = 0;
  /** Null while the microphone is off. */
  activeRequest: RecognitionRequest | null = null;
  onPermissionChange?: (permission: MicrophonePermission) => void;

  private queuedPhrase: string | null = null;

  getPermission(): Promise<MicrophonePermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<MicrophonePermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.permissionAnswer;
      this.onPermissionChange?.(this.permission);
    }
    return this.getPermission();
  }

  recognizeSpeech(request: RecognitionRequest): Promise<RecognitionFailure | null> {
    if (this.failure || request.signal.aborted) return Promise.resolve(this.failure);
    this.activeRequest = request;
    request.onStart();
    if (this.queuedPhrase !== null) void this.speakPhrase(this.queuedPhrase);
    return new Promise((resolve) => {
      request.signal.addEventListener('abort', () => {
        this.activeRequest = null;
        resolve(null);
      });
    });
  }

  emitTranscript(transcript: Transcript): void {
    this.activeRequest?.onTranscript(transcript);
    this.activeRequest?.onVolumeChange(transcript.isFinal ? 0 : 1);
  }

  /** Emits `phrase` word by word. With the microphone off, it is queued for the next request. */
  async speakPhrase(phrase: string): Promise<void> {
    const request = this.activeRequest;
    this.queuedPhrase = request ? null : phrase;
    if (!request) return;

    const words = phrase.split(' ');
    for (let wordCount = 1; wordCount <= words.length; wordCount += 1) {
      await new Promise((resolve) => setTimeout(resolve, this.wordIntervalMs));
      if (request.signal.aborted) return;
      this.emitTranscript({ text: words.slice(0, wordCount).join(' '), isFinal: false });
    }
    this.emitTranscript({ text: phrase, isFinal: true });
  }
}

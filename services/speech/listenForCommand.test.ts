import { FakeSpeechRecognizer } from '@/dev/fakes/FakeSpeechRecognizer';

import {
  INTERIM_DEBOUNCE_MS,
  listenForCommand,
  MAX_LISTENING_DURATION_MS,
} from './listenForCommand';

jest.useFakeTimers();

const OPEN_DOOR = { type: 'command', command: 'openDoor' };

let recognizer;
let controller;
let pendingResult;

beforeEach(() => {
  recognizer = new FakeSpeechRecognizer();
  controller = new AbortController();
  pendingResult = startListening(recognizer);
});

function startListening(speechRecognizer) {
  return listenForCommand(speechRecognizer, {
    locale: { language: 'de', tag: 'de-DE' },
    shouldKeepAudioSession: false,
    signal: controller.signal,
    onStart: jest.fn(),
    onTranscript: jest.fn(),
    onVolumeChange: jest.fn(),
  });
}

function emitInterim(text) {
  recognizer.emitTranscript({ text, isFinal: false });
}

function emitFinal(text) {
  recognizer.emitTranscript({ text, isFinal: true });
}

describe('a final transcript', () => {
  it('that matches gives the command without a delay', async () => {
    emitFinal('Open the door.');
    expect(await pendingResult).toEqual(OPEN_DOOR);
  });

  it('that cannot become a command is unrecognized without a delay', async () => {
    emitFinal('open the window');
    expect(await pendingResult).toEqual({ type: 'unrecognized' });
  });

  it('that begins a command can be completed', async () => {
    emitFinal('please open');
    emitFinal('please open the door');
    expect(await pendingResult).toEqual(OPEN_DOOR);
  });
});

describe('a matching interim transcript', () => {
  it('gives the command once it is stable, however often it is repeated', async () => {
    emitInterim('open the door');
    jest.advanceTimersByTime(INTERIM_DEBOUNCE_MS - 1);
    emitInterim('open the door');
    jest.advanceTimersByTime(1);
    expect(await pendingResult).toEqual(OPEN_DOOR);
  });

  it('is revoked by a trailing negation', async () => {
    emitInterim('öffne die Tür');
    jest.advanceTimersByTime(INTERIM_DEBOUNCE_MS - 1);
    emitInterim('öffne die Tür nicht');
    jest.advanceTimersByTime(5000);
    expect(await pendingResult).toEqual({ type: 'unrecognized' });
  });

  it('is discarded on cancellation', async () => {
    emitInterim('open the door');
    controller.abort();
    expect(await pendingResult).toEqual({ type: 'cancelled' });
  });

  it('is discarded when recognition fails', async () => {
    async function recognizeSpeech({ onTranscript }) {
      onTranscript({ text: 'open the door', isFinal: false });
      return 'network';
    }
    expect(await startListening({ recognizeSpeech })).toEqual({
      type: 'failed',
      failure: 'network',
    });
  });
});

describe('the silence deadline', () => {
  it('has not expired before 5 s', () => {
    jest.advanceTimersByTime(4999);
    expect(recognizer.activeRequest).not.toBeNull();
  });

  it('expires after 5 s', async () => {
    jest.advanceTimersByTime(5000);
    expect(await pendingResult).toEqual({ type: 'silence' });
  });

  it('is reset by a new transcript', () => {
    jest.advanceTimersByTime(4000);
    emitInterim('open');
    jest.advanceTimersByTime(4999);
    expect(recognizer.activeRequest).not.toBeNull();
  });

  it('expires on a volume event while timers are paused', async () => {
    jest.setSystemTime(Date.now() + 5000);
    recognizer.activeRequest.onVolumeChange(0);
    expect(await pendingResult).toEqual({ type: 'silence' });
  });

  it('is not extended beyond the maximum duration', async () => {
    for (let elapsedMs = 0; elapsedMs < MAX_LISTENING_DURATION_MS; elapsedMs += 1000) {
      emitInterim(`conversation ${elapsedMs}`);
      jest.advanceTimersByTime(1000);
    }
    expect(await pendingResult).toEqual({ type: 'unrecognized' });
  });
});

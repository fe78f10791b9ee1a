import { EventEmitter } from 'node:events';

import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { FakeNetworkMonitor } from '@/dev/fakes/FakeNetworkMonitor';

import { createExpoSpeechRecognizer } from './expoSpeechRecognizer';

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

const PLAYBACK_CATEGORY = { category: 'playback', categoryOptions: [], mode: 'default' };

let events;
let networkMonitor;
let speechModule;

beforeEach(() => {
  events = new EventEmitter();
  networkMonitor = new FakeNetworkMonitor();
  speechModule = Object.assign(ExpoSpeechRecognitionModule, {
    addListener(eventName, listener) {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
    start: jest.fn(),
    abort: jest.fn(() => events.emit('error', { error: 'aborted' })),
    isRecognitionAvailable: jest.fn(() => true),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getAudioSessionCategoryAndOptionsIOS: () => PLAYBACK_CATEGORY,
    setCategoryIOS: jest.fn(),
    setAudioSessionActiveIOS: jest.fn(),
  });
});

afterEach(() => jest.restoreAllMocks());

function startRecognition(overrides = {}) {
  const controller = new AbortController();
  const request = {
    locale: 'it-IT',
    expectedPhrases: ['apri la porta'],
    shouldKeepAudioSession: false,
    signal: controller.signal,
    onStart: jest.fn(),
    onTranscript: jest.fn(),
    onVolumeChange: jest.fn(),
    ...overrides,
  };
  const pendingFailure = createExpoSpeechRecognizer(networkMonitor).recognizeSpeech(request);

  function endRecognition() {
    events.emit('end');
    return pendingFailure;
  }

  return { ...request, controller, pendingFailure, endRecognition };
}

function emitResult(transcript, isFinal = false) {
  events.emit('result', { isFinal, results: [{ transcript }] });
}

describe('the permission', () => {
  it.each(['granted', 'denied', 'undetermined'])('is read as %s', async (status) => {
    speechModule.getPermissionsAsync.mockResolvedValue({ status });
    expect(await createExpoSpeechRecognizer(networkMonitor).getPermission()).toBe(status);
  });

  it('is the answer to the system prompt', async () => {
    speechModule.requestPermissionsAsync.mockResolvedValue({ status: 'denied' });
    expect(await createExpoSpeechRecognizer(networkMonitor).requestPermission()).toBe('denied');
  });
});

describe('a request', () => {
  it('requires on-device recognition with no connection', () => {
    networkMonitor.setConnected(false);
    startRecognition();
    expect(speechModule.start.mock.lastCall[0].requiresOnDeviceRecognition).toBe(true);
  });

  it('allows the speech service with a connection', () => {
    startRecognition();
    expect(speechModule.start.mock.lastCall[0].requiresOnDeviceRecognition).toBe(false);
  });

  it('starts continuous recognition, biased towards the expected phrases', () => {
    startRecognition();
    expect(speechModule.start.mock.calls[0][0]).toMatchObject({
      lang: 'it-IT',
      continuous: true,
      interimResults: true,
      contextualStrings: ['apri la porta'],
      volumeChangeEventOptions: { enabled: true },
    });
  });

  it('calls onStart on the start event', () => {
    const { onStart } = startRecognition();
    events.emit('start');
    expect(onStart).toHaveBeenCalledTimes(1);
  });

  it('prefixes a transcript with the earlier final results', () => {
    const { onTranscript } = startRecognition();
    emitResult('do');
    emitResult("don't", true);
    emitResult(' open the door');
    expect(onTranscript).toHaveBeenLastCalledWith({ text: "don't open the door", isFinal: false });
  });

  it('ignores a result without transcripts', () => {
    const { onTranscript } = startRecognition();
    events.emit('result', { isFinal: true, results: [] });
    expect(onTranscript).not.toHaveBeenCalled();
  });

  it('scales the volume to the range 0 to 1', () => {
    const { onVolumeChange } = startRecognition();
    [-2, 5, 12].forEach((value) => events.emit('volumechange', { value }));
    expect(onVolumeChange.mock.calls.flat()).toEqual([0, 0.5, 1]);
  });

  it('aborts the native recognizer with its signal', () => {
    startRecognition().controller.abort();
    expect(speechModule.abort).toHaveBeenCalledTimes(1);
  });

  it('ignores a result after the abort', () => {
    const { controller, onTranscript } = startRecognition();
    controller.abort();
    emitResult('apri la porta', true);
    expect(onTranscript).not.toHaveBeenCalled();
  });

  it('removes its listeners at the end', async () => {
    await startRecognition().endRecognition();
    expect(events.eventNames()).toEqual([]);
  });
});

describe('the failure', () => {
  it.each([
    ['no-speech', null],
    ['speech-timeout', null],
    ['aborted', null],
    ['network', 'network'],
    ['service-not-allowed', 'unavailable'],
    ['language-not-supported', 'languageUnsupported'],
    ['audio-capture', 'interrupted'],
    ['too-many-requests', 'interrupted'],
  ])('for error code %s is %s', async (error, expectedFailure) => {
    const { endRecognition } = startRecognition();
    events.emit('error', { error });
    expect(await endRecognition()).toBe(expectedFailure);
  });

  it('for not-allowed is reported without an end event', async () => {
    const { pendingFailure } = startRecognition();
    events.emit('error', { error: 'not-allowed' });
    expect(await pendingFailure).toBe('permissionDenied');
  });

  it('on Android without a recognition service is unavailable', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    speechModule.isRecognitionAvailable.mockReturnValue(false);
    expect(await startRecognition().pendingFailure).toBe('unavailable');
  });
});

describe('the iOS audio session', () => {
  it('stays active until the recognizer has ended', async () => {
    startRecognition().controller.abort();
    await new Promise(setImmediate);
    expect(speechModule.setAudioSessionActiveIOS).not.toHaveBeenCalled();
  });

  it('is deactivated so that other apps resume', async () => {
    await startRecognition().endRecognition();
    expect(speechModule.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, {
      notifyOthersOnDeactivation: true,
    });
  });

  it('returns to its previous category', async () => {
    await startRecognition().endRecognition();
    expect(speechModule.setCategoryIOS).toHaveBeenCalledWith(PLAYBACK_CATEGORY);
  });

  it('stays active with shouldKeepAudioSession', async () => {
    await startRecognition({ shouldKeepAudioSession: true }).endRecognition();
    expect(speechModule.setAudioSessionActiveIOS).not.toHaveBeenCalled();
  });

  it('does not fail the request when deactivation throws', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    speechModule.setAudioSessionActiveIOS.mockImplementation(() => {
      throw new Error('session is busy');
    });
    expect(await startRecognition().endRecognition()).toBeNull();
  });
});

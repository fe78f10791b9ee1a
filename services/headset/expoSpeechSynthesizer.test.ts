import { speak } from 'expo-speech';

import { createExpoSpeechSynthesizer, UTTERANCE_TIMEOUT_MS } from './expoSpeechSynthesizer';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startUtterance() {
  return createExpoSpeechSynthesizer().speakText('Aperto', 'it');
}

it('speaks the text in the given language', () => {
  void startUtterance();
  expect(speak).toHaveBeenLastCalledWith('Aperto', expect.objectContaining({ language: 'it' }));
});

it.each(['onDone', 'onStopped', 'onError'])('resolves on %s', async (callbackName) => {
  const utterance = startUtterance();
  jest.mocked(speak).mock.lastCall?.[1]?.[callbackName]();
  await expect(utterance).resolves.toBeUndefined();
});

it('resolves after the timeout when the library reports no end', async () => {
  const utterance = startUtterance();
  jest.advanceTimersByTime(UTTERANCE_TIMEOUT_MS);
  await expect(utterance).resolves.toBeUndefined();
});

import { selectVoiceLocale } from './voiceLocale';

it('keeps a region that has a recognizer', () => {
  expect(selectVoiceLocale(['pt-BR'])).toEqual({ language: 'pt', tag: 'pt-BR' });
});

it('replaces a region that has no recognizer', () => {
  expect(selectVoiceLocale(['en-IT']).tag).toBe('en-GB');
});

it('adds the default region to a bare language', () => {
  expect(selectVoiceLocale(['it']).tag).toBe('it-IT');
});

it('selects the first language that has a vocabulary', () => {
  expect(selectVoiceLocale(['ro-RO', 'fr-CH', 'it-IT']).tag).toBe('fr-CH');
});

it('falls back to English', () => {
  expect(selectVoiceLocale(['zh-Hans-CN'])).toEqual({ language: 'en', tag: 'en-GB' });
});

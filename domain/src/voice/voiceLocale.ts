import { VOCABULARIES, VOICE_LANGUAGES, type VoiceLanguage } from './vocabulary';

export interface VoiceLocale {
  language: VoiceLanguage;
  /** The BCP 47 tag for the speech recognizer. */
  tag: string;
}

function createVoiceLocale(language: VoiceLanguage, subtags: string[]): VoiceLocale {
  const { regions } = VOCABULARIES[language];
  const region = regions.find((candidate) => subtags.includes(candidate)) ?? regions[0];
  return { language, tag: `${language}-${region}` };
}

/** Returns the first of `languageTags` that has a vocabulary, or English. */
export function selectVoiceLocale(languageTags: string[]): VoiceLocale {
  for (const languageTag of languageTags) {
    const [languageCode, ...subtags] = languageTag.split('-');
    const language = VOICE_LANGUAGES.find((candidate) => candidate === languageCode);
    if (language) return createVoiceLocale(language, subtags);
  }
  return createVoiceLocale('en', []);
}

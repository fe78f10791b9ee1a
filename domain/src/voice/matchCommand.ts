import { splitSearchWords } from '../common/searchText';
import {
  VOCABULARIES,
  type Vocabulary,
  VOICE_COMMANDS,
  type VoiceCommand,
  type VoiceLanguage,
} from './vocabulary';

/** Every word keeps its own delimiters, so that a substring matches only whole words. */
function normalizePhrase(text: string): string {
  return splitSearchWords(text)
    .map((word) => `[${word}]`)
    .join('');
}

function listVocabularies(language: VoiceLanguage): Vocabulary[] {
  return language === 'en' ? [VOCABULARIES.en] : [VOCABULARIES[language], VOCABULARIES.en];
}

function listCommandPhrases(command: VoiceCommand, language: VoiceLanguage): string[] {
  return listVocabularies(language).flatMap(({ phrases }) => phrases[command]);
}

function normalizeTranscript(transcript: string, language: VoiceLanguage): string {
  return listVocabularies(language)
    .flatMap(({ politenessPhrases }) => politenessPhrases.map(normalizePhrase))
    .reduce((text, phrase) => text.replaceAll(phrase, ''), normalizePhrase(transcript));
}

export function listAcceptedPhrases(language: VoiceLanguage): string[] {
  return VOICE_COMMANDS.flatMap((command) => listCommandPhrases(command, language));
}

/**
 * Apart from politeness, the whole `transcript` must be a phrase in `language` or English. Any
 * other word prevents a match, so negations need no list.
 */
export function matchCommand(transcript: string, language: VoiceLanguage): VoiceCommand | null {
  const text = normalizeTranscript(transcript, language);
  const command = VOICE_COMMANDS.find((candidate) =>
    listCommandPhrases(candidate, language).map(normalizePhrase).includes(text),
  );
  return command ?? null;
}

/** Returns whether further words can make `transcript` a command. */
export function isCommandPrefix(transcript: string, language: VoiceLanguage): boolean {
  const text = normalizeTranscript(transcript, language);
  return listAcceptedPhrases(language).some((phrase) => normalizePhrase(phrase).startsWith(text));
}

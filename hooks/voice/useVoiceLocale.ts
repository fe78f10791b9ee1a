import { VOCABULARIES, type VoiceCommand } from '@varco/domain/voice/vocabulary';
import { selectVoiceLocale, type VoiceLocale } from '@varco/domain/voice/voiceLocale';

import { useServices } from '../useServices';

interface VoiceLocaleInfo {
  locale: VoiceLocale;
  /** In the recognition language, which can differ from the language of the interface. */
  examplePhrases: Record<VoiceCommand, string>;
}

export function useVoiceLocale(): VoiceLocaleInfo {
  const locale = selectVoiceLocale(useServices().deviceInfo.languageTags);
  const { openDoor, clockIn } = VOCABULARIES[locale.language].phrases;
  return { locale, examplePhrases: { openDoor: openDoor[0], clockIn: clockIn[0] } };
}

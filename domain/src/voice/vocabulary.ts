export const VOICE_COMMANDS = ['openDoor', 'clockIn'] as const;
export type VoiceCommand = (typeof VOICE_COMMANDS)[number];

export const VOICE_LANGUAGES = ['en', 'it', 'es', 'fr', 'de', 'pt', 'nl'] as const;
export type VoiceLanguage = (typeof VOICE_LANGUAGES)[number];

/** The first element is the default. */
type Variants = [string, ...string[]];

export interface Vocabulary {
  /** The regions for which iOS has a recognizer in this language. It rejects any other locale. */
  regions: Variants;
  phrases: Record<VoiceCommand, Variants>;
  /** Ignored anywhere in a transcript, so none may contain a negation. */
  politenessPhrases: string[];
}

export const VOCABULARIES: Record<VoiceLanguage, Vocabulary> = {
  en: {
    regions: ['GB', 'US', 'AU', 'CA', 'IE', 'IN', 'NZ', 'SG', 'ZA'],
    phrases: {
      openDoor: ['open the door', 'open door'],
      clockIn: ['clock in', 'clock me in', 'clockin'],
    },
    politenessPhrases: [
      'please',
      'thanks',
      'thank you',
      'can you',
      'could you',
      'would you',
      'hey',
      'hi',
      'hello',
      'ok',
      'okay',
      'Varco',
    ],
  },
  it: {
    regions: ['IT', 'CH'],
    phrases: {
      openDoor: [
        'apri la porta',
        'apri porta',
        'aprimi la porta',
        'apra la porta',
        'aprire la porta',
        'aprirmi la porta',
      ],
      clockIn: [
        'timbra',
        'timbrare',
        'timbra l’ingresso',
        'timbra l’entrata',
        'timbra il cartellino',
        'registra l’ingresso',
      ],
    },
    politenessPhrases: [
      'per favore',
      'per piacere',
      'per cortesia',
      'grazie',
      'puoi',
      'potresti',
      'ciao',
      'ehi',
    ],
  },
  es: {
    regions: ['ES', 'MX', 'US', 'CL', 'CO'],
    phrases: {
      openDoor: [
        'abre la puerta',
        'ábreme la puerta',
        'abra la puerta',
        'abrir la puerta',
        'abrir puerta',
      ],
      clockIn: [
        'fichar',
        'ficha',
        'fichar entrada',
        'ficha la entrada',
        'registrar entrada',
        'marcar entrada',
      ],
    },
    politenessPhrases: ['por favor', 'porfa', 'gracias', 'puedes', 'podrías', 'hola', 'oye'],
  },
  fr: {
    regions: ['FR', 'BE', 'CA', 'CH'],
    phrases: {
      openDoor: ['ouvre la porte', 'ouvre-moi la porte', 'ouvrez la porte', 'ouvrir la porte'],
      clockIn: ['pointer', 'pointe', 'pointez', 'pointer mon arrivée', 'badger'],
    },
    politenessPhrases: [
      's’il te plaît',
      's’il vous plaît',
      'stp',
      'svp',
      'merci',
      'peux-tu',
      'tu peux',
      'pouvez-vous',
      'bonjour',
    ],
  },
  de: {
    regions: ['DE', 'AT', 'CH'],
    phrases: {
      openDoor: [
        'öffne die Tür',
        'öffne die Türe',
        'öffnen Sie die Tür',
        'Tür öffnen',
        'die Tür öffnen',
        'mach die Tür auf',
        'die Tür aufmachen',
      ],
      clockIn: [
        'einstempeln',
        'ein stempeln',
        'stempel mich ein',
        'stemple mich ein',
        'mich einstempeln',
      ],
    },
    politenessPhrases: ['bitte', 'danke', 'kannst du', 'könntest du', 'können Sie', 'mal', 'hallo'],
  },
  pt: {
    regions: ['PT', 'BR'],
    phrases: {
      openDoor: ['abre a porta', 'abra a porta', 'abrir a porta', 'abrir porta'],
      clockIn: [
        'marcar o ponto',
        'marcar ponto',
        'bater o ponto',
        'bater ponto',
        'picar o ponto',
        'registar entrada',
        'registrar entrada',
      ],
    },
    politenessPhrases: [
      'por favor',
      'se faz favor',
      'obrigado',
      'obrigada',
      'pode',
      'podes',
      'olá',
    ],
  },
  nl: {
    regions: ['NL', 'BE'],
    phrases: {
      openDoor: [
        'open de deur',
        'doe de deur open',
        'maak de deur open',
        'deur openen',
        'de deur openen',
        'de deur opendoen',
      ],
      clockIn: ['inklokken', 'in klokken', 'klok in', 'klok me in', 'klok mij in'],
    },
    politenessPhrases: [
      'alsjeblieft',
      'alstublieft',
      'aub',
      'graag',
      'bedankt',
      'dank je',
      'kun je',
      'wil je',
      'even',
      'hallo',
    ],
  },
};

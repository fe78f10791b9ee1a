import { isCommandPrefix, matchCommand } from './matchCommand';
import { VOCABULARIES, VOICE_COMMANDS, VOICE_LANGUAGES } from './vocabulary';

const NEGATIONS = [
  "don't",
  'do not',
  'never',
  'non',
  'no',
  'ne',
  'pas',
  'nicht',
  'não',
  'niet',
  'не',
  '不要',
];

it.each([
  ['en', 'Open the door.'],
  ['en', 'please open the door'],
  ['en', '  OPEN   THE DOOR, thank you! '],
  ['en', 'Hey Varco, could you please open the door?'],
  ['it', 'Apri la porta!'],
  ['it', 'Puoi aprire la porta, per favore?'],
  ['es', '¡Abreme la puerta, por favor!'],
  ['fr', "Ouvre la porte s'il te plait"],
  ['de', 'Öffne bitte die Tür.'],
  ['de', 'offne die tur'],
  ['pt', 'Abra a porta, por favor'],
  ['nl', 'Doe de deur even open, alsjeblieft'],
])('matches openDoor in %s for "%s"', (language, transcript) => {
  expect(matchCommand(transcript, language)).toBe('openDoor');
});

it.each([
  ['en', 'Clock-in, please'],
  ['it', "Timbra l'ingresso"],
  ['es', 'Fichar'],
  ['fr', 'Pointer mon arrivee'],
  ['de', 'Bitte einstempeln'],
  ['pt', 'Bater o ponto.'],
  ['nl', 'Inklokken graag'],
])('matches clockIn in %s for "%s"', (language, transcript) => {
  expect(matchCommand(transcript, language)).toBe('clockIn');
});

it.each([
  ['en', "don't open the door"],
  ['en', 'can you not open the door'],
  ['it', 'non aprire la porta'],
  ['es', 'no abra la puerta'],
  ['fr', "n'ouvre pas la porte"],
  ['fr', 'ouvre pas la porte'],
  ['de', 'öffne die Tür bitte nicht'],
  ['pt', 'não abra a porta'],
  ['nl', 'doe de deur niet open'],
])('rejects the negation in %s "%s"', (language, transcript) => {
  expect(matchCommand(transcript, language)).toBeNull();
});

it.each([
  ['en', 'open the window'],
  ['en', 'open the doorbell'],
  ['en', 'open the door of my car'],
  ['en', 'clock out'],
  ['en', 'please'],
  ['en', ''],
  ['it', 'apri la finestra'],
  ['es', 'abre la ventana'],
  ['fr', 'ouvre la porte-fenêtre'],
  ['de', 'öffne das Fenster'],
  ['pt', 'abre a janela'],
  ['nl', 'open het raam'],
])('rejects the other phrase in %s "%s"', (language, transcript) => {
  expect(matchCommand(transcript, language)).toBeNull();
});

it('rejects a phrase in a language other than English and the device language', () => {
  expect(matchCommand('apri la porta', 'de')).toBeNull();
});

describe.each(VOICE_LANGUAGES)('the %s vocabulary', (language) => {
  const { phrases } = VOCABULARIES[language];

  it.each(VOICE_COMMANDS)('accepts its own and the English phrases for %s', (command) => {
    const candidates = [...phrases[command], ...VOCABULARIES.en.phrases[command]];
    expect(candidates.filter((phrase) => matchCommand(phrase, language) !== command)).toEqual([]);
  });

  it('rejects every phrase with a negation before or after it', () => {
    const transcripts = Object.values(phrases)
      .flat()
      .flatMap((phrase) => NEGATIONS.flatMap((word) => [`${word} ${phrase}`, `${phrase} ${word}`]));
    expect(transcripts.filter((transcript) => matchCommand(transcript, language))).toEqual([]);
  });
});

describe('isCommandPrefix', () => {
  it.each(['please', 'Open the'])('is true for "%s"', (transcript) => {
    expect(isCommandPrefix(transcript, 'en')).toBe(true);
  });

  it.each(["don't", 'open the window', 'op'])('is false for "%s"', (transcript) => {
    expect(isCommandPrefix(transcript, 'en')).toBe(false);
  });
});

/** Letters that Unicode does not decompose into a base letter and a combining mark. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};

/** Unicode classifies the apostrophes U+02B9 to U+02BF as letters, so they are listed apart. */
const WORD_SEPARATOR = /[^\p{L}\p{N}]|[\u02b9-\u02bf]/u;
const HAN_CHARACTER = /[\u3400-\u9fff]/g;

function foldText(text: string): string {
  const unaccentedText = text.normalize('NFKD').toLowerCase().replace(/\p{M}/gu, '');
  return Array.from(unaccentedText, (character) => BASE_LETTERS[character] ?? character).join('');
}

/**
 * Returns the words of `text` without case, accents or punctuation. Each Han character is a word,
 * because Chinese and Japanese names are written without spaces.
 */
export function splitSearchWords(text: string): string[] {
  return foldText(text)
    .replace(HAN_CHARACTER, ' $& ')
    .split(WORD_SEPARATOR)
    .filter((word) => word !== '');
}

/** Returns `text` without case, accents, punctuation or spaces. */
export function normalizeSearchText(text: string): string {
  return splitSearchWords(text).join('');
}

import { normalizeSearchText, splitSearchWords } from '../common/searchText';
import { MAX_CARD_NUMBER_LENGTH } from './cardNumber';

const MAX_PREFIX_LENGTH = MAX_CARD_NUMBER_LENGTH;

export interface MemberSearchFields {
  searchPrefixes: string[];
  sortName: string;
}

function truncateToken(token: string): string {
  return Array.from(token).slice(0, MAX_PREFIX_LENGTH).join('');
}

/**
 * Each name token runs from one word to the end of the name, so `deluca`, `de luca` and `luca` all
 * match "De Luca". `identifier` is a single token, whatever separators it has.
 */
function buildTokens(name: string, identifier: string | null): string[] {
  const words = splitSearchWords(name);
  const nameTokens = words.map((_, index) => words.slice(index).join(''));
  return [...nameTokens, normalizeSearchText(identifier ?? '')].map(truncateToken);
}

function listPrefixes(token: string): string[] {
  const characters = Array.from(token);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/** Returns the fields that the server stores on a member so that Firestore can search and sort. */
export function buildSearchFields(name: string, cardNumber: string | null): MemberSearchFields {
  return {
    searchPrefixes: [...new Set(buildTokens(name, cardNumber).flatMap(listPrefixes))],
    sortName: splitSearchWords(name).join(' '),
  };
}

/** Returns the normalized words of `searchText`. Adjacent digit groups form one term. */
export function parseSearchTerms(searchText: string): string[] {
  return searchText
    .replace(/(\d)[^\p{L}\p{N}]+(?=\d)/gu, '$1')
    .split(/[\s,]+/)
    .map((word) => truncateToken(normalizeSearchText(word)))
    .filter((term) => term !== '');
}

function joinTerms(terms: string[]): string {
  return truncateToken(terms.join(''));
}

function sortByDescendingLength(terms: string[]): string[] {
  return [...terms].sort((first, second) => second.length - first.length);
}

/**
 * Returns values of which every matching member's `searchPrefixes` holds at least one. The lookup
 * is exact for a single term. For several terms it is a superset, to filter with `matchesTerms`.
 */
export function selectLookupPrefixes(terms: string[]): string[] {
  const sortedTerms = sortByDescendingLength(terms);
  const mostSelectiveTerm = sortedTerms.find((term) => /\d/.test(term)) ?? sortedTerms[0];
  if (mostSelectiveTerm === undefined) return [];
  return [...new Set([mostSelectiveTerm, joinTerms(terms)])];
}

/**
 * True when each term starts a different word of `name` or starts `identifier` (a card number or a
 * registration code), in any order, or when the terms do so as one word.
 */
export function matchesTerms(terms: string[], name: string, identifier: string | null): boolean {
  const unmatchedTokens = buildTokens(name, identifier);
  const joinedTerms = joinTerms(terms);
  if (unmatchedTokens.some((token) => token.startsWith(joinedTerms))) return true;

  // Longest first, so that a short term cannot take the only token that a longer one matches.
  for (const term of sortByDescendingLength(terms)) {
    const index = unmatchedTokens.findIndex((token) => token.startsWith(term));
    if (index === -1) return false;
    unmatchedTokens.splice(index, 1);
  }
  return true;
}

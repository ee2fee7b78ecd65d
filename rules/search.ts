import {
  isInternational,
  looksLikePhone,
  nationalNumber,
  phoneDigits,
} from './phone';
import {plainText} from './text';

// Marks the start of a national number. A query cannot hold it, being split on white space.
const NATIONAL = '\t';
const SHORTEST_NATIONAL_MATCH = 3;

/** Folds case, Latin accents and the optional nukta. Indic vowel signs are letters and stay. */
const fold = (text: string) =>
  plainText(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|\u093c/g, '')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[\s\p{Cc}]+/gu, ' ');

/** The text that a client is found by. */
export const searchKey = (name: string | null, phone: string | null) =>
  `${fold(name ?? '')} ${phoneDigits(phone)}${NATIONAL}${nationalNumber(phone)}`;

function phoneForms(query: string): string[] {
  const digits = phoneDigits(query);
  const national = nationalNumber(query);
  const enough = isInternational(query) ? 1 : SHORTEST_NATIONAL_MATCH;
  return national !== digits && national.length >= enough
    ? [digits, NATIONAL + national]
    : [digits];
}

/** A key matches when, for every term, it contains one of that term's forms. */
export function searchTerms(query: string): string[][] {
  const words = looksLikePhone(query)
    ? [query]
    : fold(query).split(' ').filter(Boolean);
  return words.map(word => (looksLikePhone(word) ? phoneForms(word) : [word]));
}

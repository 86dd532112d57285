import { dropRightWhile } from 'es-toolkit';

import {
  ABBREVIATIONS,
  CITIES,
  COUNTRY_AND_STATE_CODES,
  GATEWAY_PREFIXES,
  LEGAL_SUFFIXES,
  LOWER_CASE_WORDS,
} from '../data/narrationWords';

const NAME_AFFIXES = /^(?:m\/s\.?\s*|https?:\/\/)|\bwww[. ]|\.(?:co\.in|com|in|net|org)\b/gi;
const TOKEN_SEPARATOR = /[\s*_,.()/]+/;
const REFERENCE_OR_PUNCTUATION = /^[#-]?[a-z]{0,3}\d{5}|^[-#:;]+$/i;

export function removeGatewayPrefix(payee: string): string {
  const end = payee.indexOf('*');
  const hasPrefix = end > 0 && GATEWAY_PREFIXES.has(payee.slice(0, end).trim().toLowerCase());
  return hasPrefix ? payee.slice(end + 1) : payee;
}

// A short name such as Agra or Thane also ends ordinary words.
const JOINABLE_CITIES = [...CITIES]
  .filter((city) => city.length > 5)
  .concat('delhi', 'noida', 'pune');
const JOINED_CITY = new RegExp(`(?:${JOINABLE_CITIES.join('|').toUpperCase()})$`);

/** Some card statements print the city with no space before it: SWIGGYBANGALORE. */
export function separateCity(payee: string): string {
  const index = payee.search(JOINED_CITY);
  return index > 0 ? `${payee.slice(0, index).trimEnd()} ${payee.slice(index)}` : payee;
}

function removeLocation(tokens: readonly string[]): readonly string[] {
  const rest = dropRightWhile(tokens, (token) => COUNTRY_AND_STATE_CODES.has(token.toLowerCase()));
  const cityWordCount = [2, 1].find(
    (count) => rest.length > count && CITIES.has(rest.slice(-count).join('').toLowerCase()),
  );
  if (cityWordCount !== undefined) return rest.slice(0, -cityWordCount);
  return rest.length > 0 ? rest : tokens;
}

/** Removes the gateway prefix, references, legal suffix and location from `payee`. */
export function cleanName(payee: string): string {
  const tokens = removeGatewayPrefix(payee)
    .replace(NAME_AFFIXES, ' ')
    .split(TOKEN_SEPARATOR)
    .filter((token) => token !== '' && !REFERENCE_OR_PUNCTUATION.test(token));
  const suffixIndex = tokens.findIndex((token) => LEGAL_SUFFIXES.has(token.toLowerCase()));
  return (suffixIndex > 0 ? tokens.slice(0, suffixIndex) : removeLocation(tokens)).join(' ');
}

function formatWord(word: string, index: number): string {
  if (index > 0 && LOWER_CASE_WORDS.has(word)) return word;
  const isAbbreviation = ABBREVIATIONS.has(word) || !/[aeiouy]|^(?:mrs?|dr|st|smt)$/.test(word);
  if (isAbbreviation) return word.toUpperCase();
  return word.replace(/(?:^|[-&])[a-z]/g, (initial) => initial.toUpperCase());
}

export function toTitleCase(name: string): string {
  return name
    .split(' ')
    .map((word, index) => (/[a-z][A-Z]/.test(word) ? word : formatWord(word.toLowerCase(), index)))
    .join(' ');
}

import { LEXICON } from './lexicon';
import {
  ALPHANUMERIC,
  AMOUNT_AFTER_CURRENCY,
  HANDLE,
  WORD,
  LINK,
  MASK,
  matchAt,
  MONTH_FIRST_DATE,
} from './patterns';
import { scanLetters } from './scanLetters';
import { createToken, type Token } from './token';

const PREFIXED_MASK = /^[a-z]{1,4}\d{0,6}x{2,}\d+$/;
/** Person to merchant, account, person or virtual address. */
const TRANSFER_TYPE = /^p2[mapv]$/;
/** After "rs4455", these show an identifier or a handle and not money. */
const IDENTIFIER_TAIL = /[a-z]{1,3}\d|(?!spent|debited|withdrawn)[._a-z]{0,30}@[a-z]/y;

function createWordToken(text: string, start: number, end: number): Token {
  const wordText = text.slice(start, end);
  return createToken('word', wordText, start, LEXICON.get(wordText));
}

/** Most words end at a space and begin no value, so they need none of the patterns. */
function isPlainWord(text: string, { start, end, word }: Token): boolean {
  return text[end] === ' ' && word.currency === null && !word.isMonth && text[start] !== 'x';
}

/** Whether the word may be more or less than this run of plain letters. */
function mayBeIrregular(text: string, letters: Token): boolean {
  const following = text.charAt(letters.end);
  return (
    following === '/' ||
    following === "'" ||
    following === '$' ||
    following > '~' ||
    letters.text === 'o' ||
    letters.text.startsWith('info')
  );
}

/** Makes `token` a value that runs to `end`. Returns null when `end` is 0: no match. */
function extendToken(text: string, token: Token, tag: Token['tag'], end: number): Token | null {
  if (end === 0) return null;
  token.tag = tag;
  token.text = text.slice(token.start, end);
  token.end = end;
  return token;
}

function scanMoney(text: string, currency: Token): Token | null {
  const end = matchAt(AMOUNT_AFTER_CURRENCY, text, currency.end);
  return matchAt(IDENTIFIER_TAIL, text, end) > 0 ? null : extendToken(text, currency, 'money', end);
}

function scanIdentifier(text: string, token: Token): Token {
  // "cardxx1234" is a word and a mask.
  const stem = createWordToken(text, token.start, token.start + token.text.indexOf('x'));
  if (stem.word.isUnspaced) return stem;
  extendToken(text, token, 'identifier', matchAt(ALPHANUMERIC, text, token.end));
  if (PREFIXED_MASK.test(token.text)) token.tag = 'mask';
  if (TRANSFER_TYPE.test(token.text)) token.tag = 'narrationCode';
  return token;
}

/** A word with no space after it may begin a link, a handle or an identifier. */
function scanJoinedValue(text: string, token: Token, mayBeHandle: boolean): Token | null {
  const following = text.charAt(token.end);
  // In "spent@acme" and "upi-acme@bank" the first word stands alone.
  const standsAlone = token.word.isUnspaced && (following === '@' || following === '-');
  const handleEnd = mayBeHandle && !standsAlone ? matchAt(HANDLE, text, token.start) : 0;
  if (handleEnd > 0) return extendToken(text, token, 'handle', handleEnd);
  if (token.word.isUnspaced) return null;
  if (following >= '0' && following <= '9') return scanIdentifier(text, token);
  const mayBeLink =
    (following === '.' && text[token.end + 1] !== ' ') || token.text.startsWith('http');
  return mayBeLink ? extendToken(text, token, 'link', matchAt(LINK, text, token.start)) : null;
}

/** Reads the token that begins with a letter or a currency symbol at `start`. */
export function scanWord(text: string, start: number, mayBeHandle: boolean): Token | null {
  let token = scanLetters(text, start);
  if (isPlainWord(text, token)) return token;
  if (mayBeIrregular(text, token)) {
    const end = matchAt(WORD, text, start);
    if (end === 0) return null;
    if (end !== token.end) token = createWordToken(text, start, end);
  }

  let value: Token | null = null;
  if (token.word.currency !== null) {
    value = scanMoney(text, token);
  } else if (token.word.isMonth) {
    value = extendToken(text, token, 'date', matchAt(MONTH_FIRST_DATE, text, start));
  } else if (text[start] === 'x') {
    value = extendToken(text, token, 'mask', matchAt(MASK, text, start));
  }
  return (
    value ?? (text[token.end] === ' ' ? null : scanJoinedValue(text, token, mayBeHandle)) ?? token
  );
}

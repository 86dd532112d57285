import { countDigits } from './digits';
import { LEXICON } from './lexicon';
import {
  ALPHANUMERIC,
  DATE,
  DOTTED_TIME,
  HANDLE,
  MASK,
  matchAt,
  NUMBER,
  SHORT_DATE,
  TIME,
} from './patterns';
import { createToken, type Tag, type Token } from './token';

/** A day, a month or an hour has one or two digits. */
const MAX_FIELD_DIGITS = 2;
const YEAR_DIGITS = 4;

function scanPattern(tag: Tag, pattern: RegExp, text: string, start: number): Token | null {
  const end = matchAt(pattern, text, start);
  return end === 0 ? null : createToken(tag, text.slice(start, end), start);
}

function scanDateOrTime(text: string, start: number, previous: Token): Token | null {
  const expectsTime = previous.text === 'at' || previous.tag === 'date';
  const expectsDate = previous.text === 'on' || previous.text === 'by' || previous.text === 'date';
  return (
    scanPattern('time', TIME, text, start) ??
    (expectsTime ? scanPattern('time', DOTTED_TIME, text, start) : null) ??
    scanPattern('date', DATE, text, start) ??
    (expectsDate ? scanPattern('date', SHORT_DATE, text, start) : null)
  );
}

/** The letters of "4300credited" and "20usd". */
function isSeparateWord(suffix: string): boolean {
  const word = LEXICON.get(suffix);
  return word !== undefined && (word.isUnspaced || word.currency !== null);
}

/** Reads the token that begins with a digit at `start`. */
export function scanNumber(
  text: string,
  start: number,
  previous: Token,
  mayBeHandle: boolean,
): Token {
  const digitCount = countDigits(text, start);
  const following = text.charAt(start + digitCount);
  const isPlainInteger = digitCount > YEAR_DIGITS && (following === ' ' || following === '/');
  if (isPlainInteger) return createToken('number', text.slice(start, start + digitCount), start);

  const mayBeMask =
    following === 'x' || following === '*' || following === ' ' || following === '-';
  const isYear = digitCount === YEAR_DIGITS && text.startsWith('20', start);
  const value =
    (digitCount <= MAX_FIELD_DIGITS ? scanDateOrTime(text, start, previous) : null) ??
    (isYear ? scanPattern('date', DATE, text, start) : null) ??
    (mayBeHandle ? scanPattern('handle', HANDLE, text, start) : null) ??
    (mayBeMask ? scanPattern('mask', MASK, text, start) : null);
  if (value !== null) return value;

  const numberEnd = matchAt(NUMBER, text, start);
  const suffixEnd = matchAt(ALPHANUMERIC, text, numberEnd);
  return suffixEnd === 0 || isSeparateWord(text.slice(numberEnd, suffixEnd))
    ? createToken('number', text.slice(start, numberEnd), start)
    : createToken('identifier', text.slice(start, suffixEnd), start);
}

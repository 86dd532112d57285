import { CURRENCIES } from '../../../data/vocabulary/currencies';
import { UNSPACED_WORDS } from '../../../data/vocabulary/grammarTerms';
import {
  ALPHANUMERIC,
  AMOUNT_AFTER_CURRENCY,
  HANDLE,
  LINK,
  MASK,
  matchAt,
  MONTH_FIRST_DATE,
  WORD,
} from './patterns';
import { createToken, type Token } from './token';

const MONTH_NAMES = new Set(
  `jan january feb february mar march apr april may jun june jul july aug august sep sept september
   oct october nov november dec december`.split(/\s+/),
);
const PREFIXED_MASK = /^[a-z]{1,4}\d{0,6}x{2,}\d+$/;
const DIGIT = /\d/y;
const IDENTIFIER_TAIL = /[a-z]{1,3}\d/y;

/** Reads the token that begins with a letter or a currency symbol at `start`. */
export function scanWord(text: string, start: number): Token | null {
  const end = matchAt(WORD, text, start);
  if (end === 0) return null;

  const maskEnd = text[start] === 'x' ? matchAt(MASK, text, start) : 0;
  if (maskEnd > 0) return createToken('mask', text, start, maskEnd);

  const word = createToken('word', text, start, end);
  if (CURRENCIES.has(word.text)) {
    const moneyEnd = matchAt(AMOUNT_AFTER_CURRENCY, text, end);
    if (moneyEnd > 0 && matchAt(IDENTIFIER_TAIL, text, moneyEnd) === 0) {
      return createToken('money', text, start, moneyEnd);
    }
  } else if (MONTH_NAMES.has(word.text)) {
    const dateEnd = matchAt(MONTH_FIRST_DATE, text, start);
    if (dateEnd > 0) return createToken('date', text, start, dateEnd);
  }
  return text[end] === ' ' ? word : extendWord(text, word);
}

/** A word with no space after it may begin a link, a handle or an identifier. */
function extendWord(text: string, word: Token): Token {
  const { start, end } = word;
  const linkEnd = matchAt(LINK, text, start);
  if (linkEnd > 0) return createToken('link', text, start, linkEnd);
  if (UNSPACED_WORDS.has(word.text)) return word;

  const handleEnd = matchAt(HANDLE, text, start);
  if (handleEnd > 0) return createToken('handle', text, start, handleEnd);
  if (matchAt(DIGIT, text, end) === 0) return word;

  // "cardxx1234" is a word and a mask.
  const [stem = ''] = word.text.split('x', 1);
  if (UNSPACED_WORDS.has(stem)) return createToken('word', text, start, start + stem.length);
  const token = createToken('identifier', text, start, matchAt(ALPHANUMERIC, text, end));
  if (PREFIXED_MASK.test(token.text)) token.tag = 'mask';
  return token;
}

import { ABBREVIATIONS, UNSPACED_WORDS } from '../../../data/vocabulary/grammarTerms';
import { MASK, matchAt } from './patterns';
import { scanNumber } from './scanNumber';
import { scanWord } from './scanWord';
import { createToken, getToken, type Tag, type Token } from './token';

/** Other punctuation makes no token. */
const PUNCTUATION_TAGS = new Map<string, Tag>([
  ['.', 'stop'],
  ['!', 'stop'],
  ['?', 'stop'],
  ['\n', 'lineBreak'],
  ['~', 'lineBreak'],
  ['|', 'lineBreak'],
  [',', 'comma'],
  [';', 'comma'],
  ['(', 'comma'],
  [')', 'comma'],
  ['[', 'comma'],
  [']', 'comma'],
  ['@', 'at'],
]);

/** In "acme*1234" the star is a separator. In "card*1234" it begins a mask. */
function continuesName(start: number, previous: Token): boolean {
  const isName =
    previous.tag === 'identifier' ||
    (previous.tag === 'word' && !UNSPACED_WORDS.has(previous.text));
  return isName && previous.end === start;
}

function scanToken(text: string, start: number, previous: Token): Token | null {
  const character = text.charAt(start);
  if (character >= 'a' && character <= 'z') return scanWord(text, start);
  if (character >= '0' && character <= '9') return scanNumber(text, start, previous);

  const mayBeginMask = (character === '*' || character === '.') && !continuesName(start, previous);
  const maskEnd = mayBeginMask ? matchAt(MASK, text, start) : 0;
  if (maskEnd > 0) return createToken('mask', text, start, maskEnd);

  const tag = PUNCTUATION_TAGS.get(character);
  if (tag === undefined) return scanWord(text, start);
  const isAbbreviation = character === '.' && ABBREVIATIONS.has(previous.text);
  return isAbbreviation || tag === previous.tag ? null : createToken(tag, text, start, start + 1);
}

/** Splits lower-case `text` into words, punctuation and typed values, in one pass. */
export function scanText(text: string): Token[] {
  const tokens: Token[] = [];
  let previous = getToken(tokens, -1);
  let offset = 0;
  while (offset < text.length) {
    const token = text[offset] === ' ' ? null : scanToken(text, offset, previous);
    if (token === null) {
      offset++;
    } else {
      tokens.push(token);
      previous = token;
      offset = token.end;
    }
  }
  return tokens;
}

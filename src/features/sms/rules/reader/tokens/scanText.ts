import { MASK, matchAt } from './patterns';
import { scanNumber } from './scanNumber';
import { scanWord } from './scanWord';
import { BOUNDARY, createToken, type Tag, type Token } from './token';

const SPACE = ' '.charCodeAt(0);
const DIGIT_ZERO = '0'.charCodeAt(0);
const DIGIT_NINE = '9'.charCodeAt(0);
const LOWER_A = 'a'.charCodeAt(0);
const LOWER_Z = 'z'.charCodeAt(0);
const LAST_ASCII = 127;

/** Other punctuation makes no token. */
function getPunctuationTag(character: string): Tag | undefined {
  if (character === '.' || character === '!' || character === '?') return 'stop';
  if (character === '\n' || character === '~' || character === '|') return 'lineBreak';
  if (character === '@') return 'at';
  const isBracket =
    character === '(' || character === ')' || character === '[' || character === ']';
  return character === ',' || character === ';' || isBracket ? 'comma' : undefined;
}

/** In "acme*1234" the star is a separator. In "card*1234" it begins a mask. */
function continuesName(start: number, previous: Token): boolean {
  const isName =
    previous.tag === 'identifier' || (previous.tag === 'word' && !previous.word.isUnspaced);
  return isName && previous.end === start;
}

function scanPunctuation(text: string, start: number, previous: Token): Token | null {
  const character = text.charAt(start);
  const mayBeginMask = character === '*' || (character === '.' && text[start + 1] === '.');
  const maskEnd = mayBeginMask && !continuesName(start, previous) ? matchAt(MASK, text, start) : 0;
  if (maskEnd > 0) return createToken('mask', text.slice(start, maskEnd), start);

  const tag = getPunctuationTag(character);
  const endsAbbreviation =
    character === '.' && previous.tag === 'word' && previous.word.isAbbreviation;
  return tag === undefined || tag === previous.tag || endsAbbreviation
    ? null
    : createToken(tag, character, start);
}

/** Splits lower-case `text` into words, punctuation and typed values. Returns the first token. */
export function scanText(text: string): Token {
  const mayHaveHandle = text.includes('@');
  let first = BOUNDARY;
  let previous = BOUNDARY;
  for (let offset = 0; offset < text.length; offset++) {
    const code = text.charCodeAt(offset);
    if (code === SPACE) continue;

    let token: Token | null;
    if (code >= DIGIT_ZERO && code <= DIGIT_NINE) {
      token = scanNumber(text, offset, previous, mayHaveHandle);
    } else if ((code >= LOWER_A && code <= LOWER_Z) || code > LAST_ASCII || text[offset] === '$') {
      token = scanWord(text, offset, mayHaveHandle);
    } else {
      token = scanPunctuation(text, offset, previous);
    }
    if (token === null) continue;

    if (previous.isBoundary) first = token;
    else previous.next = token;
    token.previous = previous;
    previous = token;
    offset = token.end - 1;
  }

  return first;
}

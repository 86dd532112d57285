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

interface Shape {
  tag: Tag;
  pattern: RegExp;
}

/** The first shape that matches wins. */
const SHAPES: readonly Shape[] = [
  // Most numbers are plain, so this spares them the other patterns.
  { tag: 'number', pattern: /\d{3,}(?=[\n),;](?!\d)|\.? (?!\d{0,2}[x*])|\.?$)/y },
  { tag: 'date', pattern: DATE },
  { tag: 'time', pattern: TIME },
  { tag: 'handle', pattern: HANDLE },
  { tag: 'mask', pattern: MASK },
];
const SHAPES_WITH_DOTTED_TIME: readonly Shape[] = [
  { tag: 'time', pattern: DOTTED_TIME },
  ...SHAPES,
];
const SHAPES_WITH_SHORT_DATE: readonly Shape[] = [...SHAPES, { tag: 'date', pattern: SHORT_DATE }];

function listShapesAfter({ tag, text }: Token): readonly Shape[] {
  if (text === 'at' || tag === 'date') return SHAPES_WITH_DOTTED_TIME;
  return text === 'on' || text === 'by' || text === 'date' ? SHAPES_WITH_SHORT_DATE : SHAPES;
}

/** The letters of "4300credited" and "20usd". */
function isSeparateWord(suffix: string): boolean {
  const word = LEXICON.get(suffix);
  return word !== undefined && (word.isUnspaced || word.currency !== null);
}

/** Reads the token that begins with a digit at `start`. */
export function scanNumber(text: string, start: number, previous: Token): Token {
  for (const { tag, pattern } of listShapesAfter(previous)) {
    const end = matchAt(pattern, text, start);
    if (end > 0) return createToken(tag, text.slice(start, end), start);
  }

  const numberEnd = matchAt(NUMBER, text, start);
  const suffixEnd = matchAt(ALPHANUMERIC, text, numberEnd);
  return suffixEnd === 0 || isSeparateWord(text.slice(numberEnd, suffixEnd))
    ? createToken('number', text.slice(start, numberEnd), start)
    : createToken('identifier', text.slice(start, suffixEnd), start);
}

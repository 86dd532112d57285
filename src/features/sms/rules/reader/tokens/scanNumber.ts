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
import { Token, type Tag } from './token';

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

/** Reads the token that begins with a digit at `start`. */
export function scanNumber(text: string, start: number, previous: Token): Token {
  for (const { tag, pattern } of listShapesAfter(previous)) {
    const end = matchAt(pattern, text, start);
    if (end > 0) return new Token(tag, text.slice(start, end), start, end);
  }

  const numberEnd = matchAt(NUMBER, text, start);
  const suffixEnd = matchAt(ALPHANUMERIC, text, numberEnd);
  const suffix = LEXICON.get(text.slice(numberEnd, suffixEnd));
  const isNumber =
    suffixEnd === 0 || (suffix !== undefined && (suffix.isUnspaced || suffix.currency !== null));
  const end = isNumber ? numberEnd : suffixEnd;
  return new Token(isNumber ? 'number' : 'identifier', text.slice(start, end), start, end);
}

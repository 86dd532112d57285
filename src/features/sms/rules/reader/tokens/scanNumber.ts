import { CURRENCIES } from '../../../data/vocabulary/currencies';
import { UNSPACED_WORDS } from '../../../data/vocabulary/grammarTerms';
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

const SHAPES: readonly Shape[] = [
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
const DATE_INTRODUCERS = new Set(['on', 'by', 'date', 'dt']);

function listShapesAfter(previous: Token): readonly Shape[] {
  if (previous.text === 'at' || previous.tag === 'date') return SHAPES_WITH_DOTTED_TIME;
  return DATE_INTRODUCERS.has(previous.text) ? SHAPES_WITH_SHORT_DATE : SHAPES;
}

/** Reads the token that begins with a digit at `start`. */
export function scanNumber(text: string, start: number, previous: Token): Token {
  for (const { tag, pattern } of listShapesAfter(previous)) {
    const end = matchAt(pattern, text, start);
    if (end > 0) return createToken(tag, text, start, end);
  }

  const numberEnd = matchAt(NUMBER, text, start);
  const suffixEnd = matchAt(ALPHANUMERIC, text, numberEnd);
  const suffix = text.slice(numberEnd, suffixEnd);
  return suffix === '' || UNSPACED_WORDS.has(suffix) || CURRENCIES.has(suffix)
    ? createToken('number', text, start, numberEnd)
    : createToken('identifier', text, start, suffixEnd);
}

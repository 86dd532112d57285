import type { Preposition, Term, TermTag } from '../../../data/vocabulary/term';

/** An `identifier` mixes letters and digits. A `handle` is a UPI address. */
type ValueTag = 'number' | 'identifier' | 'money' | 'date' | 'time' | 'mask' | 'handle' | 'link';
type BreakTag = 'stop' | 'lineBreak' | 'comma';

/** A `word` is outside the vocabulary. A `name` is any token within a party's name. */
export type Tag = TermTag | ValueTag | BreakTag | 'word' | 'name';

export interface Token {
  tag: Tag;
  /** In lower case. For a phrase, its first word. */
  text: string;
  /** Offsets in the normalized message. `end` is exclusive. */
  start: number;
  end: number;
  term: Term | null;
}

/** Token indexes. `end` is exclusive. */
export interface TokenRange {
  start: number;
  end: number;
}

export function createToken(tag: Tag, text: string, start: number, end: number): Token {
  return { tag, text: text.slice(start, end), start, end, term: null };
}

export function createTagSet(...tags: Tag[]): ReadonlySet<Tag> {
  return new Set(tags);
}

export const BREAKS = createTagSet('stop', 'lineBreak', 'comma');
const PREPOSITIONS = createTagSet('at', 'to', 'from', 'by', 'for', 'towards', 'on', 'in', 'via');

export function isPreposition(tag: Tag): tag is Preposition {
  return PREPOSITIONS.has(tag);
}

const BOUNDARY = createToken('stop', '', 0, 0);

/** Both ends of a message read as a full stop, so callers need no bounds checks. */
export function getToken(tokens: readonly Token[], index: number): Token {
  return index >= 0 && index < tokens.length ? (tokens[index] ?? BOUNDARY) : BOUNDARY;
}

// Bounds each search, which keeps the time linear in the length of a message.
const MAX_SKIPPED_TOKENS = 8;

/** The index of the nearest token after `index` whose tag is not in `skipped`. */
export function skipForward(
  tokens: readonly Token[],
  index: number,
  skipped: ReadonlySet<Tag>,
): number {
  let next = index + 1;
  while (next - index <= MAX_SKIPPED_TOKENS && skipped.has(getToken(tokens, next).tag)) next++;
  return next;
}

/** The index of the nearest token before `index` whose tag is not in `skipped`. */
export function skipBackward(
  tokens: readonly Token[],
  index: number,
  skipped: ReadonlySet<Tag>,
): number {
  let previous = index - 1;
  while (index - previous <= MAX_SKIPPED_TOKENS && skipped.has(getToken(tokens, previous).tag))
    previous--;
  return previous;
}

/** The sentence that holds the token at `index`. A line break ends no sentence. */
export function getSentence(tokens: readonly Token[], index: number): TokenRange {
  let start = index;
  let end = index;
  while (getToken(tokens, start - 1).tag !== 'stop') start--;
  while (getToken(tokens, end).tag !== 'stop') end++;
  return { start, end };
}

export function hasTag(tokens: readonly Token[], tag: Tag): boolean {
  return tokens.some((token) => token.tag === tag);
}

/** A normalized message in its own letter case, with its tokens. */
export interface TokenizedText {
  text: string;
  tokens: Token[];
}

/** The spaces and punctuation between the token at `index` and the one before it. */
export function getGapBefore({ text, tokens }: TokenizedText, index: number): string {
  return text.slice(getToken(tokens, index - 1).end, getToken(tokens, index).start);
}

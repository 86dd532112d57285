import type { Meaning, TermTag } from '../../../data/vocabulary/term';
import { NO_MEANING, UNKNOWN_WORD, type Word } from './lexicon';

/** An `identifier` mixes letters and digits. A `handle` is a UPI address. */
type ValueTag = 'number' | 'identifier' | 'money' | 'date' | 'time' | 'mask' | 'handle' | 'link';
type BreakTag = 'stop' | 'lineBreak' | 'comma';

/** A `word` is outside the vocabulary. A `name` is any token within a party's name. */
export type Tag = TermTag | ValueTag | BreakTag | 'word' | 'name';

/** A node in the doubly linked list of a message's tokens. */
export interface Token {
  tag: Tag;
  /** In lower case. For a phrase, its first word. */
  text: string;
  /** Offsets in the normalized message. `end` is exclusive. */
  start: number;
  end: number;
  meaning: Meaning;
  /** The lexicon's entry for its first word. For `money`, that is the currency. */
  word: Word;
  /** The number of its sentence, from 0. */
  sentence: number;
  previous: Token;
  next: Token;
  isBoundary: boolean;
}

/** Stands at both ends of every message as a full stop, so that callers need no null checks. */
export const BOUNDARY: Token = {
  tag: 'stop',
  text: '',
  start: 0,
  end: 0,
  meaning: NO_MEANING,
  word: UNKNOWN_WORD,
  sentence: -1,
  previous: null as never,
  next: null as never,
  isBoundary: true,
};
BOUNDARY.previous = BOUNDARY;
BOUNDARY.next = BOUNDARY;

export function createToken(tag: Tag, text: string, start: number, word = BOUNDARY.word): Token {
  return {
    tag,
    text,
    start,
    end: start + text.length,
    meaning: BOUNDARY.meaning,
    word,
    sentence: -1,
    previous: BOUNDARY,
    next: BOUNDARY,
    isBoundary: false,
  };
}

export function linkTokens(previous: Token, next: Token): void {
  if (!previous.isBoundary) previous.next = next;
  if (!next.isBoundary) next.previous = previous;
}

/** A normalized message in its own letter case, with its first token. */
export interface TokenizedText {
  text: string;
  first: Token;
}

// Bounds each search, which keeps the time linear in the length of a message.
const MAX_SKIPPED_TOKENS = 8;

export class TagSet {
  private readonly tags: ReadonlySet<Tag>;

  constructor(...tags: Tag[]) {
    this.tags = new Set(tags);
  }

  has(token: Token): boolean {
    return this.tags.has(token.tag);
  }

  /** The nearest token after `token` that is outside this set. */
  skipAfter(token: Token): Token {
    let next = token.next;
    for (let count = 0; count < MAX_SKIPPED_TOKENS && this.has(next); count++) next = next.next;
    return next;
  }

  /** The nearest token before `token` that is outside this set. */
  skipBefore(token: Token): Token {
    let previous = token.previous;
    for (let count = 0; count < MAX_SKIPPED_TOKENS && this.has(previous); count++)
      previous = previous.previous;
    return previous;
  }
}

export const BREAKS = new TagSet('stop', 'lineBreak', 'comma');
export const PREPOSITIONS = new TagSet(
  'at',
  'to',
  'from',
  'by',
  'for',
  'towards',
  'on',
  'in',
  'via',
);

export function hasTag(tokens: readonly Token[], tag: Tag): boolean {
  return tokens.some((token) => token.tag === tag);
}

/** The spaces and punctuation between `token` and the token before it. */
export function getGapBefore(text: string, token: Token): string {
  return text.slice(token.previous.end, token.start);
}

export function listSentenceTokens(token: Token): Token[] {
  let first = token;
  while (first.previous.sentence === token.sentence) first = first.previous;
  const tokens: Token[] = [];
  for (let next = first; next.sentence === token.sentence; next = next.next) tokens.push(next);
  return tokens;
}

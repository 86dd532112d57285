// Compiles the vocabulary into one table, so that each word of a message is looked up once.
import { CUE_TERMS } from '../../../data/vocabulary/cueTerms';
import { CURRENCIES } from '../../../data/vocabulary/currencies';
import {
  ABBREVIATIONS,
  GRAMMAR_TERMS,
  MONTH_NAMES,
  UNSPACED_WORDS,
} from '../../../data/vocabulary/grammarTerms';
import { HINDI_TERMS } from '../../../data/vocabulary/hindiTerms';
import { ISSUER_TERMS } from '../../../data/vocabulary/issuerTerms';
import { LABEL_TERMS } from '../../../data/vocabulary/labelTerms';
import { MOVEMENT_TERMS } from '../../../data/vocabulary/movementTerms';
import type { Meaning, Term, TermTag } from '../../../data/vocabulary/term';

/** A trie over words. `tag` is set where a phrase ends. */
export interface PhraseNode {
  tag: TermTag | null;
  meaning: Meaning;
  children: Map<Word, PhraseNode> | null;
}

export interface Word {
  /** In lower case. */
  text: string;
  /** The phrases that begin with this word. */
  phrases: PhraseNode;
  /** An ISO 4217 code. */
  currency: string | null;
  isAbbreviation: boolean;
  isMonth: boolean;
  isUnspaced: boolean;
}

/** Gives every meaning the same object shape, which keeps property reads fast. */
function createMeaning(source: Meaning): Meaning {
  const { direction, kind, chargeType, channel, instrument, role, issuerId, purpose } = source;
  return { direction, kind, chargeType, channel, instrument, role, issuerId, purpose };
}

export const NO_MEANING = createMeaning({});

function createPhraseNode(): PhraseNode {
  return { tag: null, meaning: NO_MEANING, children: null };
}

function createWord(text: string): Word {
  return {
    text,
    phrases: createPhraseNode(),
    currency: CURRENCIES.get(text) ?? null,
    isAbbreviation: ABBREVIATIONS.has(text),
    isMonth: MONTH_NAMES.has(text),
    isUnspaced: UNSPACED_WORDS.has(text),
  };
}

export const UNKNOWN_WORD = createWord('');

function getOrAddWord(words: Map<string, Word>, text: string): Word {
  const word = words.get(text) ?? createWord(text);
  words.set(text, word);
  return word;
}

function getOrAddChild(parent: PhraseNode | null, word: Word): PhraseNode {
  if (parent === null) return word.phrases;
  parent.children ??= new Map();
  const child = parent.children.get(word) ?? createPhraseNode();
  parent.children.set(word, child);
  return child;
}

/** Adds every wording that `phrase` stands for, and returns the nodes at which they end. */
function addPhrase(words: Map<string, Word>, phrase: string): PhraseNode[] {
  let nodes: (PhraseNode | null)[] = [null];
  for (const slot of phrase.split(' ')) {
    const choices = slot
      .replace('?', '')
      .split('|')
      .map((text) => getOrAddWord(words, text));
    const children = nodes.flatMap((node) => choices.map((word) => getOrAddChild(node, word)));
    nodes = slot.endsWith('?') ? [...nodes, ...children] : children;
  }
  return nodes.filter((node) => node !== null);
}

/** Where two terms share a phrase, the earlier one keeps it. */
function buildLexicon(terms: readonly Term[]): ReadonlyMap<string, Word> {
  const words = new Map<string, Word>();
  for (const text of [...CURRENCIES.keys(), ...ABBREVIATIONS, ...MONTH_NAMES, ...UNSPACED_WORDS])
    getOrAddWord(words, text);
  for (const term of terms) {
    const meaning = createMeaning(term);
    for (const node of term.phrases.flatMap((phrase) => addPhrase(words, phrase))) {
      if (node.tag !== null) continue;
      node.tag = term.tag;
      node.meaning = meaning;
    }
  }
  return words;
}

/** Keyed by the word in lower case. */
export const LEXICON = buildLexicon(
  [GRAMMAR_TERMS, MOVEMENT_TERMS, CUE_TERMS, LABEL_TERMS, HINDI_TERMS, ISSUER_TERMS].flat(),
);

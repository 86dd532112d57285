// Compiles the vocabulary into one table, so that each word of a message is looked up once.
import { listIssuers } from '../../../../../model/issuers';
import { CUE_TERMS } from '../../../data/vocabulary/cueTerms';
import { CURRENCIES } from '../../../data/vocabulary/currencies';
import {
  ABBREVIATIONS,
  GRAMMAR_TERMS,
  MONTH_NAMES,
  UNSPACED_WORDS,
} from '../../../data/vocabulary/grammarTerms';
import { HINDI_TERMS } from '../../../data/vocabulary/hindiTerms';
import { LABEL_TERMS } from '../../../data/vocabulary/labelTerms';
import { MOVEMENT_TERMS } from '../../../data/vocabulary/movementTerms';
import type { Meaning, Term, TermTag } from '../../../data/vocabulary/term';

/** A trie over words. `tag` is set where a phrase ends. */
export interface PhraseNode {
  tag: TermTag | null;
  meaning: Meaning;
  children: Map<string, PhraseNode> | null;
}

export interface Word {
  /** The phrases that begin with this word. */
  phrases: PhraseNode | undefined;
  /** An ISO 4217 code. */
  currency: string | null;
  isAbbreviation: boolean;
  isMonth: boolean;
  isUnspaced: boolean;
}

/** Gives every meaning the same object shape, which keeps property reads fast. */
function createMeaning({
  direction,
  kind,
  chargeType,
  channel,
  instrument,
  role,
  issuerId,
  purpose,
}: Meaning): Meaning {
  return { direction, kind, chargeType, channel, instrument, role, issuerId, purpose };
}

export const NO_MEANING = createMeaning({});

function createNode(): PhraseNode {
  return { tag: null, meaning: NO_MEANING, children: null };
}

function getOrAddChild(node: PhraseNode, word: string): PhraseNode {
  node.children ??= new Map();
  const child = node.children.get(word) ?? createNode();
  node.children.set(word, child);
  return child;
}

/** Adds every wording that `phrase` stands for, and returns the nodes at which they end. */
function addPhrase(root: PhraseNode, phrase: string): PhraseNode[] {
  let nodes = [root];
  for (const slot of phrase.split(' ')) {
    const words = slot.replace('?', '').split('|');
    const children = nodes.flatMap((node) => words.map((word) => getOrAddChild(node, word)));
    nodes = slot.endsWith('?') ? [...nodes, ...children] : children;
  }
  return nodes;
}

/** Where two terms share a phrase, the earlier one keeps it. */
function buildPhraseTree(terms: readonly Term[]): PhraseNode {
  const root = createNode();
  for (const term of terms) {
    const meaning = createMeaning(term);
    for (const node of term.phrases.flatMap((phrase) => addPhrase(root, phrase))) {
      if (node.tag !== null) continue;
      node.tag = term.tag;
      node.meaning = meaning;
    }
  }
  return root;
}

const ISSUER_TERMS = listIssuers().map<Term>(({ id, name, shortName, aliases = [] }) => ({
  tag: 'issuer',
  issuerId: id,
  phrases: [name, name.replaceAll(' ', ''), shortName, ...aliases].map((text) =>
    text.toLowerCase().replace(/\W+/g, ' '),
  ),
}));
const PHRASE_TREE = buildPhraseTree(
  [GRAMMAR_TERMS, MOVEMENT_TERMS, CUE_TERMS, LABEL_TERMS, HINDI_TERMS, ISSUER_TERMS].flat(),
);

function createWord(text: string): Word {
  return {
    phrases: PHRASE_TREE.children?.get(text),
    currency: CURRENCIES.get(text) ?? null,
    isAbbreviation: ABBREVIATIONS.has(text),
    isMonth: MONTH_NAMES.has(text),
    isUnspaced: UNSPACED_WORDS.has(text),
  };
}

export const UNKNOWN_WORD = createWord('');

/** Keyed by the word in lower case. */
export const LEXICON: ReadonlyMap<string, Word> = new Map(
  [
    ...(PHRASE_TREE.children?.keys() ?? []),
    ...CURRENCIES.keys(),
    ...ABBREVIATIONS,
    ...MONTH_NAMES,
    ...UNSPACED_WORDS,
  ].map((text) => [text, createWord(text)]),
);

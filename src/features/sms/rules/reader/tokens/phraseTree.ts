import { listIssuers } from '../../../../../model/issuers';
import { CUE_TERMS } from '../../../data/vocabulary/cueTerms';
import { GRAMMAR_TERMS } from '../../../data/vocabulary/grammarTerms';
import { LABEL_TERMS } from '../../../data/vocabulary/labelTerms';
import { MOVEMENT_TERMS } from '../../../data/vocabulary/movementTerms';
import type { Term } from '../../../data/vocabulary/term';

/** A trie over words. `term` is set where a phrase ends. */
export interface PhraseNode {
  term: Term | null;
  children: Map<string, PhraseNode> | null;
}

function getOrAddChild(node: PhraseNode, word: string): PhraseNode {
  node.children ??= new Map();
  const child = node.children.get(word) ?? { term: null, children: null };
  node.children.set(word, child);
  return child;
}

function addPhrase(root: PhraseNode, phrase: string, term: Term): void {
  let nodes = [root];
  for (const slot of phrase.split(' ')) {
    const words = slot.replace('?', '').split('|');
    const children = nodes.flatMap((node) => words.map((word) => getOrAddChild(node, word)));
    nodes = slot.endsWith('?') ? [...nodes, ...children] : children;
  }
  for (const node of nodes) node.term ??= term;
}

function listIssuerTerms(): Term[] {
  return listIssuers().map(({ id, name, shortName, aliases = [] }) => ({
    tag: 'issuer',
    issuerId: id,
    phrases: [name, shortName, ...aliases].map((text) => text.toLowerCase().replace(/\W+/g, ' ')),
  }));
}

/** Where two terms share a phrase, the earlier one keeps it. */
function buildPhraseTree(terms: readonly Term[]): PhraseNode {
  const root: PhraseNode = { term: null, children: null };
  for (const term of terms) {
    for (const phrase of term.phrases) addPhrase(root, phrase, term);
  }
  return root;
}

export const PHRASE_TREE = buildPhraseTree([
  ...GRAMMAR_TERMS,
  ...MOVEMENT_TERMS,
  ...CUE_TERMS,
  ...LABEL_TERMS,
  ...listIssuerTerms(),
]);

import type { PhraseNode } from './lexicon';
import { normalizeText } from './normalizeText';
import { scanText } from './scanText';
import { linkTokens, type Token, type TokenizedText } from './token';

/** Extends the word `token` over the longest known phrase, and tags it with its meaning. */
function mergePhrase(token: Token): void {
  let node: PhraseNode | undefined = token.word.phrases;
  let lastWord = token;
  while (node !== undefined) {
    if (node.tag !== null) {
      token.tag = node.tag;
      token.meaning = node.meaning;
      token.end = lastWord.end;
      if (lastWord !== token) linkTokens(token, lastWord.next);
    }
    lastWord = lastWord.next;
    node =
      lastWord.tag === 'word' && lastWord.word.text !== ''
        ? node.children?.get(lastWord.word)
        : undefined;
  }
}

export function tokenize(body: string): TokenizedText {
  const text = normalizeText(body);
  const first = scanText(text.toLowerCase());
  let sentence = 0;
  for (let token = first; !token.isBoundary; token = token.next) {
    token.sentence = sentence;
    if (token.tag === 'word') mergePhrase(token);
    else if (token.tag === 'stop') sentence++;
  }
  return { text, first };
}

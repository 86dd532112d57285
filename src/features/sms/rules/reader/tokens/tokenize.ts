import { normalizeText } from './normalizeText';
import { PHRASE_TREE } from './phraseTree';
import { scanText } from './scanText';
import { getToken, type Token, type TokenizedText } from './token';

/** Joins the words of each longest known phrase into one token, tagged with its meaning. */
function mergePhrases(scanned: readonly Token[]): Token[] {
  const tokens: Token[] = [];
  for (let index = 0; index < scanned.length; index++) {
    const token = getToken(scanned, index);
    let lastWord = token;
    let node = PHRASE_TREE.children?.get(token.text);
    for (let lastIndex = index; node !== undefined; lastIndex++) {
      if (node.term !== null) {
        token.tag = node.term.tag;
        token.term = node.term;
        token.end = lastWord.end;
        index = lastIndex;
      }
      lastWord = getToken(scanned, lastIndex + 1);
      node = node.children?.get(lastWord.text);
    }
    tokens.push(token);
  }
  return tokens;
}

export function tokenize(body: string): TokenizedText {
  const text = normalizeText(body);
  return { text, tokens: mergePhrases(scanText(text.toLowerCase())) };
}

import type { ParsedMessage } from '../parseMessage';
import { isCapitalized } from '../spans/names';
import { listSentenceTokens, TagSet, type Token } from '../tokens/token';
import type { Movement } from './findMovement';

const VERB_ENDING = /[a-z]{3}(?:ed|ing)$/;
const DETERMINERS = new TagSet('filler', 'your');
const UNKNOWN_COMPLEMENTS = new TagSet('word', 'topic');
const ENGLISH_WORD = /^[a-z]{3}/;
const MIN_PROSE_WORD_COUNT = 2;

/** A capitalized word is probably part of a name or a brand. */
function isUnknownWord(text: string, token: Token): boolean {
  return token.tag === 'word' && !isCapitalized(text, token) && ENGLISH_WORD.test(token.text);
}

/** Alerts use a small vocabulary. Offers and warnings that quote an amount use other words too. */
export function isFreeProse({ text }: ParsedMessage, { amount }: Movement): boolean {
  const tokens = listSentenceTokens(amount.token);
  // A real alert may end in a pleasantry: "…at Acme, enjoy your meal".
  const clauseEnd = tokens.find(
    ({ tag, start }) => (tag === 'comma' || tag === 'and') && start > amount.token.start,
  );
  const words = tokens.filter(
    (token) => token.start < (clauseEnd?.start ?? Infinity) && isUnknownWord(text, token),
  );
  return words.length >= MIN_PROSE_WORD_COUNT;
}

/**
 * Whether a sentence with no known verb says something else about its amount: "We noticed a txn of
 * Rs 500", "Rs 500 is your new daily limit". Real alerts with no verb are terse.
 */
export function hasUnknownPredicate({ text }: ParsedMessage, { amount }: Movement): boolean {
  return listSentenceTokens(amount.token).some((token) =>
    isUnknownWord(text, token)
      ? VERB_ENDING.test(token.text)
      : token.tag === 'auxiliary' && UNKNOWN_COMPLEMENTS.has(DETERMINERS.skipAfter(token)),
  );
}

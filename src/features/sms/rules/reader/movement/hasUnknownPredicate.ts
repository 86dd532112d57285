import type { ParsedMessage } from '../parseMessage';
import { isCapitalized } from '../spans/names';
import { listSentenceTokens, TagSet } from '../tokens/token';
import type { Movement } from './findMovement';

const VERB_ENDING = /[a-z]{3}(?:ed|ing)$/;
const DETERMINERS = new TagSet('filler', 'your');
const UNKNOWN_COMPLEMENTS = new TagSet('word', 'topic');

/**
 * Whether a sentence with no known verb says something else about its amount: "We noticed a txn of
 * Rs 500", "Rs 500 is your new daily limit". Real alerts with no verb are terse.
 */
export function hasUnknownPredicate({ text }: ParsedMessage, { amount }: Movement): boolean {
  return listSentenceTokens(amount.token).some((token) =>
    token.tag === 'word'
      ? VERB_ENDING.test(token.text) && !isCapitalized(text, token)
      : token.tag === 'auxiliary' && UNKNOWN_COMPLEMENTS.has(DETERMINERS.skipAfter(token)),
  );
}

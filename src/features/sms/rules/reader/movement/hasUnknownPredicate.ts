import type { ParsedMessage } from '../parseMessage';
import { isCapitalized } from '../spans/names';
import { listSentenceTokens } from '../tokens/token';
import type { Movement } from './findMovement';

const VERB_ENDING = /[a-z]{3}(?:ed|ing)$/;

/**
 * Whether a sentence with no known verb says something else about its amount: "We noticed a txn of
 * Rs 500", "Rs 500 is your new daily limit". Real alerts with no verb are terse.
 */
export function hasUnknownPredicate(
  { text }: ParsedMessage,
  { amount }: Movement,
  { namesPayment }: { namesPayment: boolean },
): boolean {
  return listSentenceTokens(amount.token).some((token) =>
    token.tag === 'word'
      ? VERB_ENDING.test(token.text) && !isCapitalized(text, token)
      : token.tag === 'auxiliary' && !namesPayment,
  );
}

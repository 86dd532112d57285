import type { ParsedMessage } from '../parseMessage';
import { isCapitalized } from '../spans/names';
import { followsSeparator } from '../spans/narrations';
import { hasTag, listSentenceTokens, type Token } from '../tokens/token';
import { hasBalance, isPostedToAccount } from './details';
import type { Movement } from './findMovement';

/**
 * Whether `cue` is free text in a narration, where it says nothing about the payment's state:
 * "UPI/Asha/cancelled ticket", "A/c XX1234 debited Rs 20 on 5 May - pending fee. Bal Rs 90".
 */
export function isRemark(message: ParsedMessage, movement: Movement, cue: Token): boolean {
  if (cue.tag === 'future' || cue.previous.tag === 'auxiliary') return false;
  const followsPayee = message.parties.some(
    ({ role, last }) =>
      role === 'narration' && last.sentence === cue.sentence && last.end < cue.start,
  );
  if (followsPayee) return true;

  const amount = movement.amount.token;
  const isInEntry =
    cue.start > amount.start &&
    (cue.sentence === amount.sentence || hasTag(listSentenceTokens(cue), 'narrationLabel'));
  // Banks write their own wording in lower case.
  const isVerbatim = isCapitalized(message.text, cue) || followsSeparator(message.text, cue);
  return isInEntry && isVerbatim && isPostedToAccount(movement) && hasBalance(message);
}

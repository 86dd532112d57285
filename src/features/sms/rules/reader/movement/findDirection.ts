import type { Direction } from '../../../../../model/records/transaction';
import type { ParsedMessage } from '../parseMessage';
import { hasDigits, isCard } from '../spans/accounts';
import { TagSet, type Token } from '../tokens/token';
import { listAmountNouns, type Movement } from './findMovement';
import {
  findHolderDirection,
  findTransferDirection,
  isUnnamedCardPayment,
} from './findTransferDirection';

const VERB_FILLERS = new TagSet('auxiliary', 'success');

/** A later verb that is not about the amount: "…, surcharge waived", "UPI/Asha/refunded". */
function hasOtherSubject(text: string, { amount }: Movement, verb: Token): boolean {
  const { tag, start, meaning } = VERB_FILLERS.skipBefore(verb);
  if (start <= amount.token.start) return false;
  if (tag === 'name') return text[verb.start - 1] === '/';
  return tag === 'money' || (meaning.kind ?? meaning.chargeType) !== undefined;
}

/** The reversal of a credit takes money away, and banks word it like any other reversal. */
function mayReverseCredit(movement: Movement): boolean {
  return (
    isUnnamedCardPayment(movement) ||
    [...listAmountNouns(movement), ...movement.verbs.slice(0, 1)].some(
      ({ meaning }) => meaning.direction === 'credit' && meaning.kind !== 'refund',
    )
  );
}

function findVerbDirection({ text }: ParsedMessage, movement: Movement): Direction | null {
  const { verbs, trackableAccounts } = movement;
  const direction = verbs[0]?.meaning.direction ?? null;
  const opposingVerbs = verbs.filter(({ meaning }) => meaning.direction !== direction);
  if (opposingVerbs.some((verb) => hasOtherSubject(text, movement, verb))) return null;
  if (verbs.some(({ meaning }) => meaning.kind === 'refund'))
    return mayReverseCredit(movement) ? null : 'credit';

  if (opposingVerbs.length > 0) {
    return (
      findHolderDirection(movement) ??
      trackableAccounts.find((account) => account.direction)?.direction ??
      direction
    );
  }
  if (direction === 'debit') return direction;
  // "Rs 500 credited to Asha from your account" is a debit. Without "your", "Rs 500 from A/c XX1234
  // was credited to A/c XX5678" could be sent to either holder.
  const namesSourceFirst = trackableAccounts[0]?.direction === 'debit';
  return findHolderDirection(movement) ?? (namesSourceFirst ? null : 'credit');
}

function findNounDirection({ source }: ParsedMessage, movement: Movement): Direction | null {
  const nouns = listAmountNouns(movement);
  if (nouns.some(({ meaning }) => meaning.kind === 'refund' || meaning.kind === 'cashback'))
    return 'credit';
  const noun = nouns.find(({ meaning }) => meaning.direction ?? meaning.chargeType)?.meaning;
  if (noun === undefined) return null;
  if (noun.chargeType !== 'interest') return noun.direction ?? 'debit';
  // A card charges interest, and a bank account earns it.
  const isCharged =
    source.accountType === 'card' ||
    movement.trackableAccounts.some((account) => isCard(account) || account.direction === 'debit');
  return isCharged ? 'debit' : 'credit';
}

/** "Rs 500 added to your goal from A/c XX1234": the only numbered account is the one that paid. */
function isOutgoingTopUp(
  { source }: ParsedMessage,
  { verbs, trackableAccounts }: Movement,
): boolean {
  const isTopUp = verbs[0]?.text === 'added' || verbs[0]?.text === 'loaded';
  if (!isTopUp || source.accountType === 'wallet') return false;
  const numbered = trackableAccounts.filter(hasDigits);
  return (
    numbered.length > 0 &&
    numbered.every(({ direction, introducer }) => direction === 'debit' || introducer === 'via')
  );
}

/** The direction from the holder's side, or null when the wording leaves it open. */
export function findDirection(message: ParsedMessage, movement: Movement): Direction | null {
  const verb = movement.verbs[0];
  if (verb?.tag === 'verb') return findVerbDirection(message, movement);

  const nounDirection = findNounDirection(message, movement);
  if (nounDirection === null && isOutgoingTopUp(message, movement)) return 'debit';
  const direction = nounDirection ?? findTransferDirection(movement);
  // "Fee of Rs 500 received", "Txn of Rs 500 at Acme: reversal successful"
  const isContradicted =
    verb === undefined
      ? direction === 'debit' && movement.keywords.some(({ meaning }) => meaning.kind === 'refund')
      : nounDirection === 'debit' && verb.text === 'received';
  return isContradicted ? null : direction;
}

import type { ParsedMessage } from '../parseMessage';
import type { IgnoredReason } from '../reading';
import { hasDigits } from '../spans/accounts';
import { parsePastDate } from '../spans/dates';
import { hasTag, TagSet, type Token } from '../tokens/token';
import { countDetails, hasBalance, hasOffer, hasPostingDetail } from './details';
import { hasParty, listAmountNouns, type Movement } from './findMovement';
import { hasUnknownPredicate } from './hasUnknownPredicate';

const PAYMENT_NAMES = new TagSet('noun', 'channel', 'mandate', 'bill');
const MAX_AMOUNT_COUNT = 2;

/** "Thank you for using…" names a payment too. */
function isPaymentName(token: Token): boolean {
  return (
    PAYMENT_NAMES.has(token) ||
    (token.tag === 'success' && ['using', 'paying'].includes(token.next.text))
  );
}

function hasEvidenceForVerb(message: ParsedMessage, movement: Movement, verb: Token): boolean {
  // "You have spent Rs 48,000 on your card" is a total.
  const mayBeTotal = verb.text === 'spent' || verb.text === 'used';
  if (!mayBeTotal && message.accounts.some(hasDigits)) return true;
  const mayBeOffer = hasOffer(message) && !movement.keywords.some(isPaymentName);
  return countDetails(message, movement) >= (mayBeTotal || mayBeOffer ? 2 : 1);
}

/** Banks announce bills, mandates, fees, refunds and cashback before the money moves. */
function mayBeAnnouncement(message: ParsedMessage, movement: Movement): boolean {
  if (hasBalance(message)) return false;
  const isAtMerchant = hasParty(movement, 'at');
  return (
    hasTag(movement.keywords, 'mandate') ||
    hasTag(movement.keywords, 'bill') ||
    listAmountNouns(movement).some(
      ({ meaning }) => meaning.kind ?? (meaning.chargeType && !isAtMerchant),
    )
  );
}

function hasEvidenceWithoutVerb(message: ParsedMessage, movement: Movement): boolean {
  const detailCount = countDetails(message, movement);
  const namesPayment = movement.keywords.some(isPaymentName);
  // "You've <any verb> for Rs 500 at Acme on card XX1234"
  const isHolderAction =
    hasParty(movement, 'at', 'on') &&
    movement.trackableAccounts.some(hasDigits) &&
    /\byou've\b/i.test(message.text);
  if (!isHolderAction && hasUnknownPredicate(message, movement)) return false;
  if (namesPayment && hasTag(movement.keywords, 'success'))
    return detailCount >= (hasOffer(message) ? 2 : 1);

  const isList = message.figures.filter(({ role }) => role === 'amount').length > MAX_AMOUNT_COUNT;
  if (isList || mayBeAnnouncement(message, movement)) return false;
  if (isHolderAction && !hasOffer(message)) return true;
  return detailCount >= (namesPayment ? 2 : 3) && hasPostingDetail(message);
}

/** Whether the message says enough to book. The weaker its wording, the more details it needs. */
export function hasEvidence(message: ParsedMessage, movement: Movement): boolean {
  const verb = movement.verbs[0];
  return verb === undefined
    ? hasEvidenceWithoutVerb(message, movement)
    : hasEvidenceForVerb(message, movement, verb);
}

/** Whether a message with too little evidence is still worth showing to the user as unread. */
export function mayBeTransaction(message: ParsedMessage, movement: Movement): boolean {
  if (hasOffer(message)) return false;
  if (movement.verbs.length > 0) return true;
  if (message.figures[0] !== movement.amount) return false;
  const isAboutFuture = message.dates.some(
    ({ text }) => parsePastDate(text, message.receivedAt) === null,
  );
  return (
    hasPostingDetail(message) || (movement.trackableAccounts.some(hasDigits) && !isAboutFuture)
  );
}

/** "Rs 500 debited from your account. The payment failed." says both, so the user decides. */
export function contradictsObjection(
  message: ParsedMessage,
  { verbs, amount }: Movement,
  objection: IgnoredReason,
): boolean {
  const verb = verbs[0];
  if (verb?.tag !== 'verb' || verb.sentence !== amount.token.sentence) return false;
  return objection === 'failed'
    ? verb.meaning.direction === 'debit'
    : message.reference !== null || hasBalance(message);
}

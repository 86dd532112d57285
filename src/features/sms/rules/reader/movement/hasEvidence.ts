import type { ParsedMessage } from '../parseMessage';
import type { IgnoredReason } from '../reading';
import { hasDigits } from '../spans/accounts';
import { parsePastDate } from '../spans/dates';
import { hasTag } from '../tokens/token';
import {
  countDetails,
  hasAdvice,
  hasAlertOnlyDetail,
  hasBalance,
  hasOffer,
  hasPostingDetail,
  isPaymentName,
} from './details';
import { hasParty, isContext, listAmountNouns, type Movement } from './findMovement';
import { hasEvidenceForVerb } from './hasEvidenceForVerb';
import { hasUnknownPredicate } from './unknownWords';

const MAX_AMOUNT_COUNT = 2;

/** "Please deposit Rs 500", "Transfer Rs 500 to…" */
function mayBeInstruction({ amount }: Movement): boolean {
  const { text, previous } = amount.token.previous;
  const opensSentence = previous.tag === 'stop' || previous.tag === 'prose';
  return opensSentence && (text === 'deposit' || text === 'transfer');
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
  if (isList || mayBeInstruction(movement) || mayBeAnnouncement(message, movement)) return false;
  if (isHolderAction && !hasOffer(message)) return true;
  // The subject is something else: "Cancellation for txn of Rs 500", "Limit Rs 900, up by Rs 500".
  const isSecondary = namesPayment
    ? isContext(movement.amount)
    : message.figures[0] !== movement.amount;
  if (isSecondary && !hasAdvice(message, 'dispute')) return false;
  if (!hasPostingDetail(message)) return false;
  if (namesPayment) return detailCount >= 2;
  // With no word for a payment at all, a date alone does not show that there was one.
  return detailCount >= 3 && (hasParty(movement, 'at') || hasAlertOnlyDetail(message));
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
export function contradictsIgnoredReason(
  message: ParsedMessage,
  { verbs, amount }: Movement,
  ignoredReason: IgnoredReason,
): boolean {
  const verb = verbs[0];
  if (verb?.tag !== 'verb' || verb.sentence !== amount.token.sentence) return false;
  return ignoredReason === 'failed'
    ? verb.meaning.direction === 'debit'
    : message.reference !== null || hasBalance(message);
}

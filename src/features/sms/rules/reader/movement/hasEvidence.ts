import { countDaysBetween, toLedgerDate } from '../../../../../model/dates';
import type { ParsedMessage } from '../parseMessage';
import { hasDigits, isTrackable } from '../spans/accounts';
import { parsePastDate } from '../spans/dates';
import { hasTag, TagSet, type Token } from '../tokens/token';
import { hasParty, listAmountNouns, type Movement } from './findMovement';

const PAYMENT_NAMES = new TagSet('noun', 'channel', 'mandate', 'bill');
const MAX_ALERT_DELAY_DAYS = 2;
const MAX_AMOUNT_COUNT = 2;

export function hasAdvice({ advice }: ParsedMessage, purpose: 'dispute' | 'terms'): boolean {
  return advice.some(({ meaning }) => meaning.purpose === purpose);
}

function hasOffer(message: ParsedMessage): boolean {
  return hasTag(message.keywords, 'offer') || hasAdvice(message, 'terms');
}

function hasBalance({ figures }: ParsedMessage): boolean {
  return figures.some(
    ({ role }) => role === 'balance' || role === 'availableBalance' || role === 'availableLimit',
  );
}

/** How many of the details that accompany a real payment the message states. */
function countDetails(message: ParsedMessage, movement: Movement): number {
  return [
    message.accounts.some(isTrackable),
    movement.parties.some(({ role }) => role !== 'bare'),
    message.reference !== null,
    message.dates.length > 0 || message.times.length > 0,
    hasBalance(message),
    hasAdvice(message, 'dispute'),
  ].filter(Boolean).length;
}

/** An offer can name a card, a shop and a date too, but it has none of these. */
function hasPostingDetail(message: ParsedMessage): boolean {
  const { dates, reference, receivedAt } = message;
  if (reference !== null || hasBalance(message) || hasAdvice(message, 'dispute')) return true;
  const token = dates.find(({ text }) => text !== 'today');
  const date =
    token === undefined || hasOffer(message) ? null : parsePastDate(token.text, receivedAt);
  return date !== null && countDaysBetween(date, toLedgerDate(receivedAt)) <= MAX_ALERT_DELAY_DAYS;
}

function hasEvidenceForVerb(message: ParsedMessage, movement: Movement, verb: Token): boolean {
  // "You have spent Rs 48,000 on your card" is a total.
  const mayBeTotal = verb.text === 'spent' || verb.text === 'used';
  if (!mayBeTotal && message.accounts.some(hasDigits)) return true;
  return countDetails(message, movement) >= (mayBeTotal || hasOffer(message) ? 2 : 1);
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
  const namesPayment = movement.keywords.some((token) => PAYMENT_NAMES.has(token));
  if (namesPayment && hasTag(movement.keywords, 'success'))
    return detailCount >= (hasOffer(message) ? 2 : 1);

  const isList = message.figures.filter(({ role }) => role === 'amount').length > MAX_AMOUNT_COUNT;
  if (isList || mayBeAnnouncement(message, movement)) return false;
  // "You've <any verb> for Rs 500 at Acme on card XX1234"
  const isHolderAction =
    hasParty(movement, 'at', 'on') &&
    movement.trackableAccounts.some(hasDigits) &&
    /\byou've\b/i.test(message.text);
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

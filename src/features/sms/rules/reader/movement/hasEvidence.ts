import { countDaysBetween, toLedgerDate } from '../../../../../model/dates';
import type { ParsedMessage } from '../parseMessage';
import { isTrackable } from '../spans/accounts';
import { parsePastDate } from '../spans/dates';
import { createTagSet, getToken, hasTag, type Token } from '../tokens/token';
import { listAmountNouns } from './findDirection';
import type { Movement } from './findMovement';

const PAYMENT_NAMES = createTagSet('noun', 'channel', 'mandate', 'bill');
const BALANCE_ROLES = new Set(['balance', 'availableBalance', 'availableLimit']);
const MAX_ALERT_DELAY_DAYS = 2;

function hasBalance({ figures }: ParsedMessage): boolean {
  return figures.some(({ role }) => BALANCE_ROLES.has(role));
}

function hasAdvice({ advice }: ParsedMessage, purpose: 'dispute' | 'terms'): boolean {
  return advice.some(({ term }) => term?.purpose === purpose);
}

function hasOffer(message: ParsedMessage): boolean {
  return hasTag(message.tokens, 'offer') || hasAdvice(message, 'terms');
}

function hasAccountDigits({ accounts }: ParsedMessage): boolean {
  return accounts.some(({ digits }) => digits !== null);
}

/** How many of the details that accompany a real payment the message states. */
function countDetails(message: ParsedMessage, { range }: Movement): number {
  return [
    message.accounts.some(isTrackable),
    message.parties.some(({ role, start }) => role !== 'bare' && start < range.end),
    message.reference !== null,
    message.tokens.some(({ tag }) => tag === 'date' || tag === 'time'),
    hasBalance(message),
    hasAdvice(message, 'dispute'),
  ].filter(Boolean).length;
}

/** An offer can name a card, a shop and a date too, but it has none of these. */
function hasPostingDetail(message: ParsedMessage): boolean {
  const { tokens, reference, receivedAt } = message;
  if (reference !== null || hasBalance(message) || hasAdvice(message, 'dispute')) return true;
  const dateToken = tokens.find(({ tag, term }) => tag === 'date' && term === null);
  const date =
    dateToken === undefined || hasOffer(message) ? null : parsePastDate(dateToken.text, receivedAt);
  return date !== null && countDaysBetween(date, toLedgerDate(receivedAt)) <= MAX_ALERT_DELAY_DAYS;
}

function hasEvidenceForVerb(message: ParsedMessage, movement: Movement, verb: Token): boolean {
  // "You have spent Rs 48,000 on your card" is a total.
  const mayBeTotal = verb.text === 'spent' || verb.text === 'used';
  if (!mayBeTotal && hasAccountDigits(message)) return true;
  return countDetails(message, movement) >= (mayBeTotal || hasOffer(message) ? 2 : 1);
}

function hasEvidenceWithoutVerb(message: ParsedMessage, movement: Movement): boolean {
  const lead = message.tokens.slice(0, movement.range.end);
  const requiredCount = lead.some(({ tag, text }) => PAYMENT_NAMES.has(tag) || text === "you've")
    ? 2
    : 3;
  if (countDetails(message, movement) < requiredCount) return false;
  if (hasTag(lead, 'success')) return true;

  // Banks announce fees, refunds, cashback and mandates before the money moves.
  const isAtMerchant = message.parties.some(({ role }) => role === 'at');
  const mayBeAnnouncement =
    hasTag(lead, 'mandate') ||
    hasTag(lead, 'bill') ||
    listAmountNouns(message, movement).some(
      ({ kind, chargeType }) => kind ?? (chargeType && !isAtMerchant),
    );
  const isList = message.figures.filter(({ role }) => role === 'amount').length > 2;
  if (mayBeAnnouncement || isList) return false;
  // "You've <any verb> for Rs 500 at Acme on card XX1234"
  const isHolderAction =
    isAtMerchant && hasAccountDigits(message) && lead.some(({ text }) => text === "you've");
  return hasPostingDetail(message) || (isHolderAction && !hasOffer(message));
}

/** Whether the message says enough to book. The weaker its wording, the more details it needs. */
export function hasEvidence(message: ParsedMessage, movement: Movement): boolean {
  const verbIndex = movement.verbIndexes[0];
  return verbIndex === undefined
    ? hasEvidenceWithoutVerb(message, movement)
    : hasEvidenceForVerb(message, movement, getToken(message.tokens, verbIndex));
}

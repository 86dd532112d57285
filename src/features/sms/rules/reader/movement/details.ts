import { DAY_MS, getStartOfDay } from '../../../../../model/dates';
import type { ParsedMessage } from '../parseMessage';
import { hasDigits, isTrackable } from '../spans/accounts';
import { parsePastDate } from '../spans/dates';
import { hasTag, TagSet, type Token } from '../tokens/token';
import type { Movement } from './findMovement';

/** From the start of the stated day. */
const MAX_ALERT_DELAY_MS = 3 * DAY_MS;
const PAYMENT_NAMES = new TagSet('noun', 'channel', 'mandate', 'bill');

/** "Thank you for using…" names a payment too. */
export function isPaymentName(token: Token): boolean {
  return (
    PAYMENT_NAMES.has(token) ||
    (token.tag === 'success' && ['using', 'paying'].includes(token.next.text))
  );
}

/** "A/c XX1234 debited", "credited to card XX1234" */
export function isPostedToAccount({ verbs, trackableAccounts }: Movement): boolean {
  return (
    verbs[0]?.tag === 'verb' &&
    trackableAccounts.some((account) => hasDigits(account) && account.direction !== null)
  );
}

export function hasAdvice({ advice }: ParsedMessage, purpose: 'dispute' | 'terms'): boolean {
  return advice.some(({ meaning }) => meaning.purpose === purpose);
}

export function hasOffer(message: ParsedMessage): boolean {
  return hasTag(message.keywords, 'offer') || hasAdvice(message, 'terms');
}

export function hasBalance({ figures }: ParsedMessage): boolean {
  return figures.some(
    ({ role }) => role === 'balance' || role === 'availableBalance' || role === 'availableLimit',
  );
}

/** How many of the details that accompany a real payment the message states. */
export function countDetails(message: ParsedMessage, movement: Movement): number {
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
export function hasAlertOnlyDetail(message: ParsedMessage): boolean {
  return message.reference !== null || hasBalance(message) || hasAdvice(message, 'dispute');
}

/** A detail that only alerts have, or a recent date outside an offer. */
export function hasPostingDetail(message: ParsedMessage): boolean {
  if (hasAlertOnlyDetail(message)) return true;
  const { dates, receivedAt } = message;
  const token = dates.find(({ text }) => text !== 'today');
  const date =
    token === undefined || hasOffer(message) ? null : parsePastDate(token.text, receivedAt);
  return date !== null && receivedAt - getStartOfDay(date) < MAX_ALERT_DELAY_MS;
}

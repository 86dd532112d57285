import { countDaysBetween, toLedgerDate } from '../../../../../model/dates';
import type { ParsedMessage } from '../parseMessage';
import { isTrackable } from '../spans/accounts';
import { parsePastDate } from '../spans/dates';
import { hasTag } from '../tokens/token';
import type { Movement } from './findMovement';

const MAX_ALERT_DELAY_DAYS = 2;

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
export function hasPostingDetail(message: ParsedMessage): boolean {
  const { dates, reference, receivedAt } = message;
  if (reference !== null || hasBalance(message) || hasAdvice(message, 'dispute')) return true;
  const token = dates.find(({ text }) => text !== 'today');
  const date =
    token === undefined || hasOffer(message) ? null : parsePastDate(token.text, receivedAt);
  return date !== null && countDaysBetween(date, toLedgerDate(receivedAt)) <= MAX_ALERT_DELAY_DAYS;
}

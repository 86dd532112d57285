import type { Direction } from '../../../../../model/records/transaction';
import { isCard } from '../spans/accounts';
import { hasTag } from '../tokens/token';
import { hasParty, type Movement } from './findMovement';

/** The direction of the accounts called "your", when they agree. */
export function findHolderDirection({ trackableAccounts }: Movement): Direction | null {
  const accounts = trackableAccounts.filter(
    ({ owner, direction }) => owner === 'holder' && direction !== null,
  );
  const first = accounts[0]?.direction ?? null;
  return accounts.every(({ direction }) => direction === first) ? first : null;
}

/** A payment that names a card and no shop. It may settle the card's bill, or be made with it. */
export function isUnnamedCardPayment(movement: Movement): boolean {
  return (
    movement.trackableAccounts.some((account) => isCard(account) && account.introducer !== 'via') &&
    movement.keywords.some(({ text }) => text.endsWith('payment') || text === 'bill') &&
    !hasParty(movement, 'at', 'to', 'for', 'on', 'label')
  );
}

function hasThanks({ keywords, firstSentence }: Movement): boolean {
  return keywords.some(
    ({ text, sentence }) => text.startsWith('thank') && sentence >= firstSentence,
  );
}

function paysIntoCard({ trackableAccounts }: Movement): boolean {
  return trackableAccounts.some((account) => isCard(account) && account.direction === 'credit');
}

function settlesCardBill(movement: Movement): boolean {
  const { trackableAccounts, keywords } = movement;
  return (
    trackableAccounts.some(
      ({ direction, introducer, last }) =>
        direction === 'credit' || introducer === 'for' || last.next.tag === 'bill',
    ) ||
    hasThanks(movement) ||
    keywords.some(({ text }) => text === 'repayment')
  );
}

/** For "sent", "received", "payment" and "transfer", the prepositions decide. */
export function findTransferDirection(movement: Movement): Direction | null {
  const accounts = movement.trackableAccounts;
  const holderDirection = findHolderDirection(movement);
  const verbDirection = movement.verbs[0]?.meaning.direction;
  if (verbDirection === 'credit') return holderDirection ?? 'credit';

  // A card's issuer thanks the holder for a payment, and may name the account that it came from.
  const isReceipt = hasThanks(movement) && isUnnamedCardPayment(movement) && paysIntoCard(movement);
  if (isReceipt) return 'credit';

  const hasSource = accounts.some(({ direction }) => direction === 'debit');
  if (hasSource) return accounts.some(isCard) ? 'debit' : (holderDirection ?? 'debit');
  if (hasParty(movement, 'at', 'to')) return 'debit';
  const hasDestination = accounts.some(({ direction }) => direction === 'credit');
  if (holderDirection === 'credit' || (hasDestination && hasParty(movement, 'from', 'by')))
    return 'credit';
  // An automatic payment "for your card" may settle its bill, or be a subscription charged to it.
  const isAutomatic = hasTag(movement.keywords, 'mandate');
  if (isUnnamedCardPayment(movement))
    return settlesCardBill(movement) && !isAutomatic ? 'credit' : null;
  if (hasParty(movement, 'for', 'on', 'label')) return 'debit';
  const card = accounts.find((account) => isCard(account) || account.instrument === 'debitCard');
  if (card !== undefined) return isAutomatic && card.introducer === 'for' ? null : 'debit';
  // "Rs 500 paid by Asha" may be sent to the payee.
  return movement.verbs[0]?.next.tag === 'by' ? null : (verbDirection ?? null);
}

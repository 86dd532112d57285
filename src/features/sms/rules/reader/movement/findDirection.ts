import type { Direction } from '../../../../../model/records/transaction';
import type { ParsedMessage } from '../parseMessage';
import { isCard } from '../spans/accounts';
import { hasTag } from '../tokens/token';
import { hasParty, listAmountNouns, type Movement } from './findMovement';

/** The direction of the accounts called "your", when they agree. */
function findHolderDirection({ trackableAccounts }: Movement): Direction | null {
  const accounts = trackableAccounts.filter(
    ({ owner, direction }) => owner === 'holder' && direction !== null,
  );
  const first = accounts[0]?.direction ?? null;
  return accounts.every(({ direction }) => direction === first) ? first : null;
}

/** A payment that names a card and no shop. It may settle the card's bill, or be made with it. */
function isUnnamedCardPayment(movement: Movement): boolean {
  return (
    movement.trackableAccounts.some((account) => isCard(account) && account.introducer !== 'via') &&
    movement.keywords.some(({ text }) => text.endsWith('payment') || text === 'bill') &&
    !hasParty(movement, 'at', 'to', 'for', 'on', 'label')
  );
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

function findVerbDirection(movement: Movement): Direction | null {
  const { verbs, trackableAccounts } = movement;
  if (verbs.some(({ meaning }) => meaning.kind === 'refund'))
    return mayReverseCredit(movement) ? null : 'credit';

  const direction = verbs[0]?.meaning.direction ?? null;
  if (verbs.some(({ meaning }) => meaning.direction !== direction)) {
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

function settlesCardBill({ trackableAccounts, keywords }: Movement): boolean {
  return (
    trackableAccounts.some(
      ({ direction, introducer, last }) =>
        direction === 'credit' || introducer === 'for' || last.next.tag === 'bill',
    ) || keywords.some(({ text }) => text.startsWith('thank') || text === 'repayment')
  );
}

/** For "sent", "received", "payment" and "transfer", the prepositions decide. */
function findTransferDirection(movement: Movement): Direction | null {
  const accounts = movement.trackableAccounts;
  const holderDirection = findHolderDirection(movement);
  const verbDirection = movement.verbs[0]?.meaning.direction;
  if (verbDirection === 'credit') return holderDirection ?? 'credit';

  const hasSource = accounts.some(({ direction }) => direction === 'debit');
  if (hasSource) return accounts.some(isCard) ? 'debit' : (holderDirection ?? 'debit');
  if (hasParty(movement, 'at', 'to')) return 'debit';
  const hasDestination = accounts.some(({ direction }) => direction === 'credit');
  if (holderDirection === 'credit' || (hasDestination && hasParty(movement, 'from', 'by')))
    return 'credit';
  if (isUnnamedCardPayment(movement)) {
    // An automatic payment "for your card" may be a subscription charged to it.
    return settlesCardBill(movement) && !hasTag(movement.keywords, 'mandate') ? 'credit' : null;
  }

  const isSpend =
    hasParty(movement, 'for', 'on', 'label') ||
    accounts.some((account) => isCard(account) || account.instrument === 'debitCard');
  return verbDirection ?? (isSpend ? 'debit' : null);
}

/** The direction from the holder's side, or null when the wording leaves it open. */
export function findDirection(message: ParsedMessage, movement: Movement): Direction | null {
  const verb = movement.verbs[0];
  if (verb?.tag === 'verb') return findVerbDirection(movement);

  const nounDirection = findNounDirection(message, movement);
  const direction = nounDirection ?? findTransferDirection(movement);
  // "Fee of Rs 500 received", "Txn of Rs 500 at Acme: reversal successful"
  const isContradicted =
    verb === undefined
      ? direction === 'debit' && movement.keywords.some(({ meaning }) => meaning.kind === 'refund')
      : nounDirection === 'debit' && verb.text === 'received';
  return isContradicted ? null : direction;
}

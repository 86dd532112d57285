import type { Direction } from '../../../../../model/records/transaction';
import type { Term } from '../../../data/vocabulary/term';
import type { ParsedMessage } from '../parseMessage';
import { isCard, isTrackable, type AccountMention } from '../spans/accounts';
import type { PartyRole } from '../spans/bareNames';
import { getToken, hasTag } from '../tokens/token';
import type { Movement } from './findMovement';

/** The nouns that say what the amount is: those before it, and one right after it. */
export function listAmountNouns({ tokens }: ParsedMessage, { amount }: Movement): Term[] {
  return tokens
    .slice(0, amount.index + 2)
    .flatMap(({ tag, term }) => (tag === 'noun' && term !== null ? [term] : []));
}

function hasParty(
  { parties }: ParsedMessage,
  { range }: Movement,
  roles: readonly PartyRole[],
): boolean {
  return parties.some(({ role, start }) => start < range.end && roles.includes(role));
}

function listAccounts({ accounts }: ParsedMessage, { range }: Movement): AccountMention[] {
  return accounts.filter((account) => account.index < range.end && isTrackable(account));
}

/** The direction of the accounts called "your", when they agree. */
function findHolderDirection(accounts: readonly AccountMention[]): Direction | null {
  const directions = accounts.filter(
    ({ owner, direction }) => owner === 'holder' && direction !== null,
  );
  const first = directions[0]?.direction ?? null;
  return directions.every(({ direction }) => direction === first) ? first : null;
}

function findVerbDirection(message: ParsedMessage, movement: Movement): Direction | null {
  const verbs = movement.verbIndexes.map((index) => getToken(message.tokens, index).term);
  const direction = verbs[0]?.direction ?? null;
  if (verbs.some((verb) => verb?.kind === 'refund')) {
    // The reversal of a credit takes money away, and banks word it like any other reversal.
    const reversesCredit =
      (direction === 'credit' && verbs[0]?.kind !== 'refund') ||
      listAmountNouns(message, movement).some(
        (noun) => noun.direction === 'credit' && noun.kind !== 'refund',
      );
    return reversesCredit ? null : 'credit';
  }

  const accounts = listAccounts(message, movement);
  if (verbs.some((verb) => verb?.direction !== direction)) {
    return (
      findHolderDirection(accounts) ??
      accounts.find((account) => account.direction)?.direction ??
      direction
    );
  }
  // "Rs 500 credited to Asha from your account"
  const isPayeeCredited = direction === 'credit' && findHolderDirection(accounts) === 'debit';
  return isPayeeCredited ? 'debit' : direction;
}

function findNounDirection(message: ParsedMessage, movement: Movement): Direction | null {
  const nouns = listAmountNouns(message, movement);
  if (nouns.some(({ kind }) => kind === 'refund' || kind === 'cashback')) return 'credit';
  const noun = nouns.find(({ direction, chargeType }) => direction ?? chargeType);
  if (noun?.chargeType !== 'interest')
    return noun === undefined ? null : (noun.direction ?? 'debit');
  // A card charges interest, and a bank account earns it.
  const accounts = listAccounts(message, movement);
  const isCharged =
    message.source.accountType === 'card' ||
    accounts.some((account) => isCard(account) || account.direction === 'debit');
  return isCharged ? 'debit' : 'credit';
}

/** For "sent", "received", "payment" and "transfer", the prepositions decide. */
function findTransferDirection(message: ParsedMessage, movement: Movement): Direction | null {
  const accounts = listAccounts(message, movement);
  const verbDirection = getToken(message.tokens, movement.verbIndexes[0] ?? -1).term?.direction;
  if (verbDirection === 'credit') return findHolderDirection(accounts) ?? 'credit';

  const hasSource = accounts.some(({ direction }) => direction === 'debit');
  if (hasSource)
    return accounts.some(isCard) ? 'debit' : (findHolderDirection(accounts) ?? 'debit');
  if (hasParty(message, movement, ['at', 'to'])) return 'debit';
  if (findHolderDirection(accounts) === 'credit') return 'credit';
  const hasDestination = accounts.some(({ direction }) => direction === 'credit');
  if (hasDestination && hasParty(message, movement, ['from', 'by'])) return 'credit';
  if (hasParty(message, movement, ['for', 'on', 'label'])) return 'debit';

  const card = accounts.find(isCard);
  const isPayment = message.tokens
    .slice(0, movement.range.end)
    .some(({ text }) => text.endsWith('payment'));
  if (card !== undefined && isPayment && card.introducer !== 'via') {
    const isBillPayment =
      card.direction === 'credit' || card.introducer === 'for' || hasTag(message.tokens, 'bill');
    return isBillPayment ? 'credit' : null;
  }
  const isCardSpend =
    card !== undefined || accounts.some(({ instrument }) => instrument === 'debitCard');
  return verbDirection ?? (isCardSpend ? 'debit' : null);
}

/** The direction from the holder's side, or null when the wording leaves it open. */
export function findDirection(message: ParsedMessage, movement: Movement): Direction | null {
  return getToken(message.tokens, movement.verbIndexes[0] ?? -1).tag === 'verb'
    ? findVerbDirection(message, movement)
    : (findNounDirection(message, movement) ?? findTransferDirection(message, movement));
}

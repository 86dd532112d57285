import type { ParsedMessage } from '../parseMessage';
import { isCard, isTrackable } from '../spans/accounts';
import { getToken, hasTag } from '../tokens/token';
import type { Movement } from './findMovement';

/** Whether the message only says that an earlier debit has reached its payee. */
export function isConfirmation(message: ParsedMessage, { verbIndexes, range }: Movement): boolean {
  const { tokens, parties } = message;
  const isOnlyCredit = verbIndexes.every((index) => {
    const { term } = getToken(tokens, index);
    return term?.direction === 'credit' && term.kind !== 'refund';
  });
  const mainVerb = getToken(tokens, verbIndexes[0] ?? -1);
  if (mainVerb.term?.direction !== 'credit' || (mainVerb.tag === 'verb' && !isOnlyCredit))
    return false;

  const accounts = message.accounts.filter(({ index }) => index < range.end);
  const ownAccounts = accounts.filter(isTrackable);
  if (
    ownAccounts.some(
      (account) => account.direction !== 'debit' && (account.owner === 'holder' || isCard(account)),
    )
  ) {
    return false;
  }

  const lead = tokens.slice(range.start, range.end);
  if (hasTag(lead, 'beneficiary')) return true;
  if (ownAccounts.some(({ direction }) => direction === 'debit')) return false;
  // "Your NEFT of Rs 500 has been credited to A/c XX1234"
  const isOwnTransfer = lead.some(
    ({ tag }, index) =>
      tag === 'your' && /^(?:neft|rtgs|imps|funds?|transfer)$/.test(getToken(lead, index + 1).text),
  );
  const namesPayee =
    parties.some(({ role, start }) => role === 'to' && start < range.end) ||
    accounts.some(({ owner, direction }) => owner === 'otherParty' && direction === 'credit');
  return isOwnTransfer || (namesPayee && ownAccounts.length === 0);
}

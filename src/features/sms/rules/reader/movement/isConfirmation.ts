import type { ParsedMessage } from '../parseMessage';
import { isCard } from '../spans/accounts';
import { hasTag } from '../tokens/token';
import { hasParty, type Movement } from './findMovement';

const TRANSFER_WORDS = ['neft', 'rtgs', 'imps', 'fund', 'funds', 'transfer'];

/** Whether the message only says that an earlier debit has reached its payee. */
export function isConfirmation({ accounts }: ParsedMessage, movement: Movement): boolean {
  const { verbs, keywords, trackableAccounts } = movement;
  if (verbs[0]?.meaning.direction !== 'credit') return false;
  if (
    verbs.some(
      ({ tag, meaning }) =>
        meaning.kind === 'refund' || (tag === 'verb' && meaning.direction === 'debit'),
    )
  )
    return false;

  const creditsHolder = trackableAccounts.some(
    (account) => account.direction !== 'debit' && (account.owner === 'holder' || isCard(account)),
  );
  if (creditsHolder) return false;
  if (hasTag(keywords, 'beneficiary')) return true;
  if (trackableAccounts.some(({ direction }) => direction === 'debit')) return false;

  // "Your NEFT of Rs 500 has been credited to A/c XX1234"
  const isOwnTransfer = keywords.some(
    ({ previous, text }) => previous.tag === 'your' && TRANSFER_WORDS.includes(text),
  );
  const namesPayee =
    hasParty(movement, 'to') ||
    accounts.some(({ owner, direction }) => owner === 'otherParty' && direction === 'credit');
  return isOwnTransfer || (namesPayee && trackableAccounts.length === 0);
}

import type { ParsedMessage } from '../parseMessage';
import { isTrackable } from '../spans/accounts';
import { hasTag } from '../tokens/token';
import { listAmountNouns } from './findDirection';
import type { Movement } from './findMovement';

/** How many of the details that accompany a real payment the message states. */
function countDetails({ tokens, accounts, parties, figures, reference }: ParsedMessage): number {
  return [
    accounts.some(isTrackable),
    parties.some(({ role }) => role !== 'bare'),
    reference !== null,
    tokens.some(({ tag }) => tag === 'date' || tag === 'time'),
    figures.some(
      ({ role }) => role === 'balance' || role === 'availableBalance' || role === 'availableLimit',
    ),
  ].filter(Boolean).length;
}

/** Whether the message says enough to book. The weaker its wording, the more details it needs. */
export function hasEvidence(message: ParsedMessage, movement: Movement): boolean {
  const detailCount = countDetails(message);
  if (movement.verbIndexes.length > 0) return detailCount >= 1;

  const statement = message.tokens.slice(0, movement.range.end);
  const namesPayment = statement.some(
    ({ tag }) => tag === 'noun' || tag === 'channel' || tag === 'mandate',
  );
  if (hasTag(statement, 'success')) return detailCount >= (namesPayment ? 2 : 3);

  // Banks announce fees, refunds, cashback and mandates before the money moves.
  const mayBeAnnouncement =
    hasTag(statement, 'mandate') ||
    listAmountNouns(message, movement).some(({ kind, chargeType }) => kind ?? chargeType);
  const hasDigits =
    message.accounts.some(({ digits }) => digits !== null) ||
    message.parties.some(({ role }) => role === 'at');
  return (
    !mayBeAnnouncement &&
    detailCount >= (namesPayment && hasDigits ? 2 : 3) - Number(hasTag(statement, 'initiated'))
  );
}

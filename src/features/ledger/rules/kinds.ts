import type { Direction, TransactionKind } from '../../../model/records/transaction';
import { UserError } from '../../../model/userError';
import { NON_SPEND_KINDS } from './spend';

/** A kind that is not spend allows both directions, since its reversal keeps the kind. */
export const KINDS_BY_DIRECTION: Record<Direction, readonly TransactionKind[]> = {
  debit: ['purchase', 'fee', ...NON_SPEND_KINDS],
  credit: ['refund', ...NON_SPEND_KINDS],
};

export function checkKind(kind: TransactionKind, direction: Direction): void {
  if (KINDS_BY_DIRECTION[direction].includes(kind)) return;
  throw new UserError(
    direction === 'debit'
      ? 'Money going out cannot be a refund.'
      : 'Money coming in cannot be a purchase or a fee.',
  );
}

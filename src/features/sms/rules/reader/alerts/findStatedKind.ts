import type { AccountHint } from '../../../../../model/alert';
import type {
  ChargeType,
  Direction,
  TransactionKind,
} from '../../../../../model/records/transaction';
import type { Movement } from '../movement/findMovement';
import { hasTag, type Token } from '../tokens/token';

export interface Payment {
  direction: Direction;
  account: AccountHint;
  merchant: string | null;
}

function hasKind(descriptors: readonly Token[], kind: TransactionKind): boolean {
  return descriptors.some(({ meaning }) => meaning.kind === kind);
}

export function findCreditKind(
  movement: Movement,
  descriptors: readonly Token[],
  { account, merchant }: Payment,
  chargeType: ChargeType | null,
): TransactionKind | null {
  const isRefund = hasKind(descriptors, 'refund') || hasTag(movement.keywords, 'failure');
  // One template says "reversal/cashback from Acme" for both.
  if (
    hasKind(descriptors, 'cashback') &&
    (!isRefund || merchant === null || /cashback/i.test(merchant))
  )
    return 'cashback';
  if (isRefund) return 'refund';

  const isCard =
    account.type === 'card' ||
    (account.type === null && descriptors.some(({ meaning }) => meaning.instrument === 'card'));
  if (!isCard) return hasKind(descriptors, 'income') || chargeType === 'interest' ? 'income' : null;
  if (chargeType !== null) return 'refund';
  const isPayment = movement.keywords.some(
    ({ text, meaning }) =>
      /payment|pymt|paid|receipt|thank/.test(text) || meaning.channel === 'bankTransfer',
  );
  return isPayment ? 'cardPayment' : null;
}

/** "CC Avenue" is a payment gateway. */
function namesCreditCard({ tag, text, meaning }: Token): boolean {
  return meaning.instrument === 'creditCard' && (tag !== 'name' || text !== 'cc');
}

export function findDebitKind(
  descriptors: readonly Token[],
  { account }: Payment,
  chargeType: ChargeType | null,
): TransactionKind | null {
  if (chargeType !== null) return 'fee';
  if (account.type !== 'bank') return null;
  if (descriptors.some(namesCreditCard)) return 'cardPayment';
  return hasKind(descriptors, 'investment') ? 'investment' : null;
}

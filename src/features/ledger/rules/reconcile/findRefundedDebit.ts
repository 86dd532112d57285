import { addDays } from '../../../../model/dates';
import type { Transaction } from '../../../../model/records/transaction';
import { identifyMerchant } from '../../../merchants/rules/identifyMerchant';
import { isSameMerchant } from '../../../merchants/rules/isSameMerchant';
import { hasStatedKind, isKnownShop } from '../describeSource';
import type { LedgerDraft } from './ledgerDraft';
import { NEARBY_DAYS } from './transactionIndex';

export const REFUND_WINDOW_DAYS = 120;

/** A card's payment or cashback may repeat a debit's reference without reversing it. */
export function canBeReversal(draft: LedgerDraft, credit: Transaction): boolean {
  if (credit.kind === 'refund') return true;
  return (
    !credit.editedFields.includes('kind') &&
    !hasStatedKind(credit, draft.findAccount(credit.accountId))
  );
}

function isLater(first: Transaction, second: Transaction): boolean {
  return first.occurredAt === second.occurredAt
    ? first.id < second.id
    : first.occurredAt > second.occurredAt;
}

/** The latest of `debits` on the credit's account that is of at least its amount. */
function findLatest(
  debits: readonly Transaction[],
  credit: Transaction,
  windowDays = REFUND_WINDOW_DAYS,
) {
  const startDate = addDays(credit.date, -windowDays);
  let latest: Transaction | undefined;
  for (const debit of debits) {
    const isRefundable =
      debit.accountId === credit.accountId &&
      debit.date >= startDate &&
      debit.date <= credit.date &&
      debit.status !== 'discarded' &&
      (debit.amount ?? Infinity) >= (credit.amount ?? 0);
    if (isRefundable && (!latest || isLater(debit, latest))) latest = debit;
  }
  return latest;
}

function findBy(draft: LedgerDraft, credit: Transaction, field: 'ref' | 'merchant') {
  const value = credit[field];
  return value ? findLatest(draft.listDebits(field, value), credit) : undefined;
}

/** A reversal may name no merchant, or cut the name shorter than its debit did. */
function findByAmount(draft: LedgerDraft, credit: Transaction) {
  const debits = draft
    .listNearby('debit', [credit.amount ?? 'foreign'], credit.date)
    .filter(
      ({ amount, description }) =>
        amount === credit.amount &&
        (credit.merchant === '' || isSameMerchant(description, credit.description)),
    );
  return findLatest(debits, credit, NEARBY_DAYS);
}

export function findRefundedDebit(
  draft: LedgerDraft,
  credit: Transaction,
): Transaction | undefined {
  const byReference = findBy(draft, credit, 'ref');
  if (credit.kind === 'refund')
    return byReference ?? findBy(draft, credit, 'merchant') ?? findByAmount(draft, credit);
  // Money from a person whom the user once paid is no refund.
  const isFromShop = credit.kind === 'income' && isKnownShop(identifyMerchant(credit.description));
  const debit = byReference ?? (isFromShop ? findBy(draft, credit, 'merchant') : undefined);
  return debit && canBeReversal(draft, credit) ? debit : undefined;
}

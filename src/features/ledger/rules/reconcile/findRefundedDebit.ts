import { addDays } from '../../../../model/dates';
import type { Transaction } from '../../../../model/records/transaction';
import { identifyMerchant } from '../../../merchants/rules/identifyMerchant';
import { isSameMerchant } from '../../../merchants/rules/isSameMerchant';
import { hasStatedKind, isKnownShop } from '../describeSource';
import type { LedgerDraft } from './ledgerDraft';
import {
  NEARBY_DAYS,
  REFUND_WINDOW_DAYS,
  REFUND_WINDOWS,
  type DateWindow,
} from './transactionIndex';

const PAST_WINDOW: DateWindow = { daysBefore: REFUND_WINDOW_DAYS, daysAfter: 0 };

export function isLater(first: Transaction, second: Transaction): boolean {
  return first.occurredAt === second.occurredAt
    ? first.id < second.id
    : first.occurredAt > second.occurredAt;
}

/** The latest of `debits` on the credit's account that is of at least its amount. */
function findLatest(debits: readonly Transaction[], credit: Transaction, window: DateWindow) {
  if (debits.length === 0) return undefined;
  const startDate = addDays(credit.date, -window.daysBefore);
  const endDate = addDays(credit.date, window.daysAfter);
  let latest: Transaction | undefined;
  for (const debit of debits) {
    const isRefundable =
      debit.accountId === credit.accountId &&
      debit.date >= startDate &&
      debit.date <= endDate &&
      debit.status !== 'discarded' &&
      debit.linkedId !== credit.id &&
      (debit.amount ?? Infinity) >= (credit.amount ?? 0);
    if (isRefundable && (!latest || isLater(debit, latest))) latest = debit;
  }
  return latest;
}

/** A debit's alert can be delayed, or its row posted, until after the date of its reversal. */
function findByReference(draft: LedgerDraft, credit: Transaction) {
  const window = credit.kind === 'refund' ? REFUND_WINDOWS.credit : PAST_WINDOW;
  return findLatest(draft.listOppositeByReference(credit), credit, window);
}

function findByMerchant(draft: LedgerDraft, credit: Transaction) {
  return findLatest(draft.listOppositeByMerchant(credit), credit, PAST_WINDOW);
}

/** A reversal may name no merchant, truncate the name, or quote its debit's description. */
function findByAmount(draft: LedgerDraft, credit: Transaction) {
  const debits = draft
    .listOppositeByAmount(credit)
    .filter(
      ({ description }) =>
        credit.merchant === '' ||
        (description !== '' && credit.description.includes(description)) ||
        isSameMerchant(description, credit.description),
    );
  return findLatest(debits, credit, { daysBefore: NEARBY_DAYS, daysAfter: 0 });
}

export function findRefundedDebit(
  draft: LedgerDraft,
  credit: Transaction,
): Transaction | undefined {
  const byReference = findByReference(draft, credit);
  if (credit.kind === 'refund')
    return byReference ?? findByMerchant(draft, credit) ?? findByAmount(draft, credit);

  // Money from a person whom the user once paid is no refund.
  const isFromShop = credit.kind === 'income' && isKnownShop(identifyMerchant(credit.description));
  const debit = byReference ?? (isFromShop ? findByMerchant(draft, credit) : undefined);
  if (!debit || credit.editedFields.includes('kind')) return undefined;
  // A card's payment or cashback may repeat a debit's reference without reversing it.
  return hasStatedKind(credit, draft.findAccount(credit.accountId)) ? undefined : debit;
}

import { sortBy } from 'es-toolkit';

import { countDaysBetween } from '../../../../model/dates';
import type { Transaction } from '../../../../model/records/transaction';
import { identifyMerchant } from '../../../merchants/rules/identifyMerchant';
import { isSameMerchant } from '../../../merchants/rules/isSameMerchant';
import { isKnownMerchant } from '../../../merchants/rules/knownMerchants';
import { applyUnlessEdited } from '../applyEdits';
import { hasStatedKind } from '../describeSource';
import { isSpendKind } from '../spend';
import { hasSharedReference, isWithinDays, sortByProximity } from './comparisons';
import type { LedgerDraft } from './ledgerDraft';
import { NEARBY_DAYS } from './transactionIndex';

export const REFUND_WINDOW_DAYS = 120;

/** Gives `refund` the category of its debit, or the debit's kind when that was not spend. */
export function inheritFromDebit(refund: Transaction, debit: Transaction): Transaction {
  return applyUnlessEdited(refund, {
    linkedId: debit.id,
    kind: isSpendKind(debit.kind) ? 'refund' : debit.kind,
    category: debit.category,
    merchant: refund.merchant || debit.merchant,
    chargeType: refund.chargeType ?? debit.chargeType,
  });
}

function canBeReversal(draft: LedgerDraft, credit: Transaction): boolean {
  return credit.kind === 'refund' || !hasStatedKind(credit, draft.findAccount(credit.accountId));
}

function isFromKnownShop({ description }: Transaction): boolean {
  const { key, category } = identifyMerchant(description);
  return category !== null && isKnownMerchant(key);
}

function canRefund(credit: Transaction, debit: Transaction): boolean {
  const ageDays = countDaysBetween(debit.date, credit.date);
  return (
    debit.accountId === credit.accountId &&
    debit.status !== 'discarded' &&
    (debit.amount ?? Infinity) >= (credit.amount ?? 0) &&
    ageDays >= 0 &&
    ageDays <= REFUND_WINDOW_DAYS
  );
}

function findRefundedDebit(draft: LedgerDraft, credit: Transaction): Transaction | undefined {
  const findLatest = (debits: Transaction[]) =>
    sortBy(
      debits.filter((debit) => canRefund(credit, debit)),
      ['occurredAt', 'id'],
    ).at(-1);
  const isRefund = credit.kind === 'refund';

  const byReference = findLatest(credit.ref === null ? [] : draft.listDebits('ref', credit.ref));
  if (byReference) return canBeReversal(draft, credit) ? byReference : undefined;
  if (!isRefund && credit.kind !== 'income') return undefined;

  const byMerchant = findLatest(
    credit.merchant === '' ? [] : draft.listDebits('merchant', credit.merchant),
  );
  // Money from a person whom the user once paid is no refund.
  if (!isRefund)
    return byMerchant && isFromKnownShop(credit) && canBeReversal(draft, credit)
      ? byMerchant
      : undefined;

  // A reversal may name no merchant, or cut the name shorter than its debit did.
  const equalDebits = draft
    .listNearby('debit', [credit.amount ?? 'foreign'], credit.date)
    .filter(
      (debit) =>
        debit.amount === credit.amount &&
        isWithinDays(debit.date, credit.date, NEARBY_DAYS) &&
        (credit.merchant === '' || isSameMerchant(debit.description, credit.description)),
    );
  return byMerchant ?? findLatest(equalDebits);
}

function linkCredit(draft: LedgerDraft, credit: Transaction): void {
  if (credit.kind !== 'refund' && credit.editedFields.includes('kind')) return;
  const debit = findRefundedDebit(draft, credit);
  if (debit) draft.putTransaction(inheritFromDebit(credit, debit));
}

/** A debit may reverse a credit, or arrive after its own reversal. */
function linkDebit(draft: LedgerDraft, debit: Transaction): void {
  const credits = draft
    .listNearby('credit', [debit.amount ?? 'foreign'], debit.date)
    .filter(
      (credit) =>
        credit.accountId === debit.accountId &&
        credit.status !== 'discarded' &&
        isWithinDays(credit.date, debit.date, NEARBY_DAYS) &&
        hasSharedReference(credit, debit),
    );
  const [credit] = sortByProximity(credits, debit);
  if (!credit) return;
  if (credit.kind === 'refund' || credit.occurredAt > debit.occurredAt) {
    if (credit.linkedId === null && canBeReversal(draft, credit))
      draft.putTransaction(inheritFromDebit(credit, debit));
  } else if (credit.kind !== 'emiPrincipal' && debit.kind === 'purchase') {
    draft.putTransaction(applyUnlessEdited(debit, { kind: credit.kind, linkedId: credit.id }));
  }
}

/** Links a refund or a reversal to what it undoes, whichever of the two `transaction` is. */
export function linkRefund(draft: LedgerDraft, transaction: Transaction): void {
  if (transaction.direction === 'credit') linkCredit(draft, transaction);
  else linkDebit(draft, transaction);
}

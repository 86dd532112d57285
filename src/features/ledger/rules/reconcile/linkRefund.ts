import type { Transaction } from '../../../../model/records/transaction';
import { REVERSAL_WORDING } from '../../data/wordings';
import { applyUnlessEdited } from '../applyEdits';
import { isSpendKind } from '../spend';
import { hasSharedReference, isWithinDays, sortByProximity } from './comparisons';
import { findRefundedDebit, isLater } from './findRefundedDebit';
import type { LedgerDraft } from './ledgerDraft';
import { clearSuggestion, isLinkEdited } from './links';
import { NEARBY_DAYS } from './transactionIndex';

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

function putRefund(draft: LedgerDraft, creditId: string, debit: Transaction): void {
  clearSuggestion(draft, creditId);
  draft.putTransaction(inheritFromDebit(draft.getTransaction(creditId), debit));
}

function isReversalOf(debit: Transaction, credit: Transaction): boolean {
  if (REVERSAL_WORDING.test(debit.description)) return true;
  // An EMI's conversion credit repeats the reference of its purchase.
  return credit.kind !== 'emiPrincipal' && hasSharedReference(credit, debit);
}

/** The earlier credit of the same amount that `debit` reverses, such as a payment that bounced. */
function findReversedCredit(draft: LedgerDraft, debit: Transaction): Transaction | undefined {
  if (debit.kind !== 'purchase') return undefined;
  const credits = draft
    .listOppositeByAmount(debit)
    .filter(
      (credit) =>
        credit.accountId === debit.accountId &&
        credit.status !== 'discarded' &&
        credit.kind !== 'refund' &&
        credit.occurredAt <= debit.occurredAt &&
        isReversalOf(debit, credit) &&
        isWithinDays(credit.date, debit.date, NEARBY_DAYS),
    );
  return sortByProximity(credits, debit)[0];
}

/** Whether `credit` has no debit yet, or has one that `debit` may outrank. */
function canLinkToDebit(draft: LedgerDraft, credit: Transaction, debit: Transaction): boolean {
  if (credit.accountId !== debit.accountId || credit.status === 'discarded') return false;
  if (isLinkEdited(credit)) return false;
  if (credit.linkedId === null) return true;
  const current = draft.findTransaction(credit.linkedId);
  if (!current || credit.kind !== 'refund') return false;
  // A debit of the refund's own date may be the retry of the reversed payment.
  return hasSharedReference(credit, debit) || (debit.date < credit.date && isLater(debit, current));
}

/** Refunds are recorded before their debit when an alert is late or an older file is imported. */
function linkRecordedRefunds(draft: LedgerDraft, debit: Transaction): void {
  const credits = new Set([
    ...draft.listOppositeByReference(debit),
    ...draft.listOppositeByMerchant(debit),
    ...draft.listOppositeByAmount(debit),
  ]);
  for (const credit of credits) {
    if (canLinkToDebit(draft, credit, debit) && findRefundedDebit(draft, credit)?.id === debit.id)
      putRefund(draft, credit.id, debit);
  }
}

/** Links a refund or a reversal to what it undoes, whichever of the two `transaction` is. */
export function linkRefund(draft: LedgerDraft, transaction: Transaction): void {
  if (transaction.direction === 'credit') {
    const debit = findRefundedDebit(draft, transaction);
    if (debit) putRefund(draft, transaction.id, debit);
    return;
  }
  const credit = findReversedCredit(draft, transaction);
  if (credit)
    draft.putTransaction(
      applyUnlessEdited(transaction, { kind: credit.kind, linkedId: credit.id }),
    );
  else linkRecordedRefunds(draft, transaction);
}

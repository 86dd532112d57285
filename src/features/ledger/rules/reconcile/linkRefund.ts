import type { Transaction } from '../../../../model/records/transaction';
import { applyUnlessEdited } from '../applyEdits';
import { isSpendKind } from '../spend';
import { hasSharedReference, isWithinDays, sortByProximity } from './comparisons';
import { canBeReversal, findRefundedDebit } from './findRefundedDebit';
import type { LedgerDraft } from './ledgerDraft';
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

function linkCredit(draft: LedgerDraft, credit: Transaction): void {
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
        hasSharedReference(credit, debit) &&
        isWithinDays(credit.date, debit.date, NEARBY_DAYS),
    );
  const [credit] = sortByProximity(credits, debit);
  if (!credit) return;
  if (credit.kind === 'refund' || credit.occurredAt > debit.occurredAt) {
    if (credit.linkedId === null && canBeReversal(draft, credit)) {
      draft.putTransaction(inheritFromDebit(credit, debit));
    }
  } else if (credit.kind !== 'emiPrincipal' && debit.kind === 'purchase') {
    draft.putTransaction(applyUnlessEdited(debit, { kind: credit.kind, linkedId: credit.id }));
  }
}

/** Links a refund or a reversal to what it undoes, whichever of the two `transaction` is. */
export function linkRefund(draft: LedgerDraft, transaction: Transaction): void {
  if (transaction.direction === 'credit') linkCredit(draft, transaction);
  else linkDebit(draft, transaction);
}

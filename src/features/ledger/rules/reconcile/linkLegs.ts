import type { Account } from '../../../../model/records/account';
import type { Transaction } from '../../../../model/records/transaction';
import { applyUnlessEdited } from '../applyEdits';
import { hasSharedReference, isWithinDays, sortByProximity } from './comparisons';
import type { LedgerDraft } from './ledgerDraft';
import { isOpenLeg, listCounterpartyDigits, rateLegs, type Leg } from './rateLegs';

const LEG_WINDOW_DAYS = 4;

function isReversed(draft: LedgerDraft, { id, amount }: Transaction): boolean {
  return draft
    .listLinkedTo(id)
    .some((reversal) => reversal.amount === amount && reversal.direction === 'credit');
}

function listOtherLegs(draft: LedgerDraft, leg: Leg) {
  const { direction, amount, date } = leg.transaction;
  const others = draft
    .listNearby(direction === 'debit' ? 'credit' : 'debit', amount === null ? [] : [amount], date)
    .filter(
      (other) =>
        other.amount === amount &&
        other.accountId !== leg.account.id &&
        isOpenLeg(other) &&
        isWithinDays(other.date, date, LEG_WINDOW_DAYS),
    );
  return sortByProximity(others, leg.transaction).flatMap((transaction) => {
    const account = draft.findAccount(transaction.accountId);
    if (!account || isReversed(draft, transaction)) return [];
    const [debit, credit] =
      direction === 'debit' ? [leg, { transaction, account }] : [{ transaction, account }, leg];
    return { transaction, rating: rateLegs(debit, credit), kind: getTransferKind(credit.account) };
  });
}

/** The kind of both legs when money moves to `destination` from another of the user's accounts. */
export function getTransferKind(destination: Account): 'cardPayment' | 'transfer' {
  return destination.type === 'card' ? 'cardPayment' : 'transfer';
}

/** The other bank may send no alert, so one leg that names the user's other account suffices. */
function markNamedTransfer(draft: LedgerDraft, { transaction, account }: Leg): void {
  const [digits] = listCounterpartyDigits(transaction);
  const named = draft.accounts.find(
    (other) => other !== account && digits?.length === 4 && other.digits.includes(digits),
  );
  if (!named || transaction.kind === 'refund') return;
  const kind = getTransferKind(transaction.direction === 'debit' ? named : account);
  draft.putTransaction(applyUnlessEdited(transaction, { kind }));
}

function setLeg(
  draft: LedgerDraft,
  transaction: Transaction,
  link: Pick<Transaction, 'kind' | 'linkedId'>,
): void {
  draft.putTransaction(applyUnlessEdited(transaction, { ...link, suggestedLinkId: null }));
}

/** Pairs `transaction` with the other leg of its transfer or card payment, or suggests one. */
export function linkLegs(draft: LedgerDraft, transaction: Transaction): void {
  const account = draft.findAccount(transaction.accountId);
  if (!account || !isOpenLeg(transaction)) return;
  const otherLegs = listOtherLegs(draft, { transaction, account });

  const certain = otherLegs.filter(({ rating }) => rating === 'certain');
  const match =
    certain.find((other) => hasSharedReference(other.transaction, transaction)) ??
    certain.find((other) => other.transaction.kind === other.kind) ??
    certain[0];
  if (match) {
    for (const { suggestedLinkId } of [transaction, match.transaction]) {
      const suggested = draft.findTransaction(suggestedLinkId);
      if (suggested) draft.putTransaction({ ...suggested, suggestedLinkId: null });
    }
    setLeg(draft, transaction, { kind: match.kind, linkedId: match.transaction.id });
    setLeg(draft, match.transaction, { kind: match.kind, linkedId: transaction.id });
    return;
  }

  const possible = otherLegs.find(
    (other) => other.rating === 'possible' && other.transaction.suggestedLinkId === null,
  );
  if (possible && transaction.suggestedLinkId === null) {
    draft.putTransaction({ ...transaction, suggestedLinkId: possible.transaction.id });
    draft.putTransaction({ ...possible.transaction, suggestedLinkId: transaction.id });
  }
  markNamedTransfer(draft, { transaction: draft.getTransaction(transaction.id), account });
}

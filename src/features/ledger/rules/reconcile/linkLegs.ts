import type { Account } from '../../../../model/records/account';
import type { Transaction } from '../../../../model/records/transaction';
import { applyUnlessEdited } from '../applyEdits';
import { findNamedAccount } from './counterparty';
import { findOtherLegs } from './findOtherLegs';
import type { LedgerDraft } from './ledgerDraft';
import { inheritFromDebit } from './linkRefund';
import { clearSuggestion, removeLink } from './links';
import { isOpenLeg, LEG_RATINGS } from './rateLegs';

/** The kind of both legs when money moves to `destination` from another of the user's accounts. */
export function getTransferKind(destination: Account): 'cardPayment' | 'transfer' {
  return destination.type === 'card' ? 'cardPayment' : 'transfer';
}

/** Applies `changes` to the leg with `id`. Its reversals take its new kind. */
function updateLeg(draft: LedgerDraft, id: string, changes: Partial<Transaction>): void {
  const leg = applyUnlessEdited(draft.getTransaction(id), changes);
  draft.putTransaction(leg);
  for (const dependent of draft.listLinkedTo(id)) {
    if (dependent.kind === 'refund') draft.putTransaction(inheritFromDebit(dependent, leg));
  }
}

function pairLegs(draft: LedgerDraft, first: Transaction, second: Transaction): void {
  const credit = first.direction === 'credit' ? first : second;
  const kind = getTransferKind(draft.getAccount(credit.accountId));
  clearSuggestion(draft, first.id);
  clearSuggestion(draft, second.id);
  updateLeg(draft, first.id, { kind, linkedId: second.id });
  updateLeg(draft, second.id, { kind, linkedId: first.id });
}

/** The other bank may send no alert, so one leg that names the user's other account suffices. */
function markNamedTransfer(draft: LedgerDraft, leg: Transaction): void {
  const account = draft.getAccount(leg.accountId);
  const namedAccount = findNamedAccount(leg, account, draft.accounts);
  if (!namedAccount || leg.kind === 'refund') return;
  const kind = getTransferKind(leg.direction === 'debit' ? namedAccount : account);
  updateLeg(draft, leg.id, { kind });
}

/** Pairs `leg` with the other leg of its transfer or card payment, or suggests one. */
export function linkLegs(draft: LedgerDraft, leg: Transaction): void {
  if (!isOpenLeg(leg)) return;
  const matches = findOtherLegs(draft, leg);

  const [best] = matches;
  if (best && best.rating > LEG_RATINGS.suggested) {
    pairLegs(draft, leg, best.transaction);
    if (!best.replacedLeg) return;
    const unpairedLeg = removeLink(best.replacedLeg, draft);
    draft.putTransaction(unpairedLeg);
    linkLegs(draft, unpairedLeg);
    return;
  }

  const suggested = matches.find(
    ({ transaction, replacedLeg }) => !replacedLeg && transaction.suggestedLinkId === null,
  );
  if (suggested && leg.suggestedLinkId === null) {
    draft.putTransaction({ ...leg, suggestedLinkId: suggested.transaction.id });
    draft.putTransaction({ ...suggested.transaction, suggestedLinkId: leg.id });
  }
  markNamedTransfer(draft, leg);
}

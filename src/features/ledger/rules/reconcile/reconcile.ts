import type { Transaction } from '../../../../model/records/transaction';
import { replaceSources, type DerivationContext } from '../deriveTransaction';
import type { LedgerDraft } from './ledgerDraft';
import { linkLegs } from './linkLegs';
import { linkRefund } from './linkRefund';

/** Stores `transaction` in `draft`, and links it to its debit or its other leg if it has none. */
export function putAndLink(draft: LedgerDraft, transaction: Transaction): void {
  draft.putTransaction(transaction);
  if (transaction.linkedId !== null || transaction.status === 'discarded') return;
  linkRefund(draft, transaction);
  linkLegs(draft, draft.getTransaction(transaction.id));
}

/**
 * The step that every alert, statement row and form entry passes: `candidate` joins `duplicate`
 * or becomes a transaction of its own. Returns the id of the transaction that holds it.
 */
export function reconcileCandidate(
  draft: LedgerDraft,
  candidate: Transaction,
  duplicate?: Transaction,
): string {
  const existing = duplicate && draft.getTransaction(duplicate.id);
  const transaction = existing
    ? replaceSources(existing, [...existing.sources, ...candidate.sources], draft)
    : candidate;
  putAndLink(draft, transaction);
  return transaction.id;
}

/** Returns `transaction` to the kind and category that it has on its own. */
export function removeLink(transaction: Transaction, context: DerivationContext): Transaction {
  return replaceSources(
    { ...transaction, linkedId: null, suggestedLinkId: null },
    transaction.sources,
    context,
  );
}

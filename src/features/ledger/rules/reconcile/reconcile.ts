import type { Transaction } from '../../../../model/records/transaction';
import { replaceSources } from '../deriveTransaction';
import type { LedgerDraft } from './ledgerDraft';
import { linkLegs } from './linkLegs';
import { linkRefund } from './linkRefund';
import { clearSuggestion, findInferredLeg, isLinkEdited, removeLink } from './links';

/** Stores `transaction` in `draft`, and links it to its debit or its other leg if it has none. */
export function putAndLink(draft: LedgerDraft, transaction: Transaction): void {
  draft.putTransaction(transaction);
  if (transaction.linkedId !== null || transaction.status === 'discarded') return;
  linkRefund(draft, transaction);
  linkLegs(draft, draft.getTransaction(transaction.id));
}

/**
 * Derives again the links from and to `changed`, which may have been removed from `draft`. A link
 * that the user set stays while both of its transactions exist.
 */
export function relinkTransactions(draft: LedgerDraft, changed: readonly Transaction[]): void {
  const relatedIds = changed.flatMap(({ id, suggestedLinkId }) => [
    id,
    suggestedLinkId,
    ...draft.listLinkedTo(id).map((dependent) => dependent.id),
  ]);
  const ids = [...new Set(relatedIds)].flatMap((id) => draft.findTransaction(id)?.id ?? []);
  for (const id of ids) {
    clearSuggestion(draft, id);
    const transaction = draft.getTransaction(id);
    if (!isLinkEdited(transaction) || !draft.findTransaction(transaction.linkedId))
      draft.putTransaction(removeLink(transaction, draft));
  }
  for (const id of ids) putAndLink(draft, draft.getTransaction(id));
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
  // An unnamed debit can pass for a card payment until a source names its payee.
  const hasNewName = existing?.merchant === '' && transaction.merchant !== '';
  if (hasNewName && transaction.direction === 'debit' && findInferredLeg(draft, transaction))
    relinkTransactions(draft, [transaction]);
  return transaction.id;
}

import type { Transaction } from '../../../../model/records/transaction';
import { replaceSources, type DerivationContext } from '../deriveTransaction';
import type { LedgerDraft } from './ledgerDraft';

/** Whether the user set or rejected the transaction's link, which no rule may then change. */
export function isLinkEdited({ editedFields }: Transaction): boolean {
  return editedFields.includes('linkedId');
}

/** The other leg of a transfer or card payment: only those link to each other. */
export function findLinkedLeg(draft: LedgerDraft, leg: Transaction): Transaction | undefined {
  const other = draft.findTransaction(leg.linkedId);
  return other?.linkedId === leg.id ? other : undefined;
}

/** Like `findLinkedLeg`, for legs that a rule, and not the user, paired. */
export function findInferredLeg(draft: LedgerDraft, leg: Transaction): Transaction | undefined {
  return isLinkEdited(leg) ? undefined : findLinkedLeg(draft, leg);
}

/** Returns `transaction` to the kind and category that it has on its own. */
export function removeLink(transaction: Transaction, context: DerivationContext): Transaction {
  if (transaction.linkedId === null) return transaction;
  return replaceSources({ ...transaction, linkedId: null }, transaction.sources, context);
}

/** Removes the suggested link from the transaction with `id` and from its suggested leg. */
export function clearSuggestion(draft: LedgerDraft, id: string): void {
  const transaction = draft.getTransaction(id);
  if (transaction.suggestedLinkId === null) return;
  const suggested = draft.findTransaction(transaction.suggestedLinkId);
  if (suggested) draft.putTransaction({ ...suggested, suggestedLinkId: null });
  draft.putTransaction({ ...transaction, suggestedLinkId: null });
}

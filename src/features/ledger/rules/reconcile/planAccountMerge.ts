import { pick, union, uniq } from 'es-toolkit';

import type { Account } from '../../../../model/records/account';
import type { Transaction, TransactionSource } from '../../../../model/records/transaction';
import { applyEdits } from '../applyEdits';
import { replaceSources } from '../deriveTransaction';
import { assignDuplicates } from './assignDuplicates';
import { findDuplicates } from './findDuplicates';
import type { LedgerDraft } from './ledgerDraft';
import { clearSuggestion } from './links';
import { putAndLink, reconcileCandidate } from './reconcile';

/** The user may have discarded one copy of a payment because it was a copy. */
const STATUS_PRECEDENCE = ['saved', 'pending'] as const;

function replaceAccountId(transaction: Transaction, source: Account, target: Account): Transaction {
  const replaceId = (id: string) => (id === source.id ? target.id : id);
  return {
    ...transaction,
    accountId: replaceId(transaction.accountId),
    sources: transaction.sources.map((item) => ({
      ...item,
      accountIds: uniq(item.accountIds.map(replaceId)) as TransactionSource['accountIds'],
    })),
  };
}

/** Keeps the user's decisions on both copies. Where they conflict, those on `kept` win. */
function combineDecisions(kept: Transaction, removed: Transaction): Transaction {
  return {
    ...applyEdits(kept, {
      ...pick(removed, removed.editedFields),
      ...pick(kept, kept.editedFields),
    }),
    ...(kept.linkedId === null && removed.linkedId !== null && pick(removed, ['linkedId', 'kind'])),
    note: uniq([kept.note, removed.note]).join('\n').trim(),
    status:
      STATUS_PRECEDENCE.find((status) => [kept.status, removed.status].includes(status)) ??
      'discarded',
  };
}

/** Moves `transactions` from `source` to `target`. Returns the kept id of each duplicate. */
export function planAccountMerge(
  draft: LedgerDraft,
  transactions: readonly Transaction[],
  { source, target }: { source: Account; target: Account },
): Map<string, string> {
  draft.putAccount({
    ...target,
    issuerId: target.issuerId ?? source.issuerId,
    digits: union(target.digits, source.digits),
    debitCardDigits: union(target.debitCardDigits, source.debitCardDigits),
    type: target.isTypeAssumed ? source.type : target.type,
    isTypeAssumed: target.isTypeAssumed && source.isTypeAssumed,
  });

  for (const transaction of transactions) {
    const replaced = replaceAccountId(transaction, source, target);
    draft.putTransaction(replaceSources(replaced, replaced.sources, draft));
  }
  const moved = transactions
    .filter(({ accountId }) => accountId === source.id)
    .map(({ id }) => draft.getTransaction(id));

  // Out of the draft while they are matched, so that they cannot match each other.
  for (const { id } of moved) draft.removeTransaction(id);
  const duplicates = assignDuplicates(
    moved.flatMap((transaction) => findDuplicates(draft, transaction)),
  );
  for (const transaction of moved) draft.putTransaction(transaction);

  for (const [removedId, { id: keptId }] of duplicates) {
    clearSuggestion(draft, removedId);
    const removed = draft.getTransaction(removedId);
    const kept = combineDecisions(draft.getTransaction(keptId), removed);
    draft.removeTransaction(removedId);
    draft.putTransaction(kept);
    for (const dependent of draft.listLinkedTo(removedId))
      draft.putTransaction({ ...dependent, linkedId: keptId });
    reconcileCandidate(draft, removed, kept);
  }
  for (const { id } of moved) if (!duplicates.has(id)) putAndLink(draft, draft.getTransaction(id));
  return new Map([...duplicates].map(([removedId, kept]) => [removedId, kept.id]));
}

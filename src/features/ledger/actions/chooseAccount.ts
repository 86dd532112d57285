import type { AppContext } from '../../../db/appContext';
import type { Reader } from '../../../db/reader';
import type { Transaction, TransactionSource } from '../../../model/records/transaction';
import { getRequiredAccount, getRequiredTransaction } from '../queries/getRequiredRecords';
import { loadRelinkDraft } from '../queries/loadEditDraft';
import { replaceSources } from '../rules/deriveTransaction';
import { hasDigits } from '../rules/findFittingAccounts';
import { putAndLink } from '../rules/reconcile/reconcile';
import { addDigits } from '../rules/reconcile/resolveAccount';
import { applyWithUndo, type LedgerUndo } from './undoChange';

function getStatedDigits({ sources }: Transaction): string | null {
  return sources.find((source) => source.type === 'alert')?.accountDigits ?? null;
}

async function listAmbiguousWithSameDigits(reader: Reader, transaction: Transaction) {
  const ambiguous = await reader.selectRecords(
    'transactions',
    "WHERE accountId = ? AND json_array_length(data, '$.accountCandidates') > 0",
    [transaction.accountId],
  );
  return ambiguous.filter((other) => getStatedDigits(other) === getStatedDigits(transaction));
}

/**
 * Resolves which of several fitting accounts a transaction belongs to. The account stores a debit
 * card's digits, which resolves that card's other transactions too.
 */
export function chooseAccount(
  { database }: AppContext,
  { transactionId, accountId }: { transactionId: string; accountId: string },
): Promise<LedgerUndo> {
  return database.write(async (writer) => {
    const transaction = await getRequiredTransaction(writer, transactionId);
    const account = await getRequiredAccount(writer, accountId);
    const digits = getStatedDigits(transaction);
    const isDebitCard = account.type === 'bank' && digits !== null && !hasDigits(account, digits);
    const resolved = isDebitCard
      ? await listAmbiguousWithSameDigits(writer, transaction)
      : [transaction];

    const draft = await loadRelinkDraft(writer, resolved);
    if (isDebitCard) draft.putAccount(addDigits(account, { digits, isDebitCard }));
    for (const { id, sources } of resolved) {
      const narrowed = sources.map((source): TransactionSource => ({
        ...source,
        accountIds: [accountId],
      }));
      putAndLink(draft, replaceSources(draft.getTransaction(id), narrowed, draft));
    }
    return applyWithUndo(writer, draft);
  });
}

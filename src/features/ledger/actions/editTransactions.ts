import type { AppContext } from '../../../db/appContext';
import type { Writer } from '../../../db/writer';
import type { CategoryId } from '../../../model/categories';
import type { Paise } from '../../../model/money';
import type { Transaction } from '../../../model/records/transaction';
import { getRequiredAccount, getRequiredTransaction } from '../queries/getRequiredRecords';
import {
  applyEdits,
  applyUnlessEdited,
  markReviewed,
  omitUnchanged,
  type Edits,
} from '../rules/applyEdits';
import { checkAmount } from '../rules/checkAmount';
import { checkKind } from '../rules/kinds';
import { listMerchantNames } from '../rules/merchantRules';
import { SPEND_KINDS } from '../rules/spend';
import { changeTransactions } from './changeTransactions';
import { learnCategory } from './learnCategory';
import type { LedgerUndo } from './undoChange';

export interface CategoryChange {
  transactionIds: readonly string[];
  category: CategoryId;
}

export interface EditResult {
  undo: LedgerUndo;
  /** The merchants' other transactions, to offer for `applyCategoryToPast`. Null without any. */
  pastChange: CategoryChange | null;
}

interface TransactionEdit {
  transactionId: string;
  /** A field that is absent or equals the stored value is left alone. */
  changes: Omit<Edits, 'linkedId' | 'amount'> & { amount?: Paise };
}

async function learnCorrection(
  writer: Writer,
  corrected: readonly Transaction[],
  category: CategoryId,
  undo: LedgerUndo,
): Promise<EditResult> {
  const pastRows = await writer.selectRows<{ id: string }>(
    `SELECT id FROM transactions INDEXED BY transactions_byMerchant
     WHERE merchant IN (SELECT value FROM json_each(?)) AND kind IN (SELECT value FROM json_each(?))
       AND status != 'discarded' AND category != ? AND NOT instr(data -> '$.editedFields', 'category')`,
    [JSON.stringify(corrected.flatMap(listMerchantNames)), JSON.stringify(SPEND_KINDS), category],
  );
  return {
    undo: { ...undo, merchants: await learnCategory(writer, corrected, category) },
    pastChange:
      pastRows.length > 0 ? { transactionIds: pastRows.map(({ id }) => id), category } : null,
  };
}

/** Also approves a pending transaction, and learns a changed category. */
export function editTransaction(
  { database }: AppContext,
  { transactionId, changes }: TransactionEdit,
): Promise<EditResult> {
  return database.write(async (writer) => {
    const transaction = await getRequiredTransaction(writer, transactionId);
    if (changes.amount !== undefined) checkAmount(changes.amount);
    if (changes.accountId !== undefined) await getRequiredAccount(writer, changes.accountId);
    if (changes.kind) checkKind(changes.kind, transaction.direction);
    const edits = omitUnchanged(transaction, changes);
    const edited = markReviewed(applyEdits(transaction, edits));
    const undo = await changeTransactions(writer, [transactionId], () => edited);
    return edits.category
      ? learnCorrection(writer, [edited], edits.category, undo)
      : { undo, pastChange: null };
  });
}

/** Also approves pending transactions, and learns `category` for their merchants. */
export function recategorizeTransactions(
  { database }: AppContext,
  { transactionIds, category }: CategoryChange,
): Promise<EditResult> {
  return database.write(async (writer) => {
    const transactions = await writer.getByIds('transactions', transactionIds);
    const undo = await changeTransactions(writer, transactionIds, (transaction) =>
      markReviewed(applyEdits(transaction, { category })),
    );
    const corrected = transactions.filter((transaction) => transaction.category !== category);
    return learnCorrection(writer, corrected, category, undo);
  });
}

/** The transactions keep their status, and follow the merchant's next correction too. */
export function applyCategoryToPast(
  { database }: AppContext,
  { transactionIds, category }: CategoryChange,
): Promise<LedgerUndo> {
  return database.write((writer) =>
    changeTransactions(writer, transactionIds, (transaction) =>
      applyUnlessEdited(transaction, { category }),
    ),
  );
}

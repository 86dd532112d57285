import type { Reader } from '../../../db/reader';
import type { Account } from '../../../model/records/account';
import type { Transaction } from '../../../model/records/transaction';

export interface TransactionDetail {
  transaction: Transaction;
  account: Account;
  /** A debit's refunds, a refund's debit, or the other leg of a transfer or card payment. */
  linkedTransactions: Transaction[];
  /** A possible other leg, for the user to accept or reject. */
  suggestion: { kind: 'transfer' | 'cardPayment'; transaction: Transaction } | null;
  /** The accounts to choose from. Empty unless the alert fits several. */
  accountCandidates: Account[];
}

async function getSuggestion(
  reader: Reader,
  { suggestedLinkId, kind }: Transaction,
): Promise<TransactionDetail['suggestion']> {
  const transaction = suggestedLinkId && (await reader.getById('transactions', suggestedLinkId));
  if (!transaction || transaction.status === 'discarded') return null;
  const isCardPayment = kind === 'cardPayment' || transaction.kind === 'cardPayment';
  return { kind: isCardPayment ? 'cardPayment' : 'transfer', transaction };
}

/** Null when the transaction has been deleted. */
export async function getTransactionDetail(
  reader: Reader,
  transactionId: string,
): Promise<TransactionDetail | null> {
  const transaction = await reader.getById('transactions', transactionId);
  const account = transaction && (await reader.getById('accounts', transaction.accountId));
  if (!account) return null;
  return {
    transaction,
    account,
    linkedTransactions: await reader.selectRecords(
      'transactions',
      "WHERE (id = ? OR linkedId = ?) AND status != 'discarded' ORDER BY occurredAt",
      [transaction.linkedId, transaction.id],
    ),
    suggestion: await getSuggestion(reader, transaction),
    accountCandidates: await reader.getByIds('accounts', transaction.accountCandidates),
  };
}

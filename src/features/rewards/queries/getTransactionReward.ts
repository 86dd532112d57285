import type { Reader } from '../../../db/reader';
import type { Paise } from '../../../model/money';
import { listCategories } from '../../ledger/queries/listCategories';
import { explainTransactionReward } from '../rules/explainReward';
import { findRewardCard } from './listRewardCards';
import { loadRewardHistory } from './loadRewardHistory';

interface TransactionReward {
  cardId: string;
  /** Negative for a refund. */
  value: Paise;
  explanation: string;
}

/** Null unless the transaction is a purchase or a refund on a card with reward rules. */
export async function getTransactionReward(
  reader: Reader,
  transactionId: string,
): Promise<TransactionReward | null> {
  const transaction = await reader.getById('transactions', transactionId);
  if (!transaction) return null;
  const card = await findRewardCard(reader, transaction.accountId);
  if (!card || card.rules.length === 0) return null;

  const range = { start: transaction.date, end: transaction.date };
  const { entries } = await loadRewardHistory(reader, card, range);
  const entry = entries.find((candidate) => candidate.transaction.id === transactionId);
  if (!entry) return null;
  const explanation = explainTransactionReward(entry, await listCategories(reader));
  return { cardId: card.id, value: entry.reward.value, explanation };
}

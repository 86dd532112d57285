import type { Reader } from '../../../db/reader';
import type { DateRange } from '../../../model/dates';
import type { Paise } from '../../../model/money';
import { findRewardCard } from './listRewardCards';
import { loadRewardHistory } from './loadRewardHistory';

interface TransactionRewardValue {
  transactionId: string;
  cardId: string;
  /** An estimate, without milestone bonuses. Negative for a refund. */
  value: Paise;
}

/** The reward of each purchase and refund in `range` on a card with rules, archived or not. */
export async function listTransactionRewards(
  reader: Reader,
  range: DateRange,
): Promise<TransactionRewardValue[]> {
  const rules = await reader.findRecords('rewardRules');
  const values: TransactionRewardValue[] = [];
  for (const cardId of new Set(rules.map((rule) => rule.cardId))) {
    const card = await findRewardCard(reader, cardId);
    if (!card) continue;
    const { entries } = await loadRewardHistory(reader, card, range);
    for (const { transaction, reward } of entries) {
      values.push({ transactionId: transaction.id, cardId, value: reward.value });
    }
  }
  return values;
}

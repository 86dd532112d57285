import { toPaise } from '../../../model/money';
import type { CardTransaction } from './purchase';
import type { Reward, RewardEngine } from './rewardEngine';

export interface RewardedTransaction {
  transaction: CardTransaction;
  reward: Reward;
}

/**
 * Records `transactions`, which are in order of time, with `engine`. A refund linked to a purchase
 * outside `transactions` is omitted, since what that purchase earned is unknown.
 */
export function recordTransactions(
  engine: RewardEngine,
  transactions: readonly CardTransaction[],
): RewardedTransaction[] {
  const history: RewardedTransaction[] = [];
  // The amount of each entry is net of the refunds recorded so far.
  const purchasesById = new Map<string, RewardedTransaction>();

  for (const transaction of transactions) {
    if (transaction.kind === 'purchase') {
      const entry = { transaction, reward: engine.recordPurchase(transaction) };
      purchasesById.set(transaction.id, entry);
      history.push(entry);
    } else if (transaction.linkedId === null) {
      history.push({ transaction, reward: engine.recordUnlinkedRefund(transaction) });
    } else {
      const entry = purchasesById.get(transaction.linkedId);
      if (!entry) continue;
      const { transaction: purchase, reward } = entry;
      const amount = toPaise(Math.max(purchase.amount - transaction.amount, 0));
      purchasesById.set(purchase.id, { transaction: { ...purchase, amount }, reward });
      history.push({
        transaction,
        reward: engine.recordRefund(purchase, reward, transaction.amount),
      });
    }
  }
  return history;
}

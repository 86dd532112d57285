import type { IsoDate } from '../../../model/dates';
import { toPaise, type Paise } from '../../../model/money';
import type { Milestone } from '../../../model/records/rewardProgram';
import { getPeriodRange } from '../../cards/rules/periods';
import { createPeriodTotals } from './periodTotals';
import type { CardTransaction } from './purchase';
import type { RewardedTransaction } from './rewardHistory';
import { calculateValue, createEarning, type Earning } from './rewardRate';
import type { RewardTerms } from './rewardTerms';

/** A milestone that `transaction` reached, or a negative bonus for one that a refund undid. */
export interface MilestoneBonus {
  transaction: CardTransaction;
  reward: { earning: Earning; value: Paise };
}

export interface MilestoneProgress {
  milestone: Milestone;
  remainingSpend: Paise;
  endsOn: IsoDate;
}

interface MilestoneHistory {
  bonuses: MilestoneBonus[];
  listProgress: (date: IsoDate) => MilestoneProgress[];
}

/** Excluded spend does not count. A linked refund counts in the period of its purchase. */
export function trackMilestones(
  terms: RewardTerms,
  history: readonly RewardedTransaction[],
): MilestoneHistory {
  const { milestones, pointValue } = terms.rewardProgram;
  const totals = createPeriodTotals(terms);
  const datesById = new Map<string | null, IsoDate>();
  const bonuses: MilestoneBonus[] = [];

  for (const milestone of milestones) {
    for (const { transaction, reward } of history) {
      if (reward.exclusion) continue;
      const isRefund = transaction.kind === 'refund';
      const date = (isRefund ? datesById.get(transaction.linkedId) : null) ?? transaction.date;
      datesById.set(transaction.id, date);

      const change = isRefund ? 0 - transaction.amount : transaction.amount;
      const previousTotal = totals.getTotal(milestone, date);
      totals.addToTotal(milestone, date, change);
      const wasReached = previousTotal >= milestone.spendTarget;
      const isReached = previousTotal + change >= milestone.spendTarget;
      if (isReached === wasReached) continue;

      const earning = createEarning(milestone.kind, (isReached ? 1 : -1) * milestone.quantity);
      bonuses.push({
        transaction,
        reward: { earning, value: calculateValue(earning, pointValue) },
      });
    }
  }

  const listProgress = (date: IsoDate) =>
    milestones.map((milestone) => ({
      milestone,
      remainingSpend: toPaise(
        Math.max(milestone.spendTarget - totals.getTotal(milestone, date), 0),
      ),
      endsOn: getPeriodRange(milestone.period, date, terms).end,
    }));
  return { bonuses, listProgress };
}

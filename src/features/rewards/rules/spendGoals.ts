import { formatDayAndMonth } from '../../../model/dateFormats';
import type { IsoDate } from '../../../model/dates';
import { formatWholeRupees, toPaise, type Paise } from '../../../model/money';
import type { Purchase } from './purchase';

/** A fee waiver, lounge unlock or milestone that more spend on a card would reach. */
export interface SpendGoal {
  /** Completes "This purchase ...", for example "waives the annual fee". */
  outcome: string;
  remainingSpend: Paise;
  endsOn: IsoDate;
  countsPurchase: (purchase: Purchase) => boolean;
}

/** One line for each open goal that `purchase` counts towards, as it would stand afterwards. */
export function describeGoalProgress(goals: readonly SpendGoal[], purchase: Purchase): string[] {
  return goals
    .filter((goal) => goal.remainingSpend > 0 && goal.countsPurchase(purchase))
    .map(({ outcome, remainingSpend, endsOn }) => {
      if (purchase.amount >= remainingSpend) return `This purchase ${outcome}`;
      // Rounded up, since spending the rounded-down figure would miss the goal.
      const rest = toPaise(Math.ceil((remainingSpend - purchase.amount) / 100) * 100);
      return `Another ${formatWholeRupees(rest)} by ${formatDayAndMonth(endsOn)} ${outcome}`;
    });
}

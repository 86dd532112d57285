import { minBy } from 'es-toolkit';

import { formatDayAndMonth } from '../../../model/dateFormats';
import type { IsoDate } from '../../../model/dates';
import { toPaise, type Paise } from '../../../model/money';
import { formatRequiredSpend } from '../../cards/rules/cardText';
import type { Purchase } from './purchase';

/** A fee waiver, lounge unlock or milestone that more spend on a card would reach. */
export interface SpendGoal {
  /** Completes "This purchase ...", for example "waives the annual fee". */
  outcome: string;
  remainingSpend: Paise;
  endsOn: IsoDate;
  countsPurchase: (purchase: Purchase) => boolean;
}

/** The open goals that `purchase` reaches, else the nearest one that it counts towards. */
export function describeGoalProgress(
  goals: readonly SpendGoal[],
  purchase: Purchase,
): string | null {
  const openGoals = goals.filter(
    (goal) => goal.remainingSpend > 0 && goal.countsPurchase(purchase),
  );
  const reachedGoals = openGoals.filter(({ remainingSpend }) => remainingSpend <= purchase.amount);
  if (reachedGoals.length > 0) {
    return `This purchase ${reachedGoals.map(({ outcome }) => outcome).join(' and ')}`;
  }
  const nearest = minBy(openGoals, ({ remainingSpend }) => remainingSpend);
  if (!nearest) return null;
  const requiredSpend = formatRequiredSpend(toPaise(nearest.remainingSpend - purchase.amount));
  return `Another ${requiredSpend} by ${formatDayAndMonth(nearest.endsOn)} ${nearest.outcome}`;
}

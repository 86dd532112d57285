import { clamp } from 'es-toolkit';

import { countDaysBetween, type DateRange, type IsoDate } from '../../../model/dates';
import { toPaise, type Paise } from '../../../model/money';
import type { Card } from '../../../model/records/card';

const DAYS_PER_MONTH = 365 / 12;

export interface WaiverProgress {
  cardYear: DateRange;
  target: Paise;
  spend: Paise;
  remainingSpend: Paise;
  isWaived: boolean;
  /** `spend` as a fraction of `target`, from 0 to 1. */
  spendRatio: number;
  /** The fraction of the card year that has passed, from 0 to 1. */
  elapsedRatio: number;
  /** The spend a month that still reaches the target. Null with less than a month left. */
  monthlyPace: Paise | null;
}

/** A card whose fee is unknown is not assumed to be free. */
export function isFreeCard(card: Pick<Card, 'isLifetimeFree' | 'annualFee'>): boolean {
  return card.isLifetimeFree || card.annualFee === 0;
}

export function calculateWaiverProgress(
  { cardYear, target, spend }: Pick<WaiverProgress, 'cardYear' | 'target' | 'spend'>,
  today: IsoDate,
): WaiverProgress {
  const dayCount = countDaysBetween(cardYear.start, cardYear.end) + 1;
  const remainingDayCount = clamp(countDaysBetween(today, cardYear.end) + 1, 0, dayCount);
  const remainingMonthCount = remainingDayCount / DAYS_PER_MONTH;
  const remainingSpend = toPaise(Math.max(0, target - spend));
  return {
    cardYear,
    target,
    spend,
    remainingSpend,
    isWaived: remainingSpend === 0,
    spendRatio: clamp(spend / target, 0, 1),
    elapsedRatio: 1 - remainingDayCount / dayCount,
    monthlyPace: remainingMonthCount >= 1 ? toPaise(remainingSpend / remainingMonthCount) : null,
  };
}

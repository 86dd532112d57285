import { isInRange, type DateRange, type IsoDate } from '../../../model/dates';
import type { Paise } from '../../../model/money';
import type { Card } from '../../../model/records/card';
import type { LoungeQuota, LoungeRegion } from '../../../model/records/lounge';
import type { UnlockPeriod } from './loungeUnlock';
import { getPeriodRange } from './periods';

export interface UnlockProgress extends UnlockPeriod {
  spend: Paise;
  /** Zero once the period is unlocked, or while the card is exempt as a new card. */
  remainingSpend: Paise;
}

interface LoungeTerms {
  region: LoungeRegion;
  quota: LoungeQuota;
  /** The spend that decides access today. Null when the quota needs no spend. */
  currentUnlock: UnlockProgress | null;
  /** The spend that a purchase today adds to. Null when the quota needs no spend. */
  upcomingUnlock: UnlockProgress | null;
}

export interface LoungeAccess extends LoungeTerms {
  status: 'available' | 'locked' | 'exhausted';
  quotaRange: DateRange;
  usedCount: number;
  remainingCount: number | 'unlimited';
}

export function calculateLoungeAccess(
  card: Card,
  terms: LoungeTerms,
  today: IsoDate,
): LoungeAccess {
  const { visitCount, period } = terms.quota;
  const quotaRange = getPeriodRange(period, today, card);
  const usedCount = card.loungeVisits.filter(
    ({ region, date }) => region === terms.region && isInRange(date, quotaRange),
  ).length;
  const remainingCount =
    visitCount === 'unlimited' ? visitCount : Math.max(0, visitCount - usedCount);
  const access = { ...terms, quotaRange, usedCount, remainingCount };
  if (terms.currentUnlock?.remainingSpend) return { ...access, status: 'locked' };
  return { ...access, status: remainingCount === 0 ? 'exhausted' : 'available' };
}

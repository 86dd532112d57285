// Shorthand for catalogue entries. Every amount parameter is in whole rupees or whole points.

import type { CardPeriod } from '../../../model/cardPeriod';
import type { BuiltInCategoryId } from '../../../model/categories';
import { convertRupeesToPaise } from '../../../model/money';
import type { LoungeQuota, LoungeUnlock, UnlockWindow } from '../../../model/records/lounge';
import type { RewardCap } from '../../../model/records/rewardCap';
import type { Milestone, ProgramCap } from '../../../model/records/rewardProgram';
import {
  EMPTY_RULE,
  type RewardKind,
  type RuleDefinition,
} from '../../../model/records/rewardRule';

type RuleOptions = Partial<RuleDefinition> & { categories?: BuiltInCategoryId[] };

/** "Movies" in card terms means cinema tickets, not the whole entertainment category. */
export const CINEMA_MERCHANTS = ['BookMyShow', 'PVR', 'INOX', 'Cinepolis'];

export function defineCashback(percent: number, options: RuleOptions = {}): RuleDefinition {
  return { ...EMPTY_RULE, kind: 'cashback', rate: percent, ...options };
}

/** With a null `blockSize`, `points` is a rate per ₹100 that is not rounded down. */
export function definePoints(
  points: number,
  blockSize: number | null,
  options: RuleOptions = {},
): RuleDefinition {
  const blockPaise = blockSize === null ? null : convertRupeesToPaise(blockSize);
  return { ...EMPTY_RULE, kind: 'points', rate: points, blockSize: blockPaise, ...options };
}

/** Rules of one card whose caps have equal terms share one total, unless their `id` differs. */
export function defineCap(
  limit: number,
  unit: RewardCap['unit'],
  period: CardPeriod,
  options: Partial<Pick<RewardCap, 'id' | 'mode'>> = {},
): RewardCap {
  const { id = `${limit}-${unit}-${period}`, mode = 'hard' } = options;
  return { id, unit, limit: limit * 100, period, mode };
}

/** One cap on all of `categories` together, or on the whole card when there are none. */
export function defineProgramCap(
  limit: number,
  unit: RewardCap['unit'],
  period: CardPeriod,
  categories: BuiltInCategoryId[] = [],
): ProgramCap {
  const id = ['program', ...categories].join('-');
  return { ...defineCap(limit, unit, period, { id }), mode: 'hard', categories };
}

/** A separate cap on each category of `limits`. */
export function defineCategoryCaps(
  unit: RewardCap['unit'],
  period: CardPeriod,
  limits: Partial<Record<BuiltInCategoryId, number>>,
): ProgramCap[] {
  return Object.entries(limits).map(([category, limit]) =>
    defineProgramCap(limit, unit, period, [category as BuiltInCategoryId]),
  );
}

export function defineMilestone(
  spendTarget: number,
  period: CardPeriod,
  bonus: number,
  kind: RewardKind,
): Milestone {
  return {
    id: `milestone-${spendTarget}`,
    spendTarget: convertRupeesToPaise(spendTarget),
    period,
    kind,
    quantity: bonus * 100,
  };
}

export function defineLounge(
  visitCount: LoungeQuota['visitCount'],
  period: CardPeriod,
  unlock: LoungeUnlock | null = null,
): LoungeQuota {
  return { visitCount, period, unlock };
}

export const UNLIMITED_LOUNGES = {
  domesticLounge: defineLounge('unlimited', 'year'),
  internationalLounge: defineLounge('unlimited', 'year'),
};

export function defineUnlock(
  minimumSpend: number,
  window: UnlockWindow,
  options: Partial<LoungeUnlock> = {},
): LoungeUnlock {
  return {
    minimumSpend: convertRupeesToPaise(minimumSpend),
    window,
    newCardExemptMonths: 0,
    isVoucher: false,
    ...options,
  };
}

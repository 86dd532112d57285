import { orderBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import type { Category } from '../../../model/categories';
import { getMonth, getMonthRange, type IsoDate } from '../../../model/dates';
import { sumPaise, type Paise } from '../../../model/money';
import type { ProgramCap } from '../../../model/records/rewardProgram';
import type { RewardRule } from '../../../model/records/rewardRule';
import { listCategories } from '../../ledger/queries/listCategories';
import type { CapBalance } from '../rules/applyCaps';
import type { MilestoneProgress } from '../rules/milestones';
import { calculateRuleValue } from '../rules/rewardRate';
import { isBaseRule, type RewardCard } from '../rules/rewardTerms';
import { describeScope } from '../rules/rewardText';
import { getRewardCard } from './listRewardCards';
import { loadRewardHistory } from './loadRewardHistory';

// Rules are ordered by what they pay on this amount, a multiple of every usual block size.
const COMPARISON_AMOUNT = 6_000_00;

export interface CardRewards {
  card: RewardCard;
  categories: Category[];
  /** The rewards and milestone bonuses of this calendar month. */
  monthValue: Paise;
  /** The best-paying rule first, and base rates last. */
  rules: { rule: RewardRule; capBalance: CapBalance | null }[];
  programCaps: { cap: ProgramCap; remaining: number }[];
  milestones: MilestoneProgress[];
}

export async function getCardRewards(
  reader: Reader,
  cardId: string,
  today: IsoDate,
): Promise<CardRewards> {
  const card = await getRewardCard(reader, cardId);
  const categories = await listCategories(reader);
  const range = { start: getMonthRange(getMonth(today)).start, end: today };
  const { engine, entries, bonuses, milestones } = await loadRewardHistory(reader, card, range);
  const { pointValue, caps } = card.rewardProgram;
  const rules = orderBy(
    card.rules,
    [
      isBaseRule,
      (rule) => calculateRuleValue(rule, COMPARISON_AMOUNT, pointValue),
      (rule) => describeScope(rule, categories),
    ],
    ['asc', 'desc', 'asc'],
  );
  return {
    card,
    categories,
    monthValue: sumPaise([...entries, ...bonuses].map(({ reward }) => reward.value)),
    rules: rules.map((rule) => ({
      rule,
      capBalance: rule.cap && engine.getCapBalance(rule.cap, today),
    })),
    programCaps: caps.map((cap) => ({ ...engine.getCapBalance(cap, today), cap })),
    milestones,
  };
}

import { uniqBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import type { IsoDate } from '../../../model/dates';
import { getLoungeAccess } from '../../cards/queries/getLoungeAccess';
import { getWaiverProgress } from '../../cards/queries/getWaiverProgress';
import { findExclusion } from '../rules/matchRule';
import type { CandidateCard } from '../rules/rankCandidates';
import { describeMilestoneBonus } from '../rules/rewardText';
import type { SpendGoal } from '../rules/spendGoals';
import { listRewardCards } from './listRewardCards';
import { loadRewardHistories, type RewardHistory } from './loadRewardHistory';

async function listSpendGoals(
  reader: Reader,
  { card, milestones }: RewardHistory,
  today: IsoDate,
): Promise<SpendGoal[]> {
  const goals: SpendGoal[] = [];
  const waiver = await getWaiverProgress(reader, card, today);
  if (waiver) {
    goals.push({
      outcome: 'waives the annual fee',
      remainingSpend: waiver.remainingSpend,
      endsOn: waiver.cardYear.end,
      countsPurchase: ({ category }) => !card.waiverExcludedCategories.includes(category),
    });
  }

  const lounges = await getLoungeAccess(reader, card, today);
  const unlocks = lounges.flatMap(({ upcomingUnlock }) => upcomingUnlock ?? []);
  for (const { remainingSpend, spendRange } of uniqBy(unlocks, (unlock) => unlock.remainingSpend)) {
    const outcome = 'unlocks lounge visits';
    goals.push({ outcome, remainingSpend, endsOn: spendRange.end, countsPurchase: () => true });
  }

  for (const { milestone, remainingSpend, endsOn } of milestones) {
    goals.push({
      outcome: `earns ${describeMilestoneBonus(milestone)}`,
      remainingSpend,
      endsOn,
      countsPurchase: (purchase) => findExclusion(card.rewardProgram, purchase) === null,
    });
  }
  return goals;
}

/** Each card's state today, from which any purchase can be ranked without another query. */
export async function listCandidateCards(reader: Reader, today: IsoDate): Promise<CandidateCard[]> {
  const cards = await listRewardCards(reader);
  const histories = await loadRewardHistories(reader, cards, { start: today, end: today });
  return Promise.all(
    histories.map(async (history) => ({
      card: history.card,
      engine: history.engine,
      goals: await listSpendGoals(reader, history, today),
    })),
  );
}

import type { Reader } from '../../../db/reader';
import type { IsoDate } from '../../../model/dates';
import { listCategories } from '../../ledger/queries/listCategories';
import {
  rankCandidates,
  resolvePurchase,
  type PlannedPurchase,
  type RankedCard,
} from '../rules/rankCandidates';
import { listRewardCards } from './listRewardCards';
import { loadCapTotals } from './loadRewardHistory';

/** One ranking for each of `purchases`, best card first, as if it were the next purchase. */
export async function rankCards(
  reader: Reader,
  purchases: readonly PlannedPurchase[],
  today: IsoDate,
): Promise<RankedCard[][]> {
  if (purchases.length === 0) return [];
  const cards = await listRewardCards(reader);
  const candidates = await loadCapTotals(reader, cards, { start: today, end: today });
  const categories = await listCategories(reader);
  return purchases.map((purchase) =>
    rankCandidates(candidates, resolvePurchase(purchase, today), categories),
  );
}

import { uniq } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import type { Category } from '../../../model/categories';
import { addMonthsToDate, type IsoDate } from '../../../model/dates';
import { listCategories } from '../../ledger/queries/listCategories';
import { listKnownMerchants } from '../../merchants/rules/knownMerchants';
import type { RewardCard } from '../rules/rewardTerms';
import { getRewardCard } from './listRewardCards';

export interface RewardFormData {
  card: RewardCard;
  categories: Category[];
  /** Those that the card's terms name, then those paid with it lately, then all known ones. */
  merchantNames: string[];
}

export async function getRewardFormData(
  reader: Reader,
  cardId: string,
  today: IsoDate,
): Promise<RewardFormData> {
  const card = await getRewardCard(reader, cardId);
  const recentRows = await reader.selectRows<{ merchant: string }>(
    `SELECT merchant FROM transactions INDEXED BY transactions_byAccount
     WHERE accountId = ? AND date >= ? AND kind = 'purchase' AND merchant != ''
     GROUP BY merchant ORDER BY count(*) DESC`,
    [cardId, addMonthsToDate(today, -12)],
  );
  const merchantNames = uniq([
    ...card.rules.flatMap(({ merchants }) => merchants),
    ...card.rewardProgram.excludedMerchants,
    ...recentRows.map(({ merchant }) => merchant),
    ...listKnownMerchants().map(({ name }) => name),
  ]);
  return { card, categories: await listCategories(reader), merchantNames };
}

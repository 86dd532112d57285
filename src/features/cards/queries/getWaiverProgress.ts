import type { Reader } from '../../../db/reader';
import type { IsoDate } from '../../../model/dates';
import type { Paise } from '../../../model/money';
import type { Card } from '../../../model/records/card';
import { getPeriodRange } from '../rules/periods';
import { calculateWaiverProgress, isFreeCard, type WaiverProgress } from '../rules/waiver';
import { getQualifyingSpend } from './getQualifyingSpend';

/** The spend that counts toward the waiver in the card year that contains `date`. */
export function getWaiverSpend(reader: Reader, card: Card, date: IsoDate): Promise<Paise> {
  return getQualifyingSpend(reader, {
    cardId: card.id,
    dateRange: getPeriodRange('cardYear', date, card),
    excludedCategories: card.waiverExcludedCategories,
  });
}

/**
 * The progress of the whole card year that contains `date`. Null for a free card, and while the
 * target or the anniversary is unknown.
 */
export async function getWaiverProgress(
  reader: Reader,
  card: Card,
  date: IsoDate,
): Promise<WaiverProgress | null> {
  if (isFreeCard(card) || !card.waiverSpendTarget || !card.anniversary) return null;
  const cardYear = getPeriodRange('cardYear', date, card);
  const spend = await getWaiverSpend(reader, card, date);
  return calculateWaiverProgress({ cardYear, target: card.waiverSpendTarget, spend }, date);
}

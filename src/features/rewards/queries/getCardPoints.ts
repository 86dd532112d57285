import type { Reader } from '../../../db/reader';
import type { IsoDate } from '../../../model/dates';
import { toPaise, type Paise } from '../../../model/money';
import { getCardLabel } from '../rules/catalogue';
import { groupByExpiry, type PointsExpiry } from '../rules/pointsExpiry';
import { estimateExpiry, sumPoints } from '../rules/pointsLots';
import { earnsPoints } from '../rules/rewardTerms';
import { listPointsLots } from './listPointsLots';
import { getRewardCard } from './listRewardCards';

export interface CardPoints {
  cardName: string;
  /** The card's rules are known, and none of them earns points. */
  isCashbackOnly: boolean;
  balance: number;
  value: Paise;
  /** The earliest first. */
  expiries: PointsExpiry[];
  pointsWithoutExpiry: number;
  /** When points earned today expire. */
  defaultExpiry: IsoDate | null;
}

export async function getCardPoints(
  reader: Reader,
  cardId: string,
  today: IsoDate,
): Promise<CardPoints> {
  const card = await getRewardCard(reader, cardId);
  const { pointValue, pointValidityMonths } = card.rewardProgram;
  const lots = await listPointsLots(reader, card, today);
  const balance = sumPoints(lots);
  return {
    cardName: getCardLabel(card),
    isCashbackOnly: card.rules.length > 0 && !earnsPoints(card),
    balance,
    value: toPaise(balance * pointValue),
    expiries: groupByExpiry(lots, pointValue),
    pointsWithoutExpiry: sumPoints(lots.filter(({ expiresOn }) => expiresOn === null)),
    defaultExpiry: estimateExpiry(today, pointValidityMonths),
  };
}

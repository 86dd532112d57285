import { sortBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import { addDays, type IsoDate } from '../../../model/dates';
import { groupByExpiry, type PointsExpiry } from '../rules/pointsExpiry';
import { listExpiringLots } from './listPointsLots';
import { listRewardCards } from './listRewardCards';

interface CardPointsExpiry extends PointsExpiry {
  cardId: string;
  cardName: string;
}

/** The points of every card that expire in the next `dayCount` days, earliest first. */
export async function listExpiringPoints(
  reader: Reader,
  today: IsoDate,
  dayCount: number,
): Promise<CardPointsExpiry[]> {
  const range = { start: today, end: addDays(today, dayCount) };
  const expiries: CardPointsExpiry[] = [];
  for (const card of await listRewardCards(reader)) {
    const lots = await listExpiringLots(reader, card, range);
    for (const expiry of groupByExpiry(lots, card.rewardProgram.pointValue)) {
      expiries.push({ ...expiry, cardId: card.id, cardName: card.account.name });
    }
  }
  return sortBy(expiries, ['expiresOn']);
}

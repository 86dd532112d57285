import type { Reader } from '../../../db/reader';
import type { IsoDate } from '../../../model/dates';
import { toPaise } from '../../../model/money';
import type { Card } from '../../../model/records/card';
import { LOUNGE_REGIONS, type LoungeUnlock } from '../../../model/records/lounge';
import { calculateLoungeAccess, type LoungeAccess, type UnlockProgress } from '../rules/lounges';
import {
  getUnlockPeriod,
  getUpcomingUnlockPeriod,
  isNewCardExempt,
  type UnlockPeriod,
} from '../rules/loungeUnlock';
import { getQualifyingSpend } from './getQualifyingSpend';

async function getUnlockProgress(
  reader: Reader,
  card: Card,
  unlock: LoungeUnlock,
  period: UnlockPeriod,
): Promise<UnlockProgress> {
  const spend = await getQualifyingSpend(reader, { cardId: card.id, dateRange: period.spendRange });
  const isExempt = isNewCardExempt(unlock, card.anniversary, period.accessRange.start);
  const remainingSpend = toPaise(isExempt ? 0 : Math.max(0, unlock.minimumSpend - spend));
  return { ...period, spend, remainingSpend };
}

/** One entry for each region in which the card has visits. */
export async function getLoungeAccess(
  reader: Reader,
  card: Card,
  today: IsoDate,
): Promise<LoungeAccess[]> {
  const accessList: LoungeAccess[] = [];
  for (const region of LOUNGE_REGIONS) {
    const quota = card.loungeQuotas[region];
    if (!quota?.visitCount) continue;
    const { unlock } = quota;
    const currentUnlock =
      unlock &&
      (await getUnlockProgress(reader, card, unlock, getUnlockPeriod(unlock.window, today)));
    const upcomingUnlock =
      unlock &&
      (await getUnlockProgress(
        reader,
        card,
        unlock,
        getUpcomingUnlockPeriod(unlock.window, today),
      ));
    accessList.push(
      calculateLoungeAccess(card, { region, quota, currentUnlock, upcomingUnlock }, today),
    );
  }
  return accessList;
}

import type { Reader } from '../../../db/reader';
import {
  addDays,
  addMonths,
  getMonth,
  getMonthRange,
  toLedgerDate,
  type DateRange,
  type IsoDate,
} from '../../../model/dates';
import type { Lot } from '../rules/pointsLots';
import { replayPoints, type PointsEarning, type PointsNotice } from '../rules/replayPoints';
import { earnsPoints, type RewardCard } from '../rules/rewardTerms';
import { loadRewardHistory } from './loadRewardHistory';

/** How far back the earnings of points that never expire are estimated. */
const MAX_ESTIMATE_MONTHS = 36;

async function listNotices(reader: Reader, card: RewardCard): Promise<PointsNotice[]> {
  const notices = await reader.selectRecords(
    'notices',
    `WHERE kind = 'points' AND accountId = ? AND observedAt > ?`,
    [card.id, card.rewardProgram.pointsSnapshotAt ?? 0],
  );
  // With points rules, the estimate already holds what an `earned` notice reports.
  return notices
    .filter((notice) => notice.kind === 'points')
    .filter(({ event }) => event !== 'earned' || !earnsPoints(card));
}

async function listEarnings(
  reader: Reader,
  card: RewardCard,
  range: DateRange,
): Promise<PointsEarning[]> {
  const snapshotAt = card.rewardProgram.pointsSnapshotAt ?? 0;
  const snapshotDate = toLedgerDate(snapshotAt);
  const start = snapshotDate > range.start ? snapshotDate : range.start;
  if (!earnsPoints(card) || start > range.end) return [];

  const { entries, bonuses } = await loadRewardHistory(reader, card, { start, end: range.end });
  return [...entries, ...bonuses]
    .filter(({ transaction }) => transaction.occurredAt > snapshotAt)
    .map(({ transaction: { date, occurredAt }, reward }) => ({
      date,
      occurredAt,
      centipoints: reward.earning.points,
    }));
}

/** Replays the card's points with only the earnings up to `lastEarningDate`. */
async function loadLots(
  reader: Reader,
  card: RewardCard,
  options: { today: IsoDate; lastEarningDate: IsoDate; notices: readonly PointsNotice[] },
): Promise<Lot[]> {
  const { today, lastEarningDate, notices } = options;
  const validityMonths = card.rewardProgram.pointValidityMonths;
  const firstMonth = addMonths(getMonth(today), -(validityMonths ?? MAX_ESTIMATE_MONTHS));
  const range = { start: getMonthRange(firstMonth).start, end: lastEarningDate };
  const storedLots = await reader.findRecords('pointsLots', { selector: { cardId: card.id } });
  const earnings = await listEarnings(reader, card, range);
  return replayPoints({ storedLots, earnings, notices, validityMonths }, today);
}

/** The card's points on `today`, earliest expiry first. */
export async function listPointsLots(
  reader: Reader,
  card: RewardCard,
  today: IsoDate,
): Promise<Lot[]> {
  const notices = await listNotices(reader, card);
  return loadLots(reader, card, { today, lastEarningDate: today, notices });
}

/**
 * The lots of `listPointsLots` that expire within `range`, which starts today. It reads only the
 * months in which those lots were earned, unless a balance from the bank may have reduced them.
 */
export async function listExpiringLots(
  reader: Reader,
  card: RewardCard,
  range: DateRange,
): Promise<Lot[]> {
  const isExpiring = ({ expiresOn }: Lot) => expiresOn !== null && expiresOn <= range.end;
  const validityMonths = card.rewardProgram.pointValidityMonths ?? MAX_ESTIMATE_MONTHS;
  const firstUnaffectedMonth = addMonths(getMonth(addDays(range.end, 1)), -validityMonths);
  const lastEarningDate = addDays(getMonthRange(firstUnaffectedMonth).start, -1);

  const allNotices = await listNotices(reader, card);
  const notices = allNotices.filter(
    ({ event, observedAt }) => event !== 'balance' || toLedgerDate(observedAt) <= lastEarningDate,
  );
  const lots = await loadLots(reader, card, { today: range.start, lastEarningDate, notices });
  const candidates = lots.filter(isExpiring);
  if (candidates.length === 0 || notices.length === allNotices.length) return candidates;
  return (await listPointsLots(reader, card, range.start)).filter(isExpiring);
}

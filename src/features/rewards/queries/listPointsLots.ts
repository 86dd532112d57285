import type { Reader } from '../../../db/reader';
import { isInRange, toLedgerDate, type DateRange, type IsoDate } from '../../../model/dates';
import { getEarningsRange, getExpiringEarningsRange } from '../rules/earningsRange';
import type { Lot } from '../rules/pointsLots';
import { replayPoints, type PointsEarning, type PointsNotice } from '../rules/replayPoints';
import { earnsPoints, type RewardCard } from '../rules/rewardTerms';
import { loadRewardHistory } from './loadRewardHistory';

interface ReplayOptions {
  today: IsoDate;
  earningsRange: DateRange | null;
  notices: readonly PointsNotice[];
}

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
  range: DateRange | null,
): Promise<PointsEarning[]> {
  if (!range || range.start > range.end || !earnsPoints(card)) return [];
  const { entries, bonuses } = await loadRewardHistory(reader, card, range);
  const snapshotAt = card.rewardProgram.pointsSnapshotAt ?? 0;
  return [...entries, ...bonuses]
    .filter(({ transaction }) => transaction.occurredAt > snapshotAt)
    .map(({ transaction: { date, occurredAt }, reward }) => ({
      date,
      occurredAt,
      centipoints: reward.earning.points,
    }));
}

async function loadLots(
  reader: Reader,
  card: RewardCard,
  { today, earningsRange, notices }: ReplayOptions,
): Promise<Lot[]> {
  const validityMonths = card.rewardProgram.pointValidityMonths;
  const storedLots = await reader.findRecords('pointsLots', { selector: { cardId: card.id } });
  const earnings = await listEarnings(reader, card, earningsRange);
  return replayPoints({ storedLots, earnings, notices, validityMonths }, today);
}

/** The card's points on `today`, earliest expiry first. */
export async function listPointsLots(
  reader: Reader,
  card: RewardCard,
  today: IsoDate,
): Promise<Lot[]> {
  const notices = await listNotices(reader, card);
  const earningsRange = getEarningsRange(card.rewardProgram, notices, today);
  return loadLots(reader, card, { today, earningsRange, notices });
}

/**
 * The lots of `listPointsLots` that expire within `range`, which starts today. It first reads only
 * the months in which those lots were earned, and the rest if a notice may have reduced them.
 */
export async function listExpiringLots(
  reader: Reader,
  card: RewardCard,
  range: DateRange,
): Promise<Lot[]> {
  const today = range.start;
  const isExpiring = ({ expiresOn }: Pick<Lot, 'expiresOn'>) =>
    expiresOn !== null && isInRange(expiresOn, range);
  const earningsRange = getExpiringEarningsRange(card.rewardProgram, range);
  const allNotices = await listNotices(reader, card);
  const notices = allNotices.filter((notice) =>
    notice.event === 'expiry'
      ? isExpiring(notice)
      : earningsRange !== null && isInRange(toLedgerDate(notice.observedAt), earningsRange),
  );

  const lots = (await loadLots(reader, card, { today, earningsRange, notices })).filter(isExpiring);
  if (lots.length === 0 || allNotices.length === 0) return lots;
  return (await listPointsLots(reader, card, today)).filter(isExpiring);
}

import type { Reader } from '../../../db/reader';
import { isInRange, type DateRange, type IsoDate } from '../../../model/dates';
import type { Channel } from '../../../model/records/transaction';
import { inferChannel } from '../rules/inferChannel';
import { trackMilestones, type MilestoneBonus, type MilestoneProgress } from '../rules/milestones';
import type { CardTransaction } from '../rules/purchase';
import { createRewardEngine, type RewardEngine } from '../rules/rewardEngine';
import { recordTransactions, type RewardedTransaction } from '../rules/rewardHistory';
import { getLookbackStart, type RewardCard } from '../rules/rewardTerms';

export interface RewardHistory {
  card: RewardCard;
  /** Holds the cap totals at the end of the range. */
  engine: RewardEngine;
  entries: RewardedTransaction[];
  bonuses: MilestoneBonus[];
  milestones: MilestoneProgress[];
}

type TransactionRow = Omit<CardTransaction, 'channel' | 'isAbroad'> & {
  channel: Channel | null;
  isAbroad: 0 | 1;
};

/** The purchases of a day come before its refunds, since a statement row has no time of day. */
async function listCardTransactions(
  reader: Reader,
  cardId: string,
  range: DateRange,
): Promise<CardTransaction[]> {
  const rows = await reader.selectRows<TransactionRow>(
    `SELECT id, kind, date, occurredAt, category, merchant, channel, linkedId,
       amount - COALESCE(includedSurcharge, 0) AS amount,
       json_type(data, '$.foreign') = 'object' AS isAbroad
     FROM transactions
     WHERE accountId = ? AND date BETWEEN ? AND ? AND +kind IN ('purchase', 'refund')
       AND status != 'discarded' AND chargeType IS NULL AND amount IS NOT NULL
     ORDER BY date, kind, occurredAt, id`,
    [cardId, range.start, range.end],
  );
  return rows.map((row) => ({
    ...row,
    channel: inferChannel(row.channel, row.merchant, row.category),
    isAbroad: row.isAbroad === 1,
  }));
}

/** The start of `range`, or the date of an earlier purchase that was refunded within it. */
async function findEarliestDate(
  reader: Reader,
  cardId: string,
  range: DateRange,
): Promise<IsoDate> {
  const [row] = await reader.selectRows<{ date: IsoDate | null }>(
    `SELECT MIN(purchase.date) AS date
     FROM transactions AS refund CROSS JOIN transactions AS purchase ON purchase.id = refund.linkedId
     WHERE refund.kind = 'refund' AND refund.date BETWEEN ? AND ? AND +refund.accountId = ?`,
    [range.start, range.end, cardId],
  );
  return row?.date && row.date < range.start ? row.date : range.start;
}

/**
 * The rewards of a card's transactions in `range`. It reads back only as far as the cap and
 * milestone periods that the range touches.
 */
export async function loadRewardHistory(
  reader: Reader,
  card: RewardCard,
  range: DateRange,
): Promise<RewardHistory> {
  const start = getLookbackStart(card, await findEarliestDate(reader, card.id, range));
  const transactions = await listCardTransactions(reader, card.id, { start, end: range.end });
  const engine = createRewardEngine(card);
  const entries = recordTransactions(engine, transactions);
  const { bonuses, listProgress } = trackMilestones(card, entries);
  const isWithinRange = ({ transaction }: { transaction: CardTransaction }) =>
    isInRange(transaction.date, range);
  return {
    card,
    engine,
    entries: entries.filter(isWithinRange),
    bonuses: bonuses.filter(isWithinRange),
    milestones: listProgress(range.end),
  };
}

export function loadRewardHistories(
  reader: Reader,
  cards: readonly RewardCard[],
  range: DateRange,
): Promise<RewardHistory[]> {
  return Promise.all(cards.map((card) => loadRewardHistory(reader, card, range)));
}

import type { Reader } from '../../../db/reader';
import { isInRange, type DateRange, type IsoDate } from '../../../model/dates';
import { trackMilestones, type MilestoneBonus, type MilestoneProgress } from '../rules/milestones';
import type { CardTransaction } from '../rules/purchase';
import { createRewardEngine, type RewardEngine } from '../rules/rewardEngine';
import { recordTransactions, type RewardedTransaction } from '../rules/rewardHistory';
import { getLookbackStart, listCaps, type RewardCard } from '../rules/rewardTerms';
import { listCardTransactions } from './listCardTransactions';

export interface RewardHistory {
  card: RewardCard;
  /** Holds the cap totals at the end of the range. */
  engine: RewardEngine;
  entries: RewardedTransaction[];
  bonuses: MilestoneBonus[];
  milestones: MilestoneProgress[];
}

/** The start of `range`, or the date of an earlier purchase that was refunded within it. */
async function findEarliestDate(
  reader: Reader,
  cardId: string,
  range: DateRange,
): Promise<IsoDate> {
  const [row] = await reader.selectRows<{ date: IsoDate | null }>(
    `SELECT min(purchase.date) AS date
     FROM transactions AS refund INDEXED BY transactions_byAccount
     JOIN transactions AS purchase ON purchase.id = refund.linkedId
     WHERE refund.accountId = ? AND refund.date BETWEEN ? AND ? AND refund.kind = 'refund'`,
    [cardId, range.start, range.end],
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
  const earliestDate = await findEarliestDate(reader, card.id, range);
  const capsAndMilestones = [...listCaps(card), ...card.rewardProgram.milestones];
  const start = getLookbackStart(capsAndMilestones, earliestDate, card);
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

/** Each card with only the cap totals of `range`, which need fewer rows than its history does. */
export function loadCapTotals(
  reader: Reader,
  cards: readonly RewardCard[],
  range: DateRange,
): Promise<Pick<RewardHistory, 'card' | 'engine'>[]> {
  return Promise.all(
    cards.map(async (card) => {
      const engine = createRewardEngine(card);
      const caps = listCaps(card);
      if (caps.length > 0) {
        const start = getLookbackStart(caps, range.start, card);
        recordTransactions(
          engine,
          await listCardTransactions(reader, card.id, { ...range, start }),
        );
      }
      return { card, engine };
    }),
  );
}

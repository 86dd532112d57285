import type { Reader } from '../../../db/reader';
import {
  addMonthsToDate,
  getStartOfDay,
  toLedgerDate,
  type DateRange,
  type IsoDate,
} from '../../../model/dates';
import { translateFilter } from '../../ledger/queries/translateFilter';
import type { DailyTotal } from '../rules/dailyTotals';
import { calculateDues, type CardDues } from '../rules/dues';
import { getPeriodRange } from '../rules/periods';
import type { ResolvedCard } from '../rules/resolveCard';
import { findHistoryCutoff } from '../rules/statementSchedule';
import { listStatementNotices } from './listStatementNotices';

const HISTORY_MONTH_COUNT = 12;
const MAX_NOTICES_PER_STATEMENT = 6;

export interface DuesOptions {
  statements: 'recent' | 'lastYear';
}

function listDailyTotals(reader: Reader, accountId: string, dateRange: DateRange) {
  const { sql, params } = translateFilter({ accountId, dateRange });
  return reader.selectRows<DailyTotal>(
    `SELECT date,
            CASE WHEN direction = 'debit' THEN 'debit'
                 WHEN kind IN ('cardPayment', 'transfer') THEN 'payment'
                 ELSE 'credit' END AS type,
            coalesce(sum(amount), 0) AS amount,
            max(occurredAt) AS lastOccurredAt,
            count(*) - count(amount) AS unconvertedCount
     ${sql} GROUP BY date, type ORDER BY date, lastOccurredAt`,
    params,
  );
}

async function findLastTransactionDate(reader: Reader, accountId: string) {
  const { sql, params } = translateFilter({ accountId });
  const [row] = await reader.selectRows<{ date: IsoDate }>(
    `SELECT date ${sql} ORDER BY date DESC LIMIT 1`,
    params,
  );
  return row?.date;
}

/** With the default `statements`, the result lists only as many as the status depends on. */
export async function getCardDues(
  reader: Reader,
  card: ResolvedCard,
  today: IsoDate,
  { statements }: DuesOptions = { statements: 'recent' },
): Promise<CardDues> {
  const noticeCount = HISTORY_MONTH_COUNT * MAX_NOTICES_PER_STATEMENT;
  const notices = await listStatementNotices(reader, card.id, noticeCount);
  const lastTransactionDate = await findLastTransactionDate(reader, card.id);
  const lastBankNotice = notices.find(({ origin }) => origin !== 'user');
  const lastActiveDate =
    lastTransactionDate ?? toLedgerDate(lastBankNotice?.observedAt ?? card.account.createdAt);
  // Counting back from today would drop the unpaid bill of a card that is no longer used.
  const anchorDate = lastActiveDate < today ? lastActiveDate : today;
  const firstCycle = getPeriodRange(
    'cycle',
    addMonthsToDate(anchorDate, -HISTORY_MONTH_COUNT),
    card,
  );
  const cutoffDate = statements === 'recent' ? findHistoryCutoff(card, notices, today) : null;
  const start = cutoffDate && cutoffDate > firstCycle.start ? cutoffDate : firstCycle.start;
  const range = { start, end: today };
  const startTime = getStartOfDay(start);
  return calculateDues({
    card,
    range,
    notices: notices.filter(({ observedAt }) => observedAt >= startTime),
    dailyTotals: await listDailyTotals(reader, card.id, range),
    hasActivity: lastTransactionDate !== undefined || lastBankNotice !== undefined,
  });
}

import type { Reader } from '../../../db/reader';
import { addMonthsToDate, type DateRange, type IsoDate } from '../../../model/dates';
import { translateFilter } from '../../ledger/queries/translateFilter';
import type { DailyTotal } from '../rules/dailyTotals';
import { calculateDues, type CardDues } from '../rules/dues';
import { getPeriodRange } from '../rules/periods';
import type { ResolvedCard } from '../rules/resolveCard';
import { listStatementNotices } from './listStatementNotices';

const HISTORY_MONTH_COUNT = 12;
const MAX_NOTICES_PER_STATEMENT = 6;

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

async function hasTransactions(reader: Reader, accountId: string): Promise<boolean> {
  const { sql, params } = translateFilter({ accountId });
  return (await reader.selectRows(`SELECT date ${sql} LIMIT 1`, params)).length > 0;
}

export async function getCardDues(
  reader: Reader,
  card: ResolvedCard,
  today: IsoDate,
): Promise<CardDues> {
  const { start } = getPeriodRange('cycle', addMonthsToDate(today, -HISTORY_MONTH_COUNT), card);
  const range = { start, end: today };
  const noticeCount = HISTORY_MONTH_COUNT * MAX_NOTICES_PER_STATEMENT;
  const notices = await listStatementNotices(reader, card.id, noticeCount);
  const dailyTotals = await listDailyTotals(reader, card.id, range);
  const hasActivity =
    notices.some(({ origin }) => origin !== 'user') || (await hasTransactions(reader, card.id));
  return calculateDues({ card, range, notices, dailyTotals, hasActivity });
}

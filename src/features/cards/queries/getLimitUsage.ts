import { compact, maxBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import { countDaysBetween, toLedgerDate, type Instant, type IsoDate } from '../../../model/dates';
import { toPaise, type Paise } from '../../../model/money';
import { getBalance } from '../../ledger/queries/getBalance';
import { translateFilter } from '../../ledger/queries/translateFilter';
import { calculateLimitUsage, type LimitUsage } from '../rules/limitUsage';
import type { ResolvedCard } from '../rules/resolveCard';
import type { CardWithDues } from './listCardsWithDues';

/** After this long, missed alerts make the last statement a better basis than an available limit. */
const MAX_REPORT_AGE_DAYS = 45;

async function getNetDebitSince(reader: Reader, cardId: string, since: Instant, today: IsoDate) {
  const dateRange = { start: toLedgerDate(since), end: today };
  const { sql, params } = translateFilter({ accountId: cardId, dateRange });
  const [row] = await reader.selectRows<{ netDebit: number | null }>(
    `SELECT sum(iif(direction = 'debit', amount, -amount)) AS netDebit ${sql} AND occurredAt > ?`,
    [...params, since],
  );
  return row?.netDebit ?? 0;
}

/** The latest available limit that an alert gave for any card of `group`, less what followed. */
async function getReportedAvailableAmount(
  reader: Reader,
  group: readonly ResolvedCard[],
  today: IsoDate,
): Promise<Paise | null> {
  const reports = await Promise.all(
    group.map(async ({ id, account }) => {
      const balance = await getBalance(reader, account);
      return balance && { cardId: id, ...balance };
    }),
  );
  const latest = maxBy(compact(reports), ({ reportedAt }) => reportedAt);
  if (!latest || countDaysBetween(toLedgerDate(latest.reportedAt), today) > MAX_REPORT_AGE_DAYS) {
    return null;
  }
  let availableAmount: number = latest.amount;
  for (const { id } of group.filter((card) => card.id !== latest.cardId)) {
    availableAmount -= await getNetDebitSince(reader, id, latest.reportedAt, today);
  }
  return toPaise(availableAmount);
}

export async function getLimitUsage(
  reader: Reader,
  group: readonly CardWithDues[],
  today: IsoDate,
): Promise<LimitUsage> {
  return calculateLimitUsage(
    group.map(({ limit, dues }) => ({ limit, outstandingAmount: dues.outstandingAmount })),
    await getReportedAvailableAmount(reader, group, today),
  );
}

import type { Reader } from '../../../db/reader';
import { addDays, getStartOfDay, toLedgerDate, type IsoDate } from '../../../model/dates';
import type { Account } from '../../../model/records/account';
import type { BalanceEntry } from '../rules/balance';
import { listAccounts } from './listAccounts';

const CHANGE = "iif(direction = 'debit', -1, 1) * coalesce(amount, 0)";
const ACCOUNT_TRANSACTIONS = `FROM transactions INDEXED BY transactions_byAccount
  WHERE accountId = ? AND status != 'discarded'`;
const BALANCE_NOTICES = "FROM notices WHERE kind = 'balance' AND accountId = ?";

function getFigureExpression(account: Account): string {
  return account.type === 'card' ? "data ->> '$.availableLimit'" : "data ->> '$.balance'";
}

async function findLatestReportDate(
  reader: Reader,
  account: Account,
): Promise<IsoDate | undefined> {
  const transactions = await reader.selectRows<{ date: IsoDate }>(
    `SELECT date FROM transactions INDEXED BY transactions_withBalance
     WHERE accountId = ? AND reportedBalance IS NOT NULL AND status != 'discarded'
     ORDER BY date DESC LIMIT 1`,
    [account.id],
  );
  const notices = await reader.selectRows<{ observedAt: number }>(
    `SELECT observedAt ${BALANCE_NOTICES} AND ${getFigureExpression(account)} IS NOT NULL
     ORDER BY observedAt DESC LIMIT 1`,
    [account.id],
  );
  const dates = [
    ...transactions.map(({ date }) => date),
    ...notices.map(({ observedAt }) => toLedgerDate(observedAt)),
  ];
  return dates.sort().at(-1);
}

/** An ATM withdrawal has no second leg. It counts toward the user's first cash account. */
async function listWithdrawals(
  reader: Reader,
  account: Account,
  startDate: IsoDate,
): Promise<BalanceEntry[]> {
  const accounts = account.type === 'cash' ? await listAccounts(reader) : [];
  if (accounts.find(({ type, isArchived }) => type === 'cash' && !isArchived)?.id !== account.id)
    return [];
  return reader.selectRows(
    `SELECT date, occurredAt, NULL AS reportedBalance, -${CHANGE} AS change
     FROM transactions INDEXED BY transactions_byCategory
     WHERE category = 'cash' AND date >= ? AND kind = 'transfer' AND accountId != ?
       AND status != 'discarded'`,
    [startDate, account.id],
  );
}

/**
 * The account's entries from `lookbackDays` before its latest reported figure. The transactions of
 * later dates, which may span years, come as one summed entry.
 */
export async function listBalanceEntries(
  reader: Reader,
  account: Account,
  lookbackDays: number,
): Promise<BalanceEntry[]> {
  const latestDate = await findLatestReportDate(reader, account);
  if (latestDate === undefined) return [];
  const startDate = addDays(latestDate, -lookbackDays);
  const transactions = await reader.selectRows<BalanceEntry>(
    `SELECT date, occurredAt, reportedBalance, ${CHANGE} AS change
     ${ACCOUNT_TRANSACTIONS} AND date BETWEEN ? AND ?
     UNION ALL
     SELECT max(date), max(occurredAt), NULL, sum(${CHANGE})
     ${ACCOUNT_TRANSACTIONS} AND date > ? GROUP BY accountId`,
    [account.id, startDate, latestDate, account.id, latestDate],
  );
  const notices = await reader.selectRows<Omit<BalanceEntry, 'date'>>(
    `SELECT observedAt AS occurredAt, ${getFigureExpression(account)} AS reportedBalance, 0 AS change
     ${BALANCE_NOTICES} AND observedAt >= ?`,
    [account.id, getStartOfDay(startDate)],
  );
  return [
    ...transactions,
    ...(await listWithdrawals(reader, account, startDate)),
    ...notices.map((notice) => ({ ...notice, date: toLedgerDate(notice.occurredAt) })),
  ];
}
